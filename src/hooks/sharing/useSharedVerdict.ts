import type { SharedVerdict } from '@tercet/domain/verdict';
import { useEffect, useState } from 'react';
import { toAppError } from '../../errors/toAppError';
import { fetchSharedVerdict } from '../../services/sharing/shareLinks';
import { useServices } from '../common/useServices';

interface SharedVerdictResult {
  /** Both fields are null while loading. */
  shared: SharedVerdict | null;
  unavailableReason: 'share_unavailable' | 'share_unreachable' | null;
}

const LOADING: SharedVerdictResult = { shared: null, unavailableReason: null };

/** `link` is a new object each time the link is opened, so a revoked link stops at its next opening. */
export function useSharedVerdict(link: {
  token: string;
}): SharedVerdictResult & { retry: () => void } {
  const { firebase } = useServices();
  const [result, setResult] = useState(LOADING);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    fetchSharedVerdict(firebase, link.token).then(
      (shared) => {
        if (isCurrent) setResult({ shared, unavailableReason: null });
      },
      (error: unknown) => {
        const isRefused = toAppError(error).reason === 'share_unavailable';
        const unavailableReason = isRefused ? 'share_unavailable' : 'share_unreachable';
        if (isCurrent) setResult({ shared: null, unavailableReason });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [firebase, link, retryCount]);

  function retryLoad(): void {
    setResult(LOADING);
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry: retryLoad };
}
