import { useNavigation } from '@react-navigation/native';
import { normalizeText } from '@tercet/domain/text';
import { useState } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import { draftPrefilled, selectDraft, type Draft, type DraftPrefill } from '../../store/draftSlice';
import { selectUserId } from '../../store/sessionSlice';
import { useAppStore } from '../common/storeHooks';

interface DraftPrefillFlow {
  /** Puts the question on Home and goes there, through sign-in if needed. Asks before replacing a draft. */
  prefillDraft: (prefill: DraftPrefill) => void;
  /** Props for `ReplaceDraftSheet`. */
  replaceDraftSheet: { isVisible: boolean; onConfirm: () => void; onClose: () => void };
}

function wouldLoseText(draft: Draft, prefill: DraftPrefill): boolean {
  const keptTexts = ['', prefill.question, ...prefill.options];
  return [draft.question, ...draft.options].some(
    (text) => !keptTexts.includes(normalizeText(text)),
  );
}

export function useDraftPrefill(): DraftPrefillFlow {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const [pendingPrefill, setPendingPrefill] = useState<DraftPrefill | null>(null);

  function applyPrefill(prefill: DraftPrefill): void {
    setPendingPrefill(null);
    store.dispatch(draftPrefilled(prefill));
    if (selectUserId(store.getState()) === null) navigation.popTo('SignInEmail');
    else navigation.popTo('Tabs', { screen: 'Home' });
  }

  return {
    prefillDraft: (prefill) => {
      if (wouldLoseText(selectDraft(store.getState()), prefill)) setPendingPrefill(prefill);
      else applyPrefill(prefill);
    },
    replaceDraftSheet: {
      isVisible: pendingPrefill !== null,
      onConfirm: () => {
        if (pendingPrefill) applyPrefill(pendingPrefill);
      },
      onClose: () => setPendingPrefill(null),
    },
  };
}
