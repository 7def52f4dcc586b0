import { spacing } from '@tercet/tokens/layout';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** Fades out the content that scrolls toward its parent's top edge. */
export function EdgeFade(): ReactElement {
  const { background } = useTheme().colors;
  return <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
