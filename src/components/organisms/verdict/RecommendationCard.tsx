import type { Verdict } from '@tercet/domain/verdict';
import {
  CONSENSUS_CAPTION,
  describeConsensus,
  describeVotes,
  formatVoteLine,
} from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainConsensus } from '../../../wording/verdictDetails';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { PressableArea } from '../../atoms/PressableArea';
import { Notice } from '../../molecules/common/Notice';
import { Collapsible } from '../../molecules/verdict/Collapsible';
import { ConsensusSummary } from '../../molecules/verdict/ConsensusSummary';
import { VerdictHeadline } from '../../molecules/verdict/VerdictHeadline';

interface RecommendationCardProps {
  verdict: Verdict;
  hasOptions: boolean;
}

export function RecommendationCard({ verdict, hasOptions }: RecommendationCardProps): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  return (
    <Card>
      <VerdictHeadline summary={verdict} />
      <AppText selectable variant="paragraph" color="secondaryText" style={styles.rationale}>
        {verdict.rationale}
      </AppText>
      <PressableArea
        label={`${describeConsensus(verdict)} ${formatVoteLine(verdict)}. ${describeVotes(verdict)} ${CONSENSUS_CAPTION}.`}
        accessibilityHint="Explains how the score is computed"
        aria-expanded={isExplained}
        onPress={() => setIsExplained(!isExplained)}
      >
        <ConsensusSummary tally={verdict} isInteractive />
      </PressableArea>
      <Collapsible isExpanded={isExplained}>
        <View style={styles.explanation}>
          <Notice icon="calculator-outline" tone="neutral" message={explainConsensus(hasOptions)} />
        </View>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  rationale: { paddingTop: 10, paddingBottom: 14 },
  explanation: { paddingTop: spacing.md },
});
