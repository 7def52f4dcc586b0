import type { AdvisorRun, AdvisorStatus } from '@tercet/domain/advisorRun';
import { ADVISOR_NAMES, type Advisor } from '@tercet/domain/advisors';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADVISOR_ICONS } from '../../../theme/icons';
import {
  ABSENCE_EXPLANATIONS,
  ADVISOR_STATE_LABELS,
  describeTopScore,
  formatLiveText,
  getAdvisorState,
  type AdvisorState,
} from '../../../wording/councilProgress';
import { AppText } from '../../atoms/AppText';
import { IconBadge } from '../../atoms/IconBadge';
import { Skeleton } from '../../atoms/Skeleton';
import { AdvisorStateLabel } from './AdvisorStateLabel';
import { ProgressRow } from './ProgressRow';

interface AdvisorRowProps {
  advisor: Advisor;
  /** From the council document. It applies until the run has loaded. */
  status: AdvisorStatus;
  run: AdvisorRun | undefined;
}

// Two lines of no-break spaces give the detail area one height in every state, at any text size.
const TWO_BLANK_LINES = '\u00A0\n\u00A0';

function AdvisorDetail({ state, run }: { state: AdvisorState; run?: AdvisorRun }): ReactElement {
  const absenceExplanation = ABSENCE_EXPLANATIONS[state];
  if (absenceExplanation) {
    return (
      <AppText variant="small" color="secondaryText" numberOfLines={2}>
        {absenceExplanation}
      </AppText>
    );
  }
  if (run?.recommendation) {
    return (
      <>
        <AppText variant="small" weight={500} numberOfLines={1}>
          {run.recommendation}
        </AppText>
        <AppText variant="small" color="secondaryText" numberOfLines={1}>
          {describeTopScore(run)}
        </AppText>
      </>
    );
  }
  if (run?.reasoning) {
    return (
      <AppText variant="small" color="secondaryText" style={styles.liveText}>
        {formatLiveText(run.reasoning)}
      </AppText>
    );
  }
  return (
    <View style={styles.skeleton}>
      <Skeleton width="86%" height={10} />
      <Skeleton width="54%" height={10} />
    </View>
  );
}

export function AdvisorRow({ advisor, status, run }: AdvisorRowProps): ReactElement {
  const state = run ? getAdvisorState(run) : status;
  const stateText = `${ADVISOR_NAMES[advisor]}: ${ADVISOR_STATE_LABELS[state]}`;
  return (
    <ProgressRow
      badge={<IconBadge icon={ADVISOR_ICONS[advisor]} tone={advisor} />}
      title={ADVISOR_NAMES[advisor]}
      status={<AdvisorStateLabel advisor={advisor} state={state} />}
      label={run?.recommendation ? `${stateText}. ${run.recommendation}` : stateText}
    >
      <View style={styles.detail}>
        <AppText aria-hidden variant="small">
          {TWO_BLANK_LINES}
        </AppText>
        <View style={StyleSheet.absoluteFill}>
          <AdvisorDetail state={state} run={run} />
        </View>
      </View>
    </ProgressRow>
  );
}

const styles = StyleSheet.create({
  detail: { overflow: 'hidden' },
  // Anchored at the bottom, so the newest two lines show and earlier words never reflow.
  liveText: { position: 'absolute', bottom: 0, width: '100%', minHeight: '100%' },
  skeleton: { flex: 1, justifyContent: 'center', gap: spacing.sm },
});
