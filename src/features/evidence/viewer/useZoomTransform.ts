import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

import {
  getInitialTransform,
  getPanLimits,
  getRenderScale,
  panBy,
  type Point,
  zoomBy,
  type ZoomLayout,
  type ZoomTransform,
} from './zoomGeometry';

const CENTER = { x: 0, y: 0 };
const DOUBLE_TAP_FACTOR = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const PAGE_FRACTION = 0.8;

/** Connects pinch, pan, double tap and the zoom buttons to one transform on the UI thread. */
export function useZoomTransform(layout: ZoomLayout) {
  const { scale: initialScale, y: initialY } = getInitialTransform(layout);
  const renderScale = getRenderScale(layout);
  const scale = useSharedValue(initialScale);
  const x = useSharedValue(0);
  const y = useSharedValue(initialY);

  useEffect(() => {
    scale.set(initialScale);
    x.set(0);
    y.set(initialY);
  }, [scale, x, y, initialScale, initialY]);

  function getTransform(): ZoomTransform {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  }

  function setTransform(transform: ZoomTransform) {
    'worklet';
    scale.set(transform.scale);
    x.set(transform.x);
    y.set(transform.y);
  }

  function animateTransform(transform: ZoomTransform) {
    'worklet';
    scale.set(withTiming(transform.scale));
    x.set(withTiming(transform.x));
    y.set(withTiming(transform.y));
  }

  function getOffsetFromCenter(left: number, top: number): Point {
    'worklet';
    return { x: left - layout.viewport.width / 2, y: top - layout.viewport.height / 2 };
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      setTransform(
        zoomBy(layout, getTransform(), scaleChange, getOffsetFromCenter(focalX, focalY)),
      );
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      setTransform(panBy(layout, getTransform(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const limits = getPanLimits(layout, scale.get());
      x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: (event) => {
      const zoomedScale = initialScale * DOUBLE_TAP_FACTOR;
      const isZoomed = scale.get() > (initialScale + zoomedScale) / 2;
      const factor = (isZoomed ? initialScale : zoomedScale) / scale.get();
      animateTransform(
        zoomBy(layout, getTransform(), factor, getOffsetFromCenter(event.x, event.y)),
      );
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: scale.get() / renderScale },
    ],
  }));

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    imageStyle: [
      { width: layout.viewport.width * renderScale, height: layout.viewport.height * renderScale },
      animatedStyle,
    ],
    zoomAtCenter: (factor: number) =>
      animateTransform(zoomBy(layout, getTransform(), factor, CENTER)),
    /** A positive `pageCount` reveals what lies below. */
    scrollByPages: (pageCount: number) => {
      const offset = { x: 0, y: -pageCount * PAGE_FRACTION * layout.viewport.height };
      animateTransform(panBy(layout, getTransform(), offset));
    },
  };
}
