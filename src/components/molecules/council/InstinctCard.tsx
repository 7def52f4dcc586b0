import type { Instinct } from '@tercet/domain/instinct';
import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { INSTINCT_KIND_LABELS } from '../../../wording/verdictDetails';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';

export function InstinctCard({ instinct }: { instinct: Instinct }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="flash" size={14} color="warning" />
        <AppText variant="label" color="warning" style={styles.title}>
          Instinct
        </AppText>
        <AppText variant="caption" weight={500} color="warning">
          {INSTINCT_KIND_LABELS[instinct.kind]}
        </AppText>
      </View>
      <AppText variant="paragraph">{instinct.stakes}</AppText>
      {instinct.leaning !== null && (
        <AppText variant="small" color="secondaryText">
          Leans toward{' '}
          <AppText variant="small" weight={600}>
            {instinct.leaning}
          </AppText>
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1 },
}));
