import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in epoch milliseconds, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setNowMs(Date.now());
    const interval = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
