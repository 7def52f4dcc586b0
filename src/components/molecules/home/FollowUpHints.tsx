import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';

export function FollowUpHints({ hints }: { hints: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.box}>
      <AppText variant="small" weight={600} color="primary">
        The advisors start fresh. Add what’s new.
      </AppText>
      {hints.map((hint, hintIndex) => (
        <View key={hintIndex} style={styles.hint}>
          <AppText aria-hidden variant="small" color="primary" style={styles.bullet}>
            •
          </AppText>
          <AppText variant="small">{hint}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  hint: { flexDirection: 'row', gap: spacing.sm },
  bullet: { flexShrink: 0 },
}));
