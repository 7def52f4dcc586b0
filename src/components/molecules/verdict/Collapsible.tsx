import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

interface CollapsibleProps {
  isExpanded: boolean;
  children: ReactNode;
}

/** Grows to the height of its content. Collapsed content is hidden from screen readers too. */
export function Collapsible({ isExpanded, children }: CollapsibleProps): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const height = isExpanded ? contentHeight : 0;
  const animatedStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: 240 }) }));
  return (
    <Animated.View style={[styles.clip, animatedStyle]}>
      <View
        aria-hidden={!isExpanded}
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { position: 'absolute', width: '100%' },
});
