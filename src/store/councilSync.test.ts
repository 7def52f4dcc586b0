import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Council } from '@tercet/domain/council';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { buildHistory, getCouncils } from '../../test/support/history/historyFixtures';
import { readDeviceStorage } from '../../test/support/history/readDeviceStorage';
import { setUpHistoryClient } from '../../test/support/history/setUpHistoryClient';
import { waitUntil } from '../../test/support/waitUntil';
import { writeCouncils } from '../../test/support/writeCouncils';
import { cacheCouncils, readCachedCouncils } from '../services/cache/councilListCache';
import {
  cacheDetails,
  listCachedVerdictIds,
  readCachedDetails,
} from '../services/cache/verdictCache';
import { fetchCouncilPage } from '../services/history/councilQueries';
import { getUserKey, removeOtherUsersValues } from '../services/storage/deviceStorage';
import { councilReceived, selectCouncilListStatus, selectCouncils } from './councilsSlice';
import { userIdChanged } from './sessionSlice';

const { backend, createClient, startSync } = setUpHistoryClient();

/** Waits until the cached list equals `expectedCouncils`. */
async function expectCachedList(userId: string, expectedCouncils: Council[]) {
  const serialize = (councils: Council[] | null) =>
    councils?.map(({ id, status }) => id + status).join();
  await waitUntil(
    async () => serialize(await readCachedCouncils(userId)) === serialize(expectedCouncils),
  );
  expect(await readCachedCouncils(userId)).toEqual(expectedCouncils);
}

it('lists and caches the newest 20 councils', async () => {
  const { context, councils } = await createClient(23);
  startSync(context);
  await expectCachedList(context.userId, councils.slice(0, 20));
});

it('caches the five newest verdicts that this device never opened', async () => {
  const { context, history } = await createClient(7);
  startSync(context);

  await waitUntil(async () => (await listCachedVerdictIds(context.userId)).length === 5);

  const { runs, ...expectedDetails } = history[4];
  expect(await readCachedDetails(context.userId, history[4].council.id)).toEqual({
    ...expectedDetails,
    runs: expect.arrayContaining(runs),
  });
});

it('neither deletes nor overwrites on a snapshot with fromCache', async () => {
  const { context, councils } = await createClient(2);
  await cacheCouncils(context.userId, councils);
  await disableNetwork(context.firebase.firestore);

  startSync(context);
  await waitUntil(() => selectCouncilListStatus(context.store.getState()) === 'ready');
  // The SDK answers in order, so this rejection comes after the listener's empty snapshot.
  await expect(fetchCouncilPage(context, null, 1)).rejects.toThrow();

  expect(selectCouncils(context.store.getState())).toEqual(councils);
  expect(await readCachedCouncils(context.userId)).toEqual(councils);
});

it.each([
  ['on the first page', 1],
  ['beyond the first page', 22],
])('removes a council %s that another device deleted', async (_description, deletedIndex) => {
  const { context, councils, history } = await createClient(25);
  const deletedId = councils[deletedIndex].id;
  await cacheCouncils(context.userId, councils);
  await cacheDetails(context.userId, history[deletedIndex]);
  await backend.firestore.doc(`councils/${deletedId}`).delete();

  startSync(context);

  await waitUntil(async () => !(await readDeviceStorage()).includes(deletedId));
  await expectCachedList(
    context.userId,
    councils.filter(({ id }) => id !== deletedId),
  );
});

it('notices a deletion beyond the first page after a reconnection', async () => {
  const { context, councils } = await createClient(23);
  await cacheCouncils(context.userId, councils);
  startSync(context);
  await waitUntil(async () => (await listCachedVerdictIds(context.userId)).length === 5);

  await disableNetwork(context.firebase.firestore);
  await backend.firestore.doc(`councils/${councils[22].id}`).delete();
  await enableNetwork(context.firebase.firestore);

  await expectCachedList(context.userId, councils.slice(0, 22));
});

it('fills a gap between the first page and the cache, even when the counts agree', async () => {
  const { context, councils } = await createClient(23);
  await cacheCouncils(context.userId, councils.slice(21));
  await backend.firestore.doc(`councils/${councils[22].id}`).delete();
  startSync(context);
  await expectCachedList(context.userId, councils.slice(0, 22));
});

it('refreshes a cached council beyond the first page that was still running', async () => {
  const { context, councils } = await createClient(21);
  const runningCouncil: Council = { ...councils[20], status: 'running', summary: null };
  await cacheCouncils(context.userId, [...councils.slice(0, 20), runningCouncil]);
  startSync(context);
  await expectCachedList(context.userId, councils);
});

it('fetches a dropped list entry again', async () => {
  const { context, councils } = await createClient(23);
  await cacheCouncils(context.userId, councils);
  const chunkKey = getUserKey(context.userId, 'councils/0');
  const json = (await AsyncStorage.getItem(chunkKey)) ?? '';
  await AsyncStorage.setItem(chunkKey, json.replace(`"${councils[21].question}"`, 'null'));

  startSync(context);

  await expectCachedList(context.userId, councils);
});

it('fetches a dropped verdict again', async () => {
  const { context, councils } = await createClient(1);
  await AsyncStorage.setItem(getUserKey(context.userId, `verdicts/${councils[0].id}`), 'damaged');
  expect(await readCachedDetails(context.userId, councils[0].id)).toBeNull();

  startSync(context);

  const details = await waitUntil(() => readCachedDetails(context.userId, councils[0].id));
  expect(details.council).toEqual(councils[0]);
});

it('follows a council that is created later', async () => {
  const { context } = await createClient(0);
  startSync(context);
  await expectCachedList(context.userId, []);

  const history = buildHistory(1, { userId: context.userId });
  await writeCouncils(backend.firestore, history);

  await expectCachedList(context.userId, getCouncils(history));
});

it('writes nothing after sign-out, not even an update that was under way', async () => {
  const { context, councils, history } = await createClient(2);
  startSync(context);
  await expectCachedList(context.userId, councils);

  context.store.dispatch(councilReceived(councils[0]));
  context.store.dispatch(userIdChanged(null));
  await removeOtherUsersValues(null);
  await cacheDetails(context.userId, history[0]);

  expect(await readDeviceStorage()).not.toContain(context.userId);
});

it('reports an error when the server refuses the listener', async () => {
  const { context } = await createClient(1);
  await backend.firestore.doc(`users/${context.userId}`).delete();
  startSync(context);

  await waitUntil(() => selectCouncilListStatus(context.store.getState()) !== 'loading');

  expect(selectCouncilListStatus(context.store.getState())).toBe('error');
});
