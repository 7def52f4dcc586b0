import type { Tally } from '@tercet/domain/verdict';
import { CONSENSUS_CAPTION, describeVotes, formatVoteLine } from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { ConsensusRing } from '../../atoms/ConsensusRing';
import { Icon } from '../../atoms/Icon';

interface ConsensusSummaryProps {
  tally: Tally;
  /** False in a picture, where the ring stands still and the caption opens nothing. */
  isInteractive: boolean;
}

/** The ring, the split, and who voted otherwise. */
export function ConsensusSummary({ tally, isInteractive }: ConsensusSummaryProps): ReactElement {
  const styles = useStyles();
  const captionColor = isInteractive ? 'primary' : 'secondaryText';
  return (
    <View style={styles.row}>
      <ConsensusRing score={tally.consensusScore} size="large" isAnimated={isInteractive} />
      <View style={styles.text}>
        <AppText variant="heading">{formatVoteLine(tally)}</AppText>
        <AppText variant="small" color="secondaryText">
          {describeVotes(tally)}
        </AppText>
        <View style={styles.caption}>
          {isInteractive && (
            <Icon name="information-circle-outline" size={15} color={captionColor} />
          )}
          <AppText variant="caption" weight={500} color={captionColor}>
            {CONSENSUS_CAPTION}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
}));
