import type { CouncilsState } from '../../store/councilsSlice';
import type { HistoryFilter } from '../../wording/historyRows';
import type { HistoryEmptyReason, HistoryFooterState } from '../../wording/historyStates';

export interface HistoryConditions {
  list: CouncilsState;
  isOffline: boolean;
  hasSearchTerms: boolean;
  filter: HistoryFilter;
}

export function isListNarrowed({ hasSearchTerms, filter }: HistoryConditions): boolean {
  return hasSearchTerms || filter !== 'all';
}

export function getFooterState(conditions: HistoryConditions): HistoryFooterState {
  const { list, isOffline } = conditions;
  if (list.isFullyLoaded) return 'none';
  if (!isListNarrowed(conditions) && !list.hasOlderCouncils) return 'none';
  if (isOffline) return 'offline';
  return list.pagingStatus === 'error' ? 'error' : 'loading';
}

/** "No matches" is claimed only after the whole history has been searched. */
export function getEmptyReason(conditions: HistoryConditions): HistoryEmptyReason {
  const { list, isOffline, hasSearchTerms, filter } = conditions;
  if (list.councils.length === 0) {
    if (list.status === 'ready') return 'noCouncils';
    return isOffline ? 'offline' : list.status;
  }
  const footerState = getFooterState(conditions);
  if (footerState === 'offline') return 'noSavedMatches';
  if (footerState !== 'none') return footerState;
  if (hasSearchTerms) return 'noMatches';
  return filter === 'undecided' ? 'noneUndecided' : 'noneToReview';
}
