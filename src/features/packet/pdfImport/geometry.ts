import { type PDFArray, PDFNumber } from '@cantoo/pdf-lib';

export type Box = [left: number, bottom: number, right: number, top: number];
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

function readNumbers(array: PDFArray, count: number): number[] {
  return Array.from({ length: count }, (_, index) => array.lookup(index, PDFNumber).asNumber());
}

export function readMatrix(array: PDFArray): Matrix {
  return readNumbers(array, IDENTITY_MATRIX.length) as Matrix;
}

/** Returns the smallest upright box that contains `box` after `matrix` is applied. */
export function transformBox([x0, y0, x1, y1]: Box, [a, b, c, d, e, f]: Matrix): Box {
  const corners = [x0, x1].flatMap((x) => [y0, y1].map((y) => ({ x, y })));
  const xValues = corners.map(({ x, y }) => a * x + c * y + e);
  const yValues = corners.map(({ x, y }) => b * x + d * y + f);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

/** A PDF rectangle may name any two opposite corners. */
export function readBox(array: PDFArray): Box {
  return transformBox(readNumbers(array, 4) as Box, IDENTITY_MATRIX);
}

export function intersectBoxes(first: Box, second: Box): Box {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

export function isEmptyBox([left, bottom, right, top]: Box): boolean {
  return right <= left || top <= bottom;
}

/** Returns the matrix that scales and moves `source` onto `target`. */
export function getBoxMapping(source: Box, target: Box): Matrix {
  const scaleX = (target[2] - target[0]) / (source[2] - source[0]);
  const scaleY = (target[3] - target[1]) / (source[3] - source[1]);
  return [scaleX, 0, 0, scaleY, target[0] - source[0] * scaleX, target[1] - source[1] * scaleY];
}

/** Returns the matrix that turns `box` clockwise by `degrees` and moves it to the origin. */
export function getRotationMatrix([left, bottom, right, top]: Box, degrees: number): Matrix {
  switch (((degrees % 360) + 360) % 360) {
    case 90:
      return [0, -1, 1, 0, -bottom, right];
    case 180:
      return [-1, 0, 0, -1, right, top];
    case 270:
      return [0, 1, -1, 0, top, -left];
    default:
      return [1, 0, 0, 1, -left, -bottom];
  }
}
