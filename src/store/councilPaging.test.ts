import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { setUpHistoryClient } from '../../test/support/history/setUpHistoryClient';
import { loadAllCouncils, loadOlderCouncils } from './councilPaging';
import { cachedCouncilsLoaded, selectCouncils, selectCouncilsState } from './councilsSlice';
import { userIdChanged } from './sessionSlice';

const { backend, createClient } = setUpHistoryClient();

async function createClientWithList(councilCount: number, listedCount: number) {
  const client = await createClient(councilCount);
  client.context.store.dispatch(cachedCouncilsLoaded(client.councils.slice(0, listedCount)));
  return client;
}

it('appends a page of 50 councils', async () => {
  const { context, councils } = await createClientWithList(54, 2);
  await loadOlderCouncils(context);
  expect(selectCouncilsState(context.store.getState())).toMatchObject({
    councils: councils.slice(0, 52),
    hasOlderCouncils: true,
  });
});

it('pages through councils with the same creation time without a gap or a repeat', async () => {
  const { context, councils } = await createClient(53, { createdAt: Date.now() });
  await loadOlderCouncils(context);
  await loadOlderCouncils(context);

  const expectedIds = councils.map(({ id }) => id).sort();
  const listedIds = selectCouncils(context.store.getState()).map(({ id }) => id);
  expect(listedIds).toEqual(expectedIds.reverse());
});

it('loads the whole history and refreshes its cached entries', async () => {
  const { context, councils } = await createClientWithList(24, 22);
  await backend.firestore.doc(`councils/${councils[21].id}`).update({ status: 'partial' });

  await loadAllCouncils(context);

  const expectedCouncils = councils.with(21, { ...councils[21], status: 'partial' });
  expect(selectCouncils(context.store.getState())).toEqual(expectedCouncils);
});

it('needs no server for a second search in the same launch', async () => {
  const { context } = await createClientWithList(3, 1);
  await loadAllCouncils(context);
  const loadedState = context.store.getState();
  await disableNetwork(context.firebase.firestore);

  await loadAllCouncils(context);

  expect(context.store.getState()).toBe(loadedState);
});

it('keeps the list and reports an error when a page fails', async () => {
  const { context, councils } = await createClientWithList(3, 1);
  await disableNetwork(context.firebase.firestore);
  await loadAllCouncils(context);
  expect(selectCouncilsState(context.store.getState())).toMatchObject({
    councils: councils.slice(0, 1),
    pagingStatus: 'error',
    isFullyLoaded: false,
  });
});

it('loads the page on a retry', async () => {
  const { context, councils } = await createClientWithList(3, 1);
  await disableNetwork(context.firebase.firestore);
  await loadOlderCouncils(context);
  await enableNetwork(context.firebase.firestore);

  await loadOlderCouncils(context);

  expect(selectCouncilsState(context.store.getState())).toMatchObject({
    councils,
    pagingStatus: 'idle',
  });
});

it('drops a page that arrives after another user has signed in', async () => {
  const { context } = await createClientWithList(3, 1);
  const loading = loadOlderCouncils(context);
  context.store.dispatch(userIdChanged('other-user'));
  await loading;
  expect(selectCouncils(context.store.getState())).toEqual([]);
});
