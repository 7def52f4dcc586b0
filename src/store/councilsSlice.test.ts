import type { Council } from '@tercet/domain/council';
import { buildCouncil } from '../../test/support/councilFixtures';
import { buildHistory, getCouncils } from '../../test/support/history/historyFixtures';
import {
  allCouncilsLoaded,
  cachedCouncilsLoaded,
  councilReceived,
  councilRemoved,
  olderCouncilsReceived,
  recentCouncilsReceived,
  selectCouncilById,
  selectCouncils,
  selectCouncilsState,
  selectRecentCouncils,
} from './councilsSlice';
import { createAppStore } from './createAppStore';

const councils = getCouncils(buildHistory(25));

function createStore(cachedCouncils: Council[]) {
  const store = createAppStore();
  store.dispatch(cachedCouncilsLoaded(cachedCouncils));
  return store;
}

function receiveFullPage(page: Council[]) {
  return recentCouncilsReceived({ after: null, through: page[page.length - 1], councils: page });
}

it('selects the newest 20 councils as recent', () => {
  expect(selectRecentCouncils(createStore(councils).getState())).toEqual(councils.slice(0, 20));
});

it('drops a council that the live page lacks and keeps the older ones', () => {
  const store = createStore(councils);
  store.dispatch(receiveFullPage(councils.slice(1, 21)));
  expect(selectCouncils(store.getState())).toEqual(councils.slice(1));
});

it('treats a live page that is not full as the whole history', () => {
  const store = createStore(councils);
  store.dispatch(recentCouncilsReceived({ after: null, through: null, councils: [councils[3]] }));
  expect(selectCouncilsState(store.getState())).toMatchObject({
    councils: [councils[3]],
    hasOlderCouncils: false,
    isFullyLoaded: true,
  });
});

it('stays fully loaded when a new council joins the live page', () => {
  const store = createStore(councils.slice(1));
  store.dispatch(allCouncilsLoaded());
  store.dispatch(receiveFullPage(councils.slice(0, 20)));
  expect(selectCouncilsState(store.getState()).isFullyLoaded).toBe(true);
});

it('is no longer fully loaded when the live page does not join the known councils', () => {
  const store = createStore(councils.slice(23));
  store.dispatch(allCouncilsLoaded());
  store.dispatch(receiveFullPage(councils.slice(0, 20)));
  expect(selectCouncilsState(store.getState()).isFullyLoaded).toBe(false);
});

it('replaces only the range that an older page covers', () => {
  const store = createStore(councils.slice(0, 5));
  store.dispatch(
    olderCouncilsReceived({ after: councils[1], through: councils[3], councils: [councils[3]] }),
  );
  expect(selectCouncils(store.getState())).toEqual([0, 1, 3, 4].map((index) => councils[index]));
});

it('inserts a received council in date order', () => {
  const store = createStore([councils[0], councils[2]]);
  store.dispatch(councilReceived(councils[1]));
  expect(selectCouncils(store.getState())).toEqual(councils.slice(0, 3));
});

it('replaces a listed council with its received version', () => {
  const store = createStore(councils.slice(0, 2));
  const changedCouncil = buildCouncil({ ...councils[1], status: 'partial' });
  store.dispatch(councilReceived(changedCouncil));
  expect(selectCouncils(store.getState())).toEqual([councils[0], changedCouncil]);
});

it('keeps a council from beyond the loaded pages selectable without moving the paging cursor', () => {
  const store = createStore(councils.slice(0, 2));
  store.dispatch(councilReceived(councils[24]));
  expect(selectCouncilById(store.getState(), councils[24].id)).toEqual(councils[24]);
  expect(selectCouncils(store.getState())).toEqual(councils.slice(0, 2));
});

it.each([0, 24])('removes council %i, whether listed or not', (index) => {
  const store = createStore(councils.slice(0, 2));
  store.dispatch(councilReceived(councils[index]));
  store.dispatch(councilRemoved(councils[index].id));
  expect(selectCouncilById(store.getState(), councils[index].id)).toBeUndefined();
});
