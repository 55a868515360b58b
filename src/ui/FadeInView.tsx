import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

/** Fades in on mount. Reanimated skips the animation when the phone reduces motion. */
export function FadeInView(props: ViewProps) {
  return <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} {...props} />;
}
