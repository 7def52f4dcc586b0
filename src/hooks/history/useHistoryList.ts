import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { loadAllCouncils, loadOlderCouncils } from '../../store/councilPaging';
import { councilSyncRetried, selectCouncilsState } from '../../store/councilsSlice';
import { buildHistoryRows, type HistoryFilter, type HistoryRow } from '../../wording/historyRows';
import type { HistoryEmptyReason, HistoryFooterState } from '../../wording/historyStates';
import { parseSearchTerms } from '../../wording/searchText';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useCurrentTime } from '../common/useCurrentTime';
import { useIsOffline } from '../common/useIsOffline';
import { getEmptyReason, getFooterState, isListNarrowed } from './getHistoryState';
import { useHistoryContext } from './useHistoryContext';

interface HistoryListModel {
  query: string;
  setQuery: (query: string) => void;
  filter: HistoryFilter;
  setFilter: (filter: HistoryFilter) => void;
  searchTerms: string[];
  rows: HistoryRow[];
  nowMs: number;
  hasCouncils: boolean;
  /** The rows come from the device, and the listener that would update them has failed. */
  isStale: boolean;
  emptyReason: HistoryEmptyReason;
  footerState: HistoryFooterState;
  loadMore: () => void;
  retry: () => void;
}

export function useHistoryList(): HistoryListModel {
  const context = useHistoryContext();
  const dispatch = useAppDispatch();
  const list = useAppSelector(selectCouncilsState);
  const isOffline = useIsOffline();
  const nowMs = useCurrentTime();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>('all');

  const deferredQuery = useDeferredValue(query);
  const searchTerms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const rows = useMemo(
    () => buildHistoryRows(list.councils, { searchTerms, filter, nowMs }),
    [list.councils, searchTerms, filter, nowMs],
  );

  const conditions = { list, isOffline, hasSearchTerms: searchTerms.length > 0, filter };
  const isNarrowed = isListNarrowed(conditions);
  const canLoad = !isOffline && list.pagingStatus === 'idle' && list.councils.length > 0;
  const shouldLoadAll = canLoad && isNarrowed && !list.isFullyLoaded;
  useEffect(() => {
    if (shouldLoadAll) void loadAllCouncils(context);
  }, [shouldLoadAll, context]);

  function loadMore(): void {
    if (canLoad && !isNarrowed) void loadOlderCouncils(context);
  }

  function retryLoad(): void {
    if (list.status === 'error') dispatch(councilSyncRetried());
    else void (isNarrowed ? loadAllCouncils : loadOlderCouncils)(context);
  }

  return {
    query,
    setQuery,
    filter,
    setFilter,
    searchTerms,
    rows,
    nowMs,
    hasCouncils: list.councils.length > 0,
    isStale: list.status === 'error' && list.councils.length > 0,
    emptyReason: getEmptyReason(conditions),
    footerState: getFooterState(conditions),
    loadMore,
    retry: retryLoad,
  };
}
