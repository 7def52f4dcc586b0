import type { ReactElement } from 'react';
import { ActionBar } from '../components/molecules/common/ActionBar';
import type { AppButtonProps } from '../components/molecules/common/AppButton';
import { Banner } from '../components/molecules/common/Banner';
import { HeaderButtons } from '../components/molecules/verdict/HeaderButtons';
import { ReplaceDraftSheet } from '../components/organisms/common/ReplaceDraftSheet';
import { CouncilLayout } from '../components/organisms/council/CouncilLayout';
import { UnavailableView } from '../components/organisms/council/UnavailableView';
import { VerdictContent } from '../components/organisms/verdict/VerdictContent';
import { VerdictSkeleton } from '../components/organisms/verdict/VerdictSkeleton';
import { useDraftPrefill } from '../hooks/draft/useDraftPrefill';
import { useSharedVerdict } from '../hooks/sharing/useSharedVerdict';
import type { RootScreenProps } from '../navigation/routes';

export function SharedVerdictScreen({
  route,
  navigation,
}: RootScreenProps<'SharedVerdict'>): ReactElement {
  const { shared, unavailableReason, retry } = useSharedVerdict(route.params);
  const { prefillDraft, replaceDraftSheet } = useDraftPrefill();
  const closeScreen = (): void => navigation.goBack();

  function getMainButton(): AppButtonProps {
    if (unavailableReason === 'share_unreachable') return { label: 'Try again', onPress: retry };
    if (unavailableReason) return { label: 'Continue to Tercet', onPress: closeScreen };
    return {
      label: 'Ask my own',
      isDisabled: shared === null,
      onPress: () => shared && prefillDraft({ question: shared.question, options: shared.options }),
    };
  }

  return (
    <CouncilLayout
      title="Tercet"
      hasBrandMark
      headerActions={
        <HeaderButtons buttons={[{ label: 'Close', icon: 'close', onPress: closeScreen }]} />
      }
      question={shared?.question}
      banner={
        !unavailableReason && (
          <Banner
            icon="people-outline"
            tone="primary"
            message="Shared council"
            trailingText="Read-only"
          />
        )
      }
      footer={<ActionBar buttons={[getMainButton()]} />}
    >
      {shared && <VerdictContent verdict={shared.verdict} hasOptions={shared.options.length > 0} />}
      {unavailableReason && <UnavailableView reason={unavailableReason} />}
      {!shared && !unavailableReason && <VerdictSkeleton />}
      <ReplaceDraftSheet {...replaceDraftSheet} />
    </CouncilLayout>
  );
}
