import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildHistory, getCouncils } from '../../../test/support/history/historyFixtures';
import { getUserKey, writeStoredValue } from '../storage/deviceStorage';
import { cacheCouncils, readCachedCouncils } from './councilListCache';

const userId = 'test-user';

beforeEach(() => AsyncStorage.clear());

it('keeps the newest 500 entries', async () => {
  const councils = getCouncils(buildHistory(520));
  await cacheCouncils(userId, councils);
  expect(await readCachedCouncils(userId)).toEqual(councils.slice(0, 500));
});

it('leaves nothing of a longer earlier list', async () => {
  const councils = getCouncils(buildHistory(120));
  await cacheCouncils(userId, councils);
  await cacheCouncils(userId, councils.slice(0, 2));
  expect(await readCachedCouncils(userId)).toEqual(councils.slice(0, 2));
});

it('returns an empty list for an empty history', async () => {
  await cacheCouncils(userId, []);
  expect(await readCachedCouncils(userId)).toEqual([]);
});

it('returns null for a user who has no list on this device', async () => {
  await cacheCouncils(userId, getCouncils(buildHistory(1)));
  expect(await readCachedCouncils('other-user')).toBeNull();
});

it('drops a damaged entry and keeps its neighbors', async () => {
  const [first, second] = getCouncils(buildHistory(2));
  await writeStoredValue(getUserKey(userId, 'councils/0'), [first, { id: 7 }, second]);
  expect(await readCachedCouncils(userId)).toEqual([first, second]);
});

it('drops a chunk that is not JSON and keeps the others', async () => {
  const councils = getCouncils(buildHistory(60));
  await cacheCouncils(userId, councils);
  await AsyncStorage.setItem(getUserKey(userId, 'councils/1'), '{"version":1,"val');
  expect(await readCachedCouncils(userId)).toEqual(councils.slice(0, 50));
});

it('lists a council once when an interrupted write left it in two chunks', async () => {
  const councils = getCouncils(buildHistory(1));
  await writeStoredValue(getUserKey(userId, 'councils/0'), councils);
  await writeStoredValue(getUserKey(userId, 'councils/1'), councils);
  expect(await readCachedCouncils(userId)).toEqual(councils);
});
