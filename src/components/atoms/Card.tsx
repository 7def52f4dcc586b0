import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
