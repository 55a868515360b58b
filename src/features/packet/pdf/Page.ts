import type { PDFStream } from '@cantoo/pdf-lib';

import type { TextStyle } from './textLayout';

/** US Letter. Every length in this directory is in points. */
export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;

/** The distance from a line's center to its baseline, relative to the font size. */
const BASELINE_OFFSET = 0.36;

/** `top` is measured from the top edge of the page. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** An image XObject, or a form XObject that spans `width` by `height` from its origin. */
export interface Graphic {
  kind: 'image' | 'form';
  stream: PDFStream;
  width: number;
  height: number;
}

/** Formats content stream operands, which do not allow exponents. */
export function formatOperands(...values: number[]): string {
  return values.map((value) => value.toFixed(4)).join(' ');
}

function formatRectangle({ left, top, width, height }: Rectangle): string {
  return `${formatOperands(left, PAGE_HEIGHT - top - height, width, height)} re`;
}

/** Collects the drawing operators of one page. */
export class Page {
  readonly operators: string[] = [];
  /** The XObjects that `operators` draw, by resource name. */
  readonly xObjects = new Map<string, PDFStream>();

  /** Draws one line of normalized `text`. With `align` set to `right`, `x` is its right edge. */
  drawText(text: string, style: TextStyle, x: number, top: number, align?: 'right'): void {
    const { font, size, lineHeight, gray = 0 } = style;
    const left = align === 'right' ? x - font.measureText(text, size) : x;
    const baseline = PAGE_HEIGHT - top - lineHeight / 2 - size * BASELINE_OFFSET;
    const position = formatOperands(left, baseline);
    this.operators.push(
      `BT ${gray} g /${font.name} ${size} Tf ${position} Td ${font.encodeText(text)} Tj ET`,
    );
  }

  fillRectangle(rectangle: Rectangle, gray: number): void {
    this.operators.push(`${gray} g ${formatRectangle(rectangle)} f`);
  }

  strokeRectangle(rectangle: Rectangle, lineWidth: number, gray: number): void {
    this.operators.push(`q ${gray} G ${lineWidth} w ${formatRectangle(rectangle)} S Q`);
  }

  /** Scales `graphic` to `bounds` and draws the part that lies within `clip`. */
  drawGraphic(graphic: Graphic, bounds: Rectangle, clip: Rectangle): void {
    const name = `Graphic${this.xObjects.size}`;
    this.xObjects.set(name, graphic.stream);
    // An image XObject spans the unit square.
    const [sourceWidth, sourceHeight] =
      graphic.kind === 'image' ? [1, 1] : [graphic.width, graphic.height];
    const matrix = formatOperands(
      ...[bounds.width / sourceWidth, 0, 0, bounds.height / sourceHeight],
      ...[bounds.left, PAGE_HEIGHT - bounds.top - bounds.height],
    );
    // A form inherits the fill color, and an imported page expects the default black.
    this.operators.push(`q 0 g ${formatRectangle(clip)} W n ${matrix} cm /${name} Do Q`);
  }
}
