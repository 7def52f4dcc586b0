import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface ScoreBarProps {
  /** 0-100 */
  score: number;
  isLeading: boolean;
}

export function ScoreBar({ score, isLeading }: ScoreBarProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: 600 })), [scale]);

  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.bar, isLeading && styles.leadingBar, { width: `${score}%` }, animatedStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.muted },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.inactive, transformOrigin: 'left' },
  leadingBar: { backgroundColor: colors.primary },
}));
