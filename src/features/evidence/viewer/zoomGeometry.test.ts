import * as fc from 'fast-check';

import { getInitialTransform, getRenderScale, getZoomLayout, panBy, zoomBy } from './zoomGeometry';

const VIEWPORT = { width: 390, height: 520 };
const FITTED = { scale: 1, x: 0, y: 0 };

test('opens a portrait photo whole', () => {
  expect(getInitialTransform(getZoomLayout(VIEWPORT, { width: 3000, height: 4000 }))).toEqual(
    FITTED,
  );
});

test('renders a 50-megapixel photo into fewer than 20 million pixels on a dense screen', () => {
  const pixelRatio = 3;
  const layout = getZoomLayout(VIEWPORT, { width: 6120, height: 8160 });

  const pixelsPerPoint = getRenderScale(layout) * pixelRatio;

  expect(VIEWPORT.width * VIEWPORT.height * pixelsPerPoint ** 2).toBeLessThan(20_000_000);
});

test('opens a tall screenshot at full width from its top', () => {
  const layout = getZoomLayout(VIEWPORT, { width: 720, height: 6000 });

  const { scale, y } = getInitialTransform(layout);

  expect(layout.fittedSize.width * scale).toBeCloseTo(VIEWPORT.width);
  expect(y - (layout.fittedSize.height * scale) / 2).toBeCloseTo(-VIEWPORT.height / 2);
});

test('keeps the point under the fingers in place while zooming', () => {
  const { scale, x, y } = zoomBy(getZoomLayout(VIEWPORT, VIEWPORT), FITTED, 2, { x: 100, y: -50 });

  expect({ x: x + 100 * scale, y: y - 50 * scale }).toEqual({ x: 100, y: -50 });
});

test('never moves the image away from the center of the viewport', () => {
  const side = fc.integer({ min: 1, max: 10_000 });
  const coordinate = fc.integer({ min: -5000, max: 5000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const factor = fc.double({ min: 0.01, max: 100, noNaN: true });
  fc.assert(
    fc.property(side, side, fc.array(fc.tuple(factor, point, point)), (width, height, gestures) => {
      const layout = getZoomLayout(VIEWPORT, { width, height });
      const { scale, x, y } = gestures.reduce(
        (transform, [zoomFactor, focalPoint, offset]) =>
          panBy(layout, zoomBy(layout, transform, zoomFactor, focalPoint), offset),
        getInitialTransform(layout),
      );
      expect(Math.abs(x)).toBeLessThan((layout.fittedSize.width * scale) / 2);
      expect(Math.abs(y)).toBeLessThan((layout.fittedSize.height * scale) / 2);
    }),
    { seed: 20270111 },
  );
});
