import type { ColorName } from '@tercet/tokens/colors';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../../theme/ThemeProvider';

const DOT_DELAYS_MS = [0, 160, 320];

function PulsingDot({ color, delayMs }: { color: ColorName; delayMs: number }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.25, { duration: 480 }), -1, true)));
  }, [delayMs, isMotionReduced, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: colors[color] }, animatedStyle]} />;
}

export function PulsingDots({ color }: { color: ColorName }): ReactElement {
  return (
    <View style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} color={color} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
