import { setAiConsent } from '../../services/account/userDocument';
import { selectUser } from '../../store/sessionSlice';
import type { ConfirmedAction } from '../../types/confirmation';
import { useAppSelector } from '../common/storeHooks';
import { useConfirmedAction } from '../common/useConfirmedAction';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';

interface AiConsent {
  /** Null until the user document has loaded. */
  isGiven: boolean | null;
  grant: ConfirmedAction;
  withdrawal: ConfirmedAction;
}

export function useAiConsent(): AiConsent {
  const { firebase } = useServices();
  const userId = useUserId();
  const user = useAppSelector(selectUser);
  return {
    isGiven: user && user.aiConsentAt !== null,
    grant: useConfirmedAction(() => setAiConsent(firebase, userId, true), 'AI consent given.'),
    withdrawal: useConfirmedAction(
      () => setAiConsent(firebase, userId, false),
      'AI consent withdrawn.',
    ),
  };
}
