import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppError } from '../../errors/AppError';
import { showErrorToast } from '../../errors/toasts';
import type { RootNavigation } from '../../navigation/routes';
import { setAiConsent } from '../../services/account/userDocument';
import { playHaptic } from '../../services/device/haptics';
import { callFunction } from '../../services/firebase/callFunction';
import { selectIsOffline } from '../../store/connectionSlice';
import { isSignedIn } from '../../store/dispatchForUser';
import { getDraftInput, selectDraft, submitAccepted, submitStarted } from '../../store/draftSlice';
import { selectUser } from '../../store/sessionSlice';
import { useAppStore } from '../common/storeHooks';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';
import { findDraftIssues } from './findDraftIssues';

interface DraftSubmission {
  isSubmitting: boolean;
  onSubmit: () => void;
  consentSheet: {
    isVisible: boolean;
    isPending: boolean;
    onAllow: () => void;
    onClose: () => void;
  };
}

export function useDraftSubmission(): DraftSubmission {
  const { firebase } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  const userId = useUserId();
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  async function startCouncil(): Promise<void> {
    const draft = selectDraft(store.getState());
    const councilId = draft.councilId ?? randomUUID();
    store.dispatch(submitStarted(councilId));
    playHaptic('submit');
    await callFunction(firebase, 'startCouncil', { councilId, ...getDraftInput(draft) });
    // Sign-out has cleared the draft, and a late response must not store it again.
    if (!isSignedIn({ store, userId })) return;
    store.dispatch(submitAccepted({ ...draft, councilId }));
    navigation.navigate('Running', { councilId });
  }

  // The server decides the limits, because it still screens a question over the quota for a safety risk.
  function handleRefusal(error: AppError): void {
    if (error.reason === 'free_limit_reached' || error.reason === 'daily_limit_reached') {
      navigation.navigate('Paywall', { reason: error.reason });
    } else if (error.reason === 'consent_required') {
      setIsAskingConsent(true);
    } else {
      showErrorToast(error);
    }
  }

  const submission = useServerAction(startCouncil, handleRefusal);
  const consent = useServerAction(async () => {
    await setAiConsent(firebase, userId, true);
    setIsAskingConsent(false);
    submission.run();
  });

  function submitDraft(): void {
    const state = store.getState();
    const blockReason = selectIsOffline(state)
      ? 'offline'
      : findDraftIssues(selectDraft(state))[0]?.code;
    if (blockReason) {
      playHaptic('blocked');
      showErrorToast(new AppError(blockReason));
      return;
    }
    Keyboard.dismiss();
    if (selectUser(state)?.aiConsentAt === null) setIsAskingConsent(true);
    else submission.run();
  }

  return {
    isSubmitting: submission.isPending,
    onSubmit: submitDraft,
    consentSheet: {
      isVisible: isAskingConsent,
      isPending: consent.isPending,
      onAllow: () => consent.run(),
      onClose: () => setIsAskingConsent(false),
    },
  };
}
