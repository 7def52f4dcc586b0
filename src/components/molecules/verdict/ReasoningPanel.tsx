import type { AdvisorRun } from '@tercet/domain/advisorRun';
import { ADVISOR_NAMES } from '@tercet/domain/advisors';
import { spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADVISOR_ICONS } from '../../../theme/icons';
import { useTheme } from '../../../theme/ThemeProvider';
import {
  ABSENCE_EXPLANATIONS,
  ADVISOR_STATE_LABELS,
  getAdvisorState,
} from '../../../wording/councilProgress';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';
import { IconBadge } from '../../atoms/IconBadge';
import { PressableArea } from '../../atoms/PressableArea';
import { AdvisorStateLabel } from '../council/AdvisorStateLabel';
import { ProgressRow } from '../council/ProgressRow';
import { Collapsible } from './Collapsible';
import { MarkdownText } from './MarkdownText';

function AbsentAdvisorPanel({ run }: { run: AdvisorRun }): ReactElement {
  const { advisor } = run;
  const state = getAdvisorState(run);
  return (
    <Card style={styles.card}>
      <ProgressRow
        badge={<IconBadge icon={ADVISOR_ICONS[advisor]} tone="neutral" />}
        title={ADVISOR_NAMES[advisor]}
        status={<AdvisorStateLabel advisor={advisor} state={state} />}
        label={`${ADVISOR_NAMES[advisor]}: ${ADVISOR_STATE_LABELS[state]}`}
      >
        <AppText variant="small" color="secondaryText">
          {ABSENCE_EXPLANATIONS[state]}
        </AppText>
      </ProgressRow>
    </Card>
  );
}

/** One advisor's choice, which expands to its full text. */
export function ReasoningPanel({ run }: { run: AdvisorRun }): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { advisor, status, reasoning, recommendation } = run;
  if (status !== 'done' || reasoning === null) return <AbsentAdvisorPanel run={run} />;

  return (
    <Card style={[styles.card, isExpanded && { borderColor: colors[advisor] }]}>
      <PressableArea
        label={`${ADVISOR_NAMES[advisor]}’s reasoning: ${recommendation}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconBadge icon={ADVISOR_ICONS[advisor]} tone={advisor} />
        <View style={styles.title}>
          <AppText weight={600}>{ADVISOR_NAMES[advisor]}</AppText>
          <AppText variant="small" color="secondaryText">
            {recommendation}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </PressableArea>
      <Collapsible isExpanded={isExpanded}>
        <View style={styles.reasoning}>
          <MarkdownText markdown={reasoning} />
        </View>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  reasoning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
