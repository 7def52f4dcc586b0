import type { Advisor } from '@tercet/domain/advisors';
import type { Council } from '@tercet/domain/council';
import type { ReactElement } from 'react';
import { Pill } from '../components/atoms/Pill';
import { ActionBar } from '../components/molecules/common/ActionBar';
import { Banner } from '../components/molecules/common/Banner';
import { AdvisorRow } from '../components/molecules/council/AdvisorRow';
import { SkipAdvisorPrompt } from '../components/molecules/council/SkipAdvisorPrompt';
import { ReplaceDraftSheet } from '../components/organisms/common/ReplaceDraftSheet';
import { CouncilEndingView } from '../components/organisms/council/CouncilEndingView';
import { CouncilLayout } from '../components/organisms/council/CouncilLayout';
import { CouncilProgress } from '../components/organisms/council/CouncilProgress';
import { UnavailableView } from '../components/organisms/council/UnavailableView';
import { useCurrentTime } from '../hooks/common/useCurrentTime';
import { useIsOffline } from '../hooks/common/useIsOffline';
import { useAdvisorRun, useAdvisorRuns } from '../hooks/council/useAdvisorRuns';
import { useAdvisorSkip } from '../hooks/council/useAdvisorSkip';
import { useCouncilCancellation } from '../hooks/council/useCouncilCancellation';
import { useCouncilDetails } from '../hooks/council/useCouncilDetails';
import { useNextSteps } from '../hooks/council/useNextSteps';
import { useProgressAnnouncements } from '../hooks/council/useProgressAnnouncements';
import { useVerdictRedirect } from '../hooks/council/useVerdictRedirect';
import { usePlan } from '../hooks/session/usePlan';
import type { RootScreenProps } from '../navigation/routes';
import { describeEnding, type CouncilEnding } from '../wording/councilEndings';
import { formatClock } from '../wording/dates';

// The clock, the rows and the buttons subscribe on their own, so that none renders the whole screen.

function ElapsedTime({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const elapsedMs = Math.max(0, useCurrentTime(1000) - startedAtMs);
  return <Pill tone="onGradient" label={formatClock(Math.floor(elapsedMs / 1000))} />;
}

interface LiveAdvisorRowProps {
  councilId: string;
  advisor: Advisor;
  council: Council | null;
}

function LiveAdvisorRow({ councilId, advisor, council }: LiveAdvisorRowProps): ReactElement {
  const run = useAdvisorRun(councilId, advisor);
  const status = council?.advisorStatuses[advisor] ?? 'waiting';
  return <AdvisorRow advisor={advisor} status={status} run={run} />;
}

function RunningActions({
  councilId,
  council,
}: Omit<LiveAdvisorRowProps, 'advisor'>): ReactElement {
  const isOffline = useIsOffline();
  const skip = useAdvisorSkip(councilId, council);
  const { run: cancel, isPending } = useCouncilCancellation(councilId);
  return (
    <>
      {isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. The advisors keep working, and the verdict will appear when you’re back."
        />
      )}
      {skip && !isOffline && <SkipAdvisorPrompt {...skip} />}
      <ActionBar
        buttons={[
          { label: 'Cancel', variant: 'secondary', isLoading: isPending, onPress: () => cancel() },
        ]}
      />
    </>
  );
}

function Ending({ councilId, ending }: { councilId: string; ending: CouncilEnding }): ReactElement {
  const runs = useAdvisorRuns(councilId);
  const isFreePlan = usePlan()?.plan === 'free';
  return <CouncilEndingView ending={ending} runs={runs} isFreePlan={isFreePlan} />;
}

export function RunningScreen({ route, navigation }: RootScreenProps<'Running'>): ReactElement {
  const { councilId } = route.params;
  const openCouncil = useCouncilDetails(councilId);
  const { council, instinct, verdict, unavailableReason } = openCouncil;
  const { buttons, replaceDraftSheet } = useNextSteps(openCouncil);
  useProgressAnnouncements(council);
  useVerdictRedirect(councilId, verdict !== null);

  const ending = council && describeEnding(council);
  const layoutProps = {
    title: 'Your council',
    onBack: navigation.goBack,
    question: openCouncil.question,
  };

  if (ending || unavailableReason === 'deleted' || unavailableReason === 'error') {
    return (
      <CouncilLayout {...layoutProps} footer={<ActionBar buttons={buttons} />}>
        {ending && <Ending councilId={councilId} ending={ending} />}
        {!ending && unavailableReason && <UnavailableView reason={unavailableReason} />}
        <ReplaceDraftSheet {...replaceDraftSheet} />
      </CouncilLayout>
    );
  }

  return (
    <CouncilLayout
      {...layoutProps}
      headerActions={council && <ElapsedTime startedAtMs={council.createdAt} />}
      footer={<RunningActions councilId={councilId} council={council} />}
    >
      <CouncilProgress
        council={council}
        instinct={instinct}
        renderAdvisorRow={(advisor) => (
          <LiveAdvisorRow councilId={councilId} advisor={advisor} council={council} />
        )}
      />
    </CouncilLayout>
  );
}
