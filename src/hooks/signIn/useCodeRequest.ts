import type { AppError } from '../../errors/AppError';
import { toAppError } from '../../errors/toAppError';
import { callFunction } from '../../services/firebase/callFunction';
import { codeSent } from '../../store/signInSlice';
import { useAppDispatch } from '../common/storeHooks';
import { useServerAction, type ServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';

interface CodeRequestCallbacks {
  onSent?: () => void;
  onError: (error: AppError) => void;
}

export function useCodeRequest({
  onSent,
  onError,
}: CodeRequestCallbacks): ServerAction<[email: string]> {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();

  async function requestCode(email: string): Promise<number> {
    try {
      return (await callFunction(firebase, 'requestCode', { email })).resendAfterSeconds;
    } catch (error) {
      // The code that was sent a moment ago still works, so the user can go on to enter it.
      const { reason, details } = toAppError(error);
      if (reason === 'resend_too_soon') return details.retryAfterSeconds ?? 0;
      throw error;
    }
  }

  return useServerAction(async (email: string) => {
    const resendAfterSeconds = await requestCode(email);
    dispatch(codeSent({ email, resendAt: Date.now() + resendAfterSeconds * 1000 }));
    onSent?.();
  }, onError);
}
