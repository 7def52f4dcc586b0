import type { ReactElement } from 'react';
import { ActionBar } from '../components/molecules/common/ActionBar';
import { InstinctCard } from '../components/molecules/council/InstinctCard';
import { HeaderButtons } from '../components/molecules/verdict/HeaderButtons';
import { ReplaceDraftSheet } from '../components/organisms/common/ReplaceDraftSheet';
import { CouncilLayout } from '../components/organisms/council/CouncilLayout';
import { UnavailableView } from '../components/organisms/council/UnavailableView';
import { DecisionSection } from '../components/organisms/decision/DecisionSection';
import { DeleteCouncilSheet } from '../components/organisms/history/DeleteCouncilSheet';
import { ReportSheet } from '../components/organisms/report/ReportSheet';
import { ShareVerdictSheet } from '../components/organisms/sharing/ShareVerdictSheet';
import { ReasoningSection } from '../components/organisms/verdict/ReasoningSection';
import { VerdictContent } from '../components/organisms/verdict/VerdictContent';
import { VerdictSkeleton } from '../components/organisms/verdict/VerdictSkeleton';
import { useAdvisorRuns } from '../hooks/council/useAdvisorRuns';
import { useCouncilDetails } from '../hooks/council/useCouncilDetails';
import { useNextSteps } from '../hooks/council/useNextSteps';
import { useDecisionRecord } from '../hooks/decision/useDecisionRecord';
import { useDraftPrefill } from '../hooks/draft/useDraftPrefill';
import { useCouncilDeletion } from '../hooks/history/useCouncilDeletion';
import { useVerdictReport } from '../hooks/report/useVerdictReport';
import { useVerdictSharing } from '../hooks/sharing/useVerdictSharing';
import type { RootScreenProps } from '../navigation/routes';

export function VerdictScreen({ route, navigation }: RootScreenProps<'Verdict'>): ReactElement {
  const { councilId } = route.params;
  const openCouncil = useCouncilDetails(councilId);
  const { council, instinct, verdict, unavailableReason } = openCouncil;
  const runs = useAdvisorRuns(councilId);
  const decision = useDecisionRecord(council);
  const nextSteps = useNextSteps(openCouncil);
  const { prefillDraft, replaceDraftSheet } = useDraftPrefill();
  const { openShareSheet, shareVerdictSheet } = useVerdictSharing(councilId);
  const { openReportSheet, reportSheet } = useVerdictReport(councilId);
  const { requestDeletion, deleteCouncilSheet } = useCouncilDeletion(() => {
    // The user can leave while the deletion runs, and `goBack` would then close another screen.
    if (navigation.isFocused()) navigation.goBack();
  });
  const layoutProps = { title: 'Verdict', onBack: navigation.goBack, question: council?.question };

  // The delete sheet has the same position in both results, so it stays open when the verdict goes.
  if (!council || !verdict) {
    return (
      <>
        <CouncilLayout
          {...layoutProps}
          footer={unavailableReason && <ActionBar buttons={nextSteps.buttons} />}
        >
          {unavailableReason ? <UnavailableView reason={unavailableReason} /> : <VerdictSkeleton />}
        </CouncilLayout>
        <DeleteCouncilSheet {...deleteCouncilSheet} />
        <ReplaceDraftSheet {...nextSteps.replaceDraftSheet} />
      </>
    );
  }

  const { question, options } = council;
  const askFollowUp = (): void =>
    prefillDraft({ question, options, followUpHints: verdict.missingFacts });

  return (
    <>
      <CouncilLayout
        {...layoutProps}
        headerActions={
          <HeaderButtons
            buttons={[
              { label: 'Report', icon: 'flag-outline', onPress: openReportSheet },
              { label: 'Delete', icon: 'trash-outline', onPress: () => requestDeletion(council) },
            ]}
          />
        }
        footer={
          <ActionBar
            buttons={[
              { label: 'Share', icon: 'share-outline', onPress: openShareSheet },
              { label: 'Ask follow-up', variant: 'secondary', onPress: askFollowUp },
            ]}
          />
        }
      >
        <VerdictContent verdict={verdict} hasOptions={options.length > 0}>
          <DecisionSection
            decision={decision}
            choices={verdict.shortlist.map((entry) => entry.option)}
          />
          <ReasoningSection title="Full reasoning" runs={runs} />
          {instinct && <InstinctCard instinct={instinct} />}
        </VerdictContent>
      </CouncilLayout>
      <DeleteCouncilSheet {...deleteCouncilSheet} />
      <ReplaceDraftSheet {...replaceDraftSheet} />
      <ShareVerdictSheet question={question} tally={verdict} {...shareVerdictSheet} />
      <ReportSheet {...reportSheet} />
    </>
  );
}
