import { isVerdictStatus, type Council } from '@tercet/domain/council';
import { useEffect, useState } from 'react';
import {
  cacheDetails,
  readCachedDetails,
  removeCachedDetails,
} from '../../services/cache/verdictCache';
import { watchCouncilDetails } from '../../services/council/watchCouncilDetails';
import { detailsReceived, selectCouncilDetails } from '../../store/councilDetailsSlice';
import { councilReceived, councilRemoved } from '../../store/councilsSlice';
import { useAppStore } from '../common/storeHooks';
import { useServices } from '../common/useServices';
import { useUserId } from '../session/useUserId';

type SyncFailure = { reason: 'deleted'; lastCouncil: Council | null } | { reason: 'error' };

interface CouncilDetailsSync {
  failure: SyncFailure | null;
  isCacheRead: boolean;
  retry: () => void;
}

// The cache only saves a wait, so the screen works from the server when storage fails.
function ignoreCacheError(): void {}

/** Puts a council in the store from the device cache and from the server, and keeps the cache current. */
export function useCouncilDetailsSync(councilId: string): CouncilDetailsSync {
  const { firebase } = useServices();
  const store = useAppStore();
  const userId = useUserId();
  const [failure, setFailure] = useState<SyncFailure | null>(null);
  const [isCacheRead, setIsCacheRead] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let lastCouncil: Council | null = null;
    let isStopped = false;

    void readCachedDetails(userId, councilId)
      .catch(ignoreCacheError)
      .then((cachedDetails) => {
        if (isStopped) return;
        const hasVerdict = selectCouncilDetails(store.getState(), councilId)?.verdict;
        if (cachedDetails && !hasVerdict) store.dispatch(detailsReceived(cachedDetails));
        setIsCacheRead(true);
      });

    const unsubscribe = watchCouncilDetails(firebase, councilId, {
      onDetails: (details) => {
        store.dispatch(detailsReceived(details));
        if (details.council !== lastCouncil) store.dispatch(councilReceived(details.council));
        lastCouncil = details.council;
        if (details.verdict && isVerdictStatus(lastCouncil.status)) {
          cacheDetails(userId, details).catch(ignoreCacheError);
        }
      },
      onDeleted: () => {
        stopSync();
        setFailure({ reason: 'deleted', lastCouncil });
        store.dispatch(councilRemoved(councilId));
        removeCachedDetails(userId, councilId).catch(ignoreCacheError);
      },
      onError: () => setFailure({ reason: 'error' }),
    });

    function stopSync(): void {
      isStopped = true;
      unsubscribe();
    }
    return stopSync;
  }, [firebase, store, userId, councilId, retryCount]);

  function retryLoad(): void {
    setFailure(null);
    setRetryCount(retryCount + 1);
  }

  return { failure, isCacheRead, retry: retryLoad };
}
