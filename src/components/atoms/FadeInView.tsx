import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

const STAGGER_MS = 50;

interface FadeInViewProps {
  /** Position among siblings that fade in one after another. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeInView({ index = 0, style, children }: FadeInViewProps): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(260).delay(index * STAGGER_MS)} style={style}>
      {children}
    </Animated.View>
  );
}
