import { brandGradient } from '@tercet/tokens/colors';
import { radii } from '@tercet/tokens/layout';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface BrandGradientProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The brand gradient with its two faint circles. */
export function BrandGradient({ style, children }: BrandGradientProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={brandGradient.colors}
      locations={brandGradient.locations}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={[styles.gradient, style]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gradient: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.gradientCircle,
  },
  topCircle: { width: 140, height: 140, top: -56, right: -22 },
  bottomCircle: { width: 96, height: 96, bottom: -42, right: 84 },
}));
