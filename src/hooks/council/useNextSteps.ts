import { useNavigation } from '@react-navigation/native';
import type { Council } from '@tercet/domain/council';
import { Linking } from 'react-native';
import { showToast } from '../../errors/toasts';
import type { RootNavigation } from '../../navigation/routes';
import { describeEnding, HELPLINE_HOST } from '../../wording/councilEndings';
import { useDraftPrefill } from '../draft/useDraftPrefill';
import type { OpenCouncil } from './useCouncilDetails';

interface NextStep {
  label: string;
  variant?: 'secondary';
  onPress: () => void;
}

interface NextSteps extends Pick<ReturnType<typeof useDraftPrefill>, 'replaceDraftSheet'> {
  buttons: NextStep[];
}

function openHelpline(): void {
  Linking.openURL(`https://${HELPLINE_HOST}`).catch(() =>
    showToast('info', `Open ${HELPLINE_HOST} in your browser.`),
  );
}

/** The buttons for a council that has no verdict to show. */
export function useNextSteps({
  council,
  deletedCouncil,
  unavailableReason,
  retry,
}: OpenCouncil): NextSteps {
  const navigation = useNavigation<RootNavigation>();
  const { prefillDraft, replaceDraftSheet } = useDraftPrefill();

  function buildPrefillStep(label: string, { question, options }: Council): NextStep {
    return { label, onPress: () => prefillDraft({ question, options }) };
  }

  function listButtons(): NextStep[] {
    const ending = council && describeEnding(council);
    if (ending) {
      const prefillStep = buildPrefillStep(ending.retryLabel, council);
      if (ending.kind !== 'safety_risk') return [prefillStep];
      return [
        { label: 'Find a helpline', onPress: openHelpline },
        { ...prefillStep, variant: 'secondary' },
      ];
    }
    if (deletedCouncil) return [buildPrefillStep('Ask again', deletedCouncil)];
    if (unavailableReason === 'error') return [{ label: 'Try again', onPress: retry }];
    return [{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }];
  }

  return { buttons: listButtons(), replaceDraftSheet };
}
