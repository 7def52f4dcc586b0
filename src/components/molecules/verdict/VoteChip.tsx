import { ADVISOR_NAMES, type Advisor } from '@tercet/domain/advisors';
import type { ShortlistEntry } from '@tercet/domain/verdict';
import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';

interface VoteChipProps {
  advisor: Advisor;
  /** Undefined when the advisor did not finish. */
  vote: ShortlistEntry['votes'][number] | undefined;
}

/** An advisor's score for one option: filled and ticked for its top choice, a dash without a score. */
export function VoteChip({ advisor, vote }: VoteChipProps): ReactElement {
  const { colors } = useTheme();
  const isChoice = vote?.choice ?? false;
  const chipColors = isChoice
    ? { backgroundColor: colors[advisor], borderColor: colors[advisor] }
    : { borderColor: colors.border };
  return (
    <View style={[styles.chip, chipColors]}>
      {isChoice && <Icon name="checkmark" size={13} color="onPrimary" />}
      <AppText variant="caption" weight={600} color={isChoice ? 'onPrimary' : 'secondaryText'}>
        {`${ADVISOR_NAMES[advisor]} ${vote?.score ?? '–'}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
