import { useRef, useState } from 'react';
import { AppError } from '../../errors/AppError';
import { toAppError } from '../../errors/toAppError';
import { showErrorToast } from '../../errors/toasts';
import { playHaptic } from '../../services/device/haptics';
import { useIsOffline } from './useIsOffline';

export interface ServerAction<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/**
 * Runs a user action that needs the server: refused while offline, ignored while already running,
 * and with its failure passed to `onError`.
 */
export function useServerAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onError: (error: AppError) => void = showErrorToast,
): ServerAction<Arguments> {
  const isOffline = useIsOffline();
  const [isPending, setIsPending] = useState(false);
  // A ref as well, because two taps can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    isRunningRef.current = true;
    setIsPending(true);
    try {
      if (isOffline) throw new AppError('offline');
      await action(...args);
    } catch (error) {
      playHaptic('blocked');
      onError(toAppError(error));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  function startAction(...args: Arguments): void {
    if (!isRunningRef.current) void runAction(args);
  }

  return { run: startAction, isPending };
}
