import type { Council } from '@tercet/domain/council';
import type { VerdictSummary } from '@tercet/domain/verdict';
import {
  describeConsensus,
  formatHeadline,
  formatPartialNotice,
  formatTieNotice,
  formatVoteLine,
} from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { ConsensusRing } from '../../atoms/ConsensusRing';
import { FadeInView } from '../../atoms/FadeInView';
import { IconBadge } from '../../atoms/IconBadge';
import { ProgressRow } from './ProgressRow';
import { StatusLabel } from './StatusLabel';

const WRITING_STATUS = <StatusLabel label="Writing" color="primary" />;

function EarlyTally({ tally }: { tally: VerdictSummary }): ReactElement {
  const styles = useStyles();
  const headline = formatHeadline(tally);
  const partialNotice = formatPartialNotice(tally);
  const tieNotice = formatTieNotice(tally);
  const sentences = ['The votes are in', headline, tieNotice, formatVoteLine(tally)];
  return (
    <FadeInView>
      {partialNotice && (
        <View style={styles.notice}>
          <StatusLabel icon="time-outline" color="warning" label={partialNotice} />
        </View>
      )}
      <ProgressRow
        badge={<ConsensusRing score={tally.consensusScore} size="small" isAnimated />}
        title="The votes are in"
        status={WRITING_STATUS}
        label={`${sentences.filter(Boolean).join('. ')}. ${describeConsensus(tally)}`}
      >
        <AppText variant="heading" weight={700} color="primary">
          {headline}
        </AppText>
        {tieNotice && <AppText variant="small">{tieNotice}</AppText>}
        <AppText variant="small" color="secondaryText">
          {formatVoteLine(tally)}
        </AppText>
      </ProgressRow>
    </FadeInView>
  );
}

/** The synthesis row. It shows the tally as soon as the votes are counted. */
export function SynthesisCard({ council }: { council: Council | null }): ReactElement {
  const styles = useStyles();
  const tally = council?.tally ?? council?.summary;
  const isWriting =
    council !== null && council.status !== 'screening' && council.status !== 'running';
  const description = isWriting ? 'Comparing the answers' : 'Starts when the advisors finish';
  return (
    <Card style={[styles.card, isWriting && styles.activeCard]}>
      {tally ? (
        <EarlyTally tally={tally} />
      ) : (
        <ProgressRow
          badge={<IconBadge icon="brand-mark" tone={isWriting ? 'primary' : 'neutral'} />}
          title="Verdict"
          status={isWriting && WRITING_STATUS}
          label={`Verdict: ${description}`}
        >
          <AppText variant="small" color="secondaryText">
            {description}
          </AppText>
        </ProgressRow>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  activeCard: { borderColor: colors.primary },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, marginBottom: -spacing.xs },
}));
