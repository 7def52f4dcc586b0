import type { AdvisorRun } from '@tercet/domain/advisorRun';
import type { ReactElement } from 'react';
import type { IconName } from '../../../theme/icons';
import {
  formatUnchargedNotice,
  type CouncilEnding,
  type EndingKind,
} from '../../../wording/councilEndings';
import { Pill } from '../../atoms/Pill';
import type { Tone } from '../../atoms/tone';
import { MessageState } from '../../molecules/common/MessageState';
import { Disclaimer } from '../../molecules/verdict/Disclaimer';
import { ReasoningSection } from '../verdict/ReasoningSection';

const BADGES: Record<EndingKind, { icon: IconName; tone: Tone }> = {
  junk: { icon: 'help-outline', tone: 'warning' },
  safety_risk: { icon: 'heart-outline', tone: 'primary' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  cancelled: { icon: 'stop-circle-outline', tone: 'neutral' },
};

interface CouncilEndingViewProps {
  ending: CouncilEnding;
  runs: AdvisorRun[];
  isFreePlan: boolean;
}

/** A council that ended without a verdict. Answers that were finished stay readable. */
export function CouncilEndingView({
  ending,
  runs,
  isFreePlan,
}: CouncilEndingViewProps): ReactElement {
  const hasAnswers = ending.kind === 'failed' && runs.some((run) => run.status === 'done');
  return (
    <>
      <MessageState {...BADGES[ending.kind]} title={ending.title} message={ending.message}>
        <Pill
          tone={ending.kind === 'safety_risk' ? 'neutral' : 'primary'}
          icon="checkmark"
          label={formatUnchargedNotice(isFreePlan)}
        />
      </MessageState>
      {hasAnswers && (
        <>
          <ReasoningSection title="What the advisors said" runs={runs} />
          <Disclaimer />
        </>
      )}
    </>
  );
}
