import { isActiveStatus, isVerdictStatus, type Council } from '@tercet/domain/council';
import { closeCache, openCache } from '../services/cache/cacheWriter';
import { cacheCouncils, readCachedCouncils } from '../services/cache/councilListCache';
import {
  cacheDetails,
  listCachedVerdictIds,
  retainCachedDetails,
} from '../services/cache/verdictCache';
import {
  countCouncilRange,
  fetchCouncilRange,
  watchRecentCouncils,
} from '../services/history/councilQueries';
import { isOlder, type CouncilCursor } from '../services/history/councilRange';
import { fetchCouncilDetails } from '../services/history/fetchCouncilDetails';
import type { HistoryContext } from './councilPaging';
import {
  cachedCouncilsLoaded,
  councilSyncFailed,
  olderCouncilsReceived,
  recentCouncilsReceived,
  selectCouncilById,
  selectCouncils,
  selectRecentCouncils,
} from './councilsSlice';
import { dispatchForUser, isSignedIn } from './dispatchForUser';

// A verdict is five documents, so a launch reads at most 20 councils, one count and 25 more.
const PREFETCH_BATCH_SIZE = 5;

/** The cache is a copy: the app works without it, and the next sync repeats what failed. */
function ignoreCacheError(): void {}

/** Caches recent verdicts that this device never opened, a batch for each update of the live page. */
async function prefetchVerdicts({ firebase, store, userId }: HistoryContext): Promise<void> {
  const cachedIds = await listCachedVerdictIds(userId);
  const missingCouncils = selectRecentCouncils(store.getState())
    .filter(({ id, status }) => isVerdictStatus(status) && !cachedIds.includes(id))
    .slice(0, PREFETCH_BATCH_SIZE);
  await Promise.all(
    missingCouncils.map(async (council) => {
      const details = await fetchCouncilDetails(firebase, council);
      if (selectCouncilById(store.getState(), council.id)) await cacheDetails(userId, details);
    }),
  );
}

/**
 * The listener sees nothing after `pageEnd`. Reads the listed councils there again when a count
 * shows a deletion, when one was still running, or when `hasGap` says that some may be missing.
 */
async function reconcileOlderCouncils(
  context: HistoryContext,
  pageEnd: CouncilCursor,
  hasGap: boolean,
): Promise<void> {
  const olderCouncils = selectCouncils(context.store.getState()).filter((council) =>
    isOlder(council, pageEnd),
  );
  const oldestCouncil = olderCouncils.at(-1);
  if (!oldestCouncil) return;
  const isStale =
    hasGap ||
    olderCouncils.some(({ status }) => isActiveStatus(status)) ||
    (await countCouncilRange(context, pageEnd, oldestCouncil)) !== olderCouncils.length;
  if (!isStale) return;
  const range = await fetchCouncilRange(context, pageEnd, oldestCouncil);
  dispatchForUser(context, olderCouncilsReceived(range));
}

function watchServer(context: HistoryContext): () => void {
  let lastPrefetch = Promise.resolve();
  return watchRecentCouncils(context, {
    onRange: (range, isNewConnection) => {
      const pageEnd = range.through;
      const hasGap = !selectCouncils(context.store.getState()).some(({ id }) => id === pageEnd?.id);
      dispatchForUser(context, recentCouncilsReceived(range));
      if (pageEnd !== null && (isNewConnection || hasGap)) {
        reconcileOlderCouncils(context, pageEnd, hasGap).catch(ignoreCacheError);
      }
      lastPrefetch = lastPrefetch.then(() => prefetchVerdicts(context)).catch(ignoreCacheError);
    },
    onError: () => dispatchForUser(context, councilSyncFailed()),
  });
}

async function saveCouncils(userId: string, councils: Council[]): Promise<void> {
  const listedIds = new Set(councils.map(({ id }) => id));
  await Promise.all([
    cacheCouncils(userId, councils),
    retainCachedDetails(userId, (councilId) => listedIds.has(councilId)),
  ]);
}

function saveListChanges({ store, userId }: HistoryContext): () => void {
  let savedCouncils = selectCouncils(store.getState());
  return store.subscribe(() => {
    const councils = selectCouncils(store.getState());
    if (!isSignedIn({ store, userId })) {
      closeCache(userId);
    } else if (councils !== savedCouncils) {
      savedCouncils = councils;
      saveCouncils(userId, councils).catch(ignoreCacheError);
    }
  });
}

/** Shows the cached list, then follows the server and keeps the cache in step. Returns a function that stops it. */
export function startCouncilSync(context: HistoryContext): () => void {
  const { store, userId } = context;
  let isStopped = false;
  let unsubscribers: (() => void)[] = [];

  async function loadCacheAndSubscribe(): Promise<void> {
    const cachedCouncils = await readCachedCouncils(userId).catch(ignoreCacheError);
    if (isStopped) return;
    if (cachedCouncils && selectCouncils(store.getState()).length === 0) {
      dispatchForUser(context, cachedCouncilsLoaded(cachedCouncils));
    }
    unsubscribers = [saveListChanges(context), watchServer(context)];
  }

  openCache(userId);
  void loadCacheAndSubscribe();
  return () => {
    isStopped = true;
    closeCache(userId);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
