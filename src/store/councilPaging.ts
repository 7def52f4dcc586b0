import {
  fetchCouncilPage,
  RECENT_COUNCIL_COUNT,
  type CouncilSource,
} from '../services/history/councilQueries';
import type { CouncilCursor } from '../services/history/councilRange';
import {
  allCouncilsLoaded,
  olderCouncilsReceived,
  pagingStatusChanged,
  selectCouncilsState,
} from './councilsSlice';
import { dispatchForUser, type UserScope } from './dispatchForUser';

const SCROLL_PAGE_SIZE = 50;
const SEARCH_PAGE_SIZE = 500;

export type HistoryContext = CouncilSource & UserScope;

async function trackPaging(context: HistoryContext, load: () => Promise<void>): Promise<void> {
  dispatchForUser(context, pagingStatusChanged('loading'));
  try {
    await load();
    dispatchForUser(context, pagingStatusChanged('idle'));
  } catch {
    dispatchForUser(context, pagingStatusChanged('error'));
  }
}

/** Appends the next page to the list. */
export async function loadOlderCouncils(context: HistoryContext): Promise<void> {
  const { councils, hasOlderCouncils, pagingStatus } = selectCouncilsState(
    context.store.getState(),
  );
  if (!hasOlderCouncils || pagingStatus === 'loading') return;
  await trackPaging(context, async () => {
    const page = await fetchCouncilPage(context, councils.at(-1) ?? null, SCROLL_PAGE_SIZE);
    dispatchForUser(context, olderCouncilsReceived(page));
  });
}

/**
 * Reads everything after the live page, once per launch, for search and filters. Cached entries
 * are read again because another device may have changed their decision records.
 */
export async function loadAllCouncils(context: HistoryContext): Promise<void> {
  const { councils, isFullyLoaded, pagingStatus } = selectCouncilsState(context.store.getState());
  if (isFullyLoaded || pagingStatus === 'loading') return;
  await trackPaging(context, async () => {
    let cursor: CouncilCursor | null = councils[RECENT_COUNCIL_COUNT - 1] ?? null;
    do {
      const page = await fetchCouncilPage(context, cursor, SEARCH_PAGE_SIZE);
      dispatchForUser(context, olderCouncilsReceived(page));
      cursor = page.through;
    } while (cursor !== null);
    dispatchForUser(context, allCouncilsLoaded());
  });
}
