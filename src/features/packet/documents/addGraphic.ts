import type { ImageSize, JpegOptions } from '@/platform/mediaServices';

import type { Graphic, Rectangle } from '../pdf/Page';
import { CONTENT_WIDTH, MARGIN, type PageFlow } from '../pdf/PageFlow';

/** A graphic starts a new page when a description leaves it less height than this. */
const MIN_GRAPHIC_HEIGHT = 520;
/** About 200 pixels an inch in the printable area. */
const PRINT_PIXELS = { width: 1500, height: 1900 };

/** One phone screen is up to 2.4 times as tall as it is wide, and is legible on one page. */
const TALL_ASPECT_RATIO = 2.5;
const TALL_PRINT_WIDTH = 306;
/** The height stays below the 16,384-pixel limit of common image decoders. */
const TALL_PIXELS = { width: 900, height: 16_000 };
/** Repeats a line of text that a page break cuts through. */
const SLICE_OVERLAP = 28;

function isTall({ width, height }: ImageSize): boolean {
  return height / width > TALL_ASPECT_RATIO;
}

function getPrintSize(source: ImageSize): ImageSize {
  const limit = isTall(source) ? TALL_PIXELS : PRINT_PIXELS;
  const scale = Math.min(1, limit.width / source.width, limit.height / source.height);
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(source.width), height: scaleLength(source.height) };
}

export const PRINT_JPEG_OPTIONS: JpegOptions = { getOutputSize: getPrintSize, quality: 0.8 };

function getCenteredFrame(flow: PageFlow, width: number, height: number): Rectangle {
  return { left: MARGIN + (CONTENT_WIDTH - width) / 2, top: flow.top, width, height };
}

/** The outline shows where a white page or screenshot ends. */
function addFrame(flow: PageFlow, graphic: Graphic, bounds: Rectangle, frame: Rectangle): void {
  flow.page.drawGraphic(graphic, bounds, frame);
  flow.page.strokeRectangle(frame, 0.5, 0.55);
  flow.addSpace(frame.height);
}

/** Scales `graphic` to the rest of the page. */
export function addFittedGraphic(flow: PageFlow, graphic: Graphic): void {
  flow.ensureHeight(MIN_GRAPHIC_HEIGHT);
  const scale = Math.min(CONTENT_WIDTH / graphic.width, flow.remainingHeight / graphic.height);
  const frame = getCenteredFrame(flow, graphic.width * scale, graphic.height * scale);
  addFrame(flow, graphic, frame, frame);
}

function addTallGraphic(flow: PageFlow, graphic: Graphic): void {
  // A narrow image is not enlarged, which bounds its page count.
  const width = Math.min(TALL_PRINT_WIDTH, graphic.width);
  const height = (graphic.height * width) / graphic.width;
  let sliceTop = 0;
  let sliceBottom = 0;
  while (sliceBottom < height) {
    flow.ensureHeight(MIN_GRAPHIC_HEIGHT);
    sliceBottom = Math.min(height, sliceTop + Math.max(flow.remainingHeight, MIN_GRAPHIC_HEIGHT));
    const frame = getCenteredFrame(flow, width, sliceBottom - sliceTop);
    addFrame(flow, graphic, { ...frame, top: frame.top - sliceTop, height }, frame);
    sliceTop = sliceBottom - SLICE_OVERLAP;
  }
}

/** Runs a tall screenshot across pages, and fits any other photo on one. */
export function addPhoto(flow: PageFlow, graphic: Graphic): void {
  if (isTall(graphic)) addTallGraphic(flow, graphic);
  else addFittedGraphic(flow, graphic);
}
