import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Council } from '@tercet/domain/council';
import { RECENT_COUNCIL_COUNT } from '../services/history/councilQueries';
import {
  isOlder,
  replaceRange,
  upsertCouncil,
  type CouncilRange,
} from '../services/history/councilRange';

type PagingStatus = 'idle' | 'loading' | 'error';

export interface CouncilsState {
  /** The newest councils without a gap, newest first, so the last one is the paging cursor. */
  councils: Council[];
  /** Councils that a screen loaded on its own and that are older than the end of `councils`. */
  unlistedCouncils: Record<string, Council>;
  status: 'loading' | 'ready' | 'error';
  pagingStatus: PagingStatus;
  hasOlderCouncils: boolean;
  /** True once every council has been read from the server since launch. */
  isFullyLoaded: boolean;
  /** Incremented to restart the listener after an error. */
  retryCount: number;
}

const initialState: CouncilsState = {
  councils: [],
  unlistedCouncils: {},
  status: 'loading',
  pagingStatus: 'idle',
  hasOlderCouncils: true,
  isFullyLoaded: false,
  retryCount: 0,
};

/** Reading thousands of councils through Immer's draft would create a proxy for each. */
function getUndraftedCouncils(state: CouncilsState): Council[] {
  return (original(state) ?? state).councils;
}

export const councilsSlice = createSlice({
  name: 'councils',
  initialState,
  reducers: {
    cachedCouncilsLoaded(state, { payload: councils }: PayloadAction<Council[]>) {
      state.councils = councils;
      state.status = 'ready';
    },
    recentCouncilsReceived(state, { payload: range }: PayloadAction<CouncilRange>) {
      const councils = getUndraftedCouncils(state);
      if (range.through === null) {
        state.hasOlderCouncils = false;
        state.isFullyLoaded = true;
      } else if (!councils.some(({ id }) => id === range.through?.id)) {
        // The page does not join the known councils, so unknown ones may follow it.
        state.hasOlderCouncils = true;
        state.isFullyLoaded = false;
      }
      state.councils = replaceRange(councils, range);
      state.status = 'ready';
      if (state.pagingStatus === 'error') state.pagingStatus = 'idle';
    },
    olderCouncilsReceived(state, { payload: range }: PayloadAction<CouncilRange>) {
      state.councils = replaceRange(getUndraftedCouncils(state), range);
      if (range.through === null) state.hasOlderCouncils = false;
    },
    allCouncilsLoaded(state) {
      state.isFullyLoaded = true;
    },
    pagingStatusChanged(state, { payload }: PayloadAction<PagingStatus>) {
      state.pagingStatus = payload;
    },
    councilSyncFailed(state) {
      state.status = 'error';
    },
    councilSyncRetried(state) {
      state.status = 'loading';
      state.retryCount += 1;
    },
    councilReceived(state, { payload: council }: PayloadAction<Council>) {
      const councils = getUndraftedCouncils(state);
      const oldestCouncil = councils.at(-1);
      const isInListedRange = oldestCouncil !== undefined && !isOlder(council, oldestCouncil);
      if (isInListedRange || !state.hasOlderCouncils) {
        state.councils = upsertCouncil(councils, council);
      } else {
        state.unlistedCouncils[council.id] = council;
      }
    },
    councilRemoved(state, { payload: councilId }: PayloadAction<string>) {
      state.councils = getUndraftedCouncils(state).filter(({ id }) => id !== councilId);
      const { [councilId]: _removedCouncil, ...unlistedCouncils } = state.unlistedCouncils;
      state.unlistedCouncils = unlistedCouncils;
    },
  },
  selectors: {
    selectCouncils: (state) => state.councils,
    selectRecentCouncils: createSelector(
      (state: CouncilsState) => state.councils,
      (councils) => councils.slice(0, RECENT_COUNCIL_COUNT),
    ),
    selectCouncilById: (state, councilId: string): Council | undefined =>
      state.councils.find(({ id }) => id === councilId) ?? state.unlistedCouncils[councilId],
    selectCouncilListStatus: (state) => state.status,
    selectSyncRetryCount: (state) => state.retryCount,
  },
});

export const {
  cachedCouncilsLoaded,
  recentCouncilsReceived,
  olderCouncilsReceived,
  allCouncilsLoaded,
  pagingStatusChanged,
  councilSyncFailed,
  councilSyncRetried,
  councilReceived,
  councilRemoved,
} = councilsSlice.actions;
export const {
  selectCouncils,
  selectRecentCouncils,
  selectCouncilById,
  selectCouncilListStatus,
  selectSyncRetryCount,
} = councilsSlice.selectors;
export const selectCouncilsState = councilsSlice.selectSlice;
