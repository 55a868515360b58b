import type { ImageSize } from '@/platform/mediaServices';

// Lengths are in points, and every position is relative to the center of the viewport.

const MAX_SCALE_OVER_FULL_WIDTH = 5;
/** An image that fills less of the width than this when fitted, such as a long screenshot. */
const TALL_IMAGE_WIDTH_FRACTION = 0.4;

/** The zoom, relative to the opening scale, up to which the image has a pixel per screen pixel. */
const MAX_SHARP_ZOOM = 3;

export interface Point {
  x: number;
  y: number;
}

/** At `scale` 1 the whole image fits the viewport. `x` and `y` locate its center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: ImageSize;
  fittedSize: ImageSize;
  /** The scale at which the image is as wide as the viewport. */
  fullWidthScale: number;
  maxScale: number;
  isTall: boolean;
}

export function getZoomLayout(viewport: ImageSize, imageSize: ImageSize): ZoomLayout {
  const ratio = Math.min(viewport.width / imageSize.width, viewport.height / imageSize.height);
  const fittedSize = { width: imageSize.width * ratio, height: imageSize.height * ratio };
  const fullWidthScale = viewport.width / fittedSize.width;
  return {
    viewport,
    fittedSize,
    fullWidthScale,
    maxScale: fullWidthScale * MAX_SCALE_OVER_FULL_WIDTH,
    isTall: 1 / fullWidthScale < TALL_IMAGE_WIDTH_FRACTION,
  };
}

/** Returns how far the center may move on each axis before an edge enters the viewport. */
export function getPanLimits({ viewport, fittedSize }: ZoomLayout, scale: number): Point {
  'worklet';
  return {
    x: Math.max(0, (fittedSize.width * scale - viewport.width) / 2),
    y: Math.max(0, (fittedSize.height * scale - viewport.height) / 2),
  };
}

export function panBy(layout: ZoomLayout, transform: ZoomTransform, offset: Point): ZoomTransform {
  'worklet';
  const limits = getPanLimits(layout, transform.scale);
  return {
    scale: transform.scale,
    x: Math.min(limits.x, Math.max(-limits.x, transform.x + offset.x)),
    y: Math.min(limits.y, Math.max(-limits.y, transform.y + offset.y)),
  };
}

/** Keeps the part of the image under `focalPoint` in place, as far as the edges allow. */
export function zoomBy(
  layout: ZoomLayout,
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
): ZoomTransform {
  'worklet';
  const scale = Math.min(layout.maxScale, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x - focalPoint.x) * growth,
    y: (transform.y - focalPoint.y) * growth,
  };
  return panBy(layout, { ...transform, scale }, offset);
}

/** A tall image opens at full width from its top, where its text is legible. */
export function getInitialTransform(layout: ZoomLayout): ZoomTransform {
  const scale = layout.isTall ? layout.fullWidthScale : 1;
  return { scale, x: 0, y: getPanLimits(layout, scale).y };
}

/**
 * Returns the size of the image view as a multiple of the viewport. The phone decodes no more pixels
 * than the view has: a 50-megapixel photo at full resolution exceeds Android's bitmap limit.
 */
export function getRenderScale(layout: ZoomLayout): number {
  return getInitialTransform(layout).scale * MAX_SHARP_ZOOM;
}
