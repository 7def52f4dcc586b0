import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CouncilDetails } from '@tercet/domain/council';
import { buildCouncilDetails } from '../../../test/support/councilFixtures';
import { buildHistory } from '../../../test/support/history/historyFixtures';
import { getUserKey } from '../storage/deviceStorage';
import { closeCache, openCache } from './cacheWriter';
import {
  cacheDetails,
  listCachedVerdictIds,
  readCachedDetails,
  removeCachedDetails,
} from './verdictCache';

const userId = 'test-user';
const details = buildCouncilDetails();
const councilId = details.council.id;
const verdictKey = getUserKey(userId, `verdicts/${councilId}`);

function cacheAll(history: CouncilDetails[]) {
  return Promise.all(history.map((entry) => cacheDetails(userId, entry)));
}

beforeEach(async () => {
  openCache(userId);
  await AsyncStorage.clear();
});

it('stores a verdict and its reasoning under its own key, with a schema version', async () => {
  await cacheDetails(userId, details);
  expect(JSON.parse((await AsyncStorage.getItem(verdictKey)) ?? '')).toEqual({
    version: 1,
    value: details,
  });
});

it('ignores a council without a verdict', async () => {
  await cacheDetails(userId, { ...details, verdict: null });
  expect(await listCachedVerdictIds(userId)).toEqual([]);
});

it('does not return the verdict to another user', async () => {
  await cacheDetails(userId, details);
  expect(await readCachedDetails('other-user', councilId)).toBeNull();
});

it('keeps the 100 verdicts that were written last, also when the writes overlap', async () => {
  const history = buildHistory(103);
  await cacheAll(history);
  expect(await listCachedVerdictIds(userId)).toEqual(
    history.slice(3).map(({ council }) => council.id),
  );
});

it('evicts a verdict later once it is opened again', async () => {
  await cacheAll([details, ...buildHistory(99), details, ...buildHistory(1)]);
  expect(await readCachedDetails(userId, councilId)).toEqual(details);
});

it('removes one verdict and keeps the others', async () => {
  const otherDetails = buildCouncilDetails();
  await cacheAll([details, otherDetails]);
  await removeCachedDetails(userId, councilId);
  expect(await listCachedVerdictIds(userId)).toEqual([otherDetails.council.id]);
});

it.each(['{"version":1,"val', '{"version":1,"value":{}}'])(
  'drops the damaged value %s',
  async (json) => {
    await AsyncStorage.setItem(verdictKey, json);
    expect(await readCachedDetails(userId, councilId)).toBeNull();
    expect(await listCachedVerdictIds(userId)).toEqual([]);
  },
);

it('leaves no uncounted verdict behind after the index was damaged', async () => {
  await cacheAll(buildHistory(2));
  await AsyncStorage.setItem(getUserKey(userId, 'verdictIndex'), 'damaged');
  await cacheDetails(userId, details);
  expect(await listCachedVerdictIds(userId)).toEqual([councilId]);
});

it('drops a write that was still queued when the cache closed', async () => {
  const write = cacheDetails(userId, details);
  closeCache(userId);
  await write;
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('accepts writes after one has failed', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));
  await expect(cacheDetails(userId, details)).rejects.toThrow('disk is full');
  await cacheDetails(userId, details);
  expect(await readCachedDetails(userId, councilId)).toEqual(details);
});
