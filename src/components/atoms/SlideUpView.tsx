import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Slides up from the bottom of the window on mount. Reanimated's `SlideInDown` ends at the position
 * that it measured first, which is wrong when the keyboard opens or closes meanwhile.
 */
export function SlideUpView({ style, ...viewProps }: ViewProps): ReactElement {
  const offset = useSharedValue(useWindowDimensions().height);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 260 })), [offset]);
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
