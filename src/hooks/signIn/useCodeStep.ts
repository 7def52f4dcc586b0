import { useNavigation } from '@react-navigation/native';
import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { useEffect, useState } from 'react';
import type { AppError, AppErrorReason } from '../../errors/AppError';
import { getErrorMessage } from '../../errors/errorMessages';
import { showErrorToast, showToast } from '../../errors/toasts';
import { signInWithCode } from '../../services/auth/authentication';
import { codeEntryClosed, selectSignIn } from '../../store/signInSlice';
import type { CodeRemedy, CodeStep } from '../../types/signIn';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useCurrentTime } from '../common/useCurrentTime';
import { useServerAction } from '../common/useServerAction';
import { useServices } from '../common/useServices';
import { getNextCode } from './getNextCode';
import { useCodeRequest } from './useCodeRequest';

const REMEDIES: Partial<Record<AppErrorReason, CodeRemedy>> = {
  wrong_code: 'retype',
  code_locked: 'resend',
  code_expired: 'resend',
};

export function useCodeStep(): CodeStep {
  const { firebase } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { email, resendAt } = useAppSelector(selectSignIn);
  const nowMs = useCurrentTime(500);
  const [code, setCode] = useState('');
  const [error, setError] = useState<AppError | null>(null);

  const verification = useServerAction((digits: string) => {
    setError(null);
    return signInWithCode(firebase, email, digits);
  }, setError);

  const codeRequest = useCodeRequest({
    onError: showErrorToast,
    onSent: () => {
      setCode('');
      setError(null);
      showToast('success', 'A new code is on its way.');
    },
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(codeEntryClosed())),
    [navigation, dispatch],
  );

  function changeCode(text: string): void {
    const nextCode = getNextCode(code, text);
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.run(nextCode);
  }

  return {
    email,
    code,
    error: error && { message: getErrorMessage(error), remedy: REMEDIES[error.reason] ?? 'retry' },
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendWaitSeconds: Math.max(0, Math.round((resendAt - nowMs) / 1000)),
    onChangeCode: changeCode,
    onRetry: () => verification.run(code),
    onResend: () => codeRequest.run(email),
  };
}
