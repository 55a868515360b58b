import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius } from './tokens';
import { useColors } from './useColors';

const TRANSITION_DURATION_MS = 200;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <Animated.View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: colors.primary,
            transitionProperty: 'width',
            transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
