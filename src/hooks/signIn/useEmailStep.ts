import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { emailSchema } from '@tercet/domain/signInInput';
import { useCallback, useState } from 'react';
import { AppError } from '../../errors/AppError';
import { getErrorMessage } from '../../errors/errorMessages';
import type { RootNavigation } from '../../navigation/routes';
import { playHaptic } from '../../services/device/haptics';
import { selectSignIn } from '../../store/signInSlice';
import { useAppSelector } from '../common/storeHooks';
import { useCodeRequest } from './useCodeRequest';

interface EmailStep {
  email: string;
  errorMessage: string | null;
  isPending: boolean;
  onChangeEmail: (email: string) => void;
  onSubmit: () => void;
}

export function useEmailStep(): EmailStep {
  const navigation = useNavigation<RootNavigation>();
  const signIn = useAppSelector(selectSignIn);
  const [email, setEmail] = useState(signIn.email);
  const [error, setError] = useState<AppError | null>(null);
  const codeRequest = useCodeRequest({ onError: setError });

  // The code step follows the stored state, so it also reopens after the system ends the app.
  useFocusEffect(
    useCallback(() => {
      if (signIn.isAwaitingCode) navigation.navigate('SignInCode');
    }, [navigation, signIn.isAwaitingCode]),
  );

  function submitEmail(): void {
    const result = emailSchema.safeParse(email);
    setError(result.success ? null : new AppError('invalid_email'));
    if (result.success) codeRequest.run(result.data);
    else playHaptic('blocked');
  }

  return {
    email,
    errorMessage: error && getErrorMessage(error),
    isPending: codeRequest.isPending,
    onChangeEmail: (text) => {
      setEmail(text);
      setError(null);
    },
    onSubmit: submitEmail,
  };
}
