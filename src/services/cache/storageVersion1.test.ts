import AsyncStorage from '@react-native-async-storage/async-storage';
// What installed apps have stored. Never edit it: when a test here fails, add a migration.
import storedValues from '../../../test/fixtures/deviceStorageVersion1.json';
import { buildCouncilDetails } from '../../../test/support/councilFixtures';
import { readPersistedState } from '../../store/persistence';
import { readCachedCouncils } from './councilListCache';
import { cacheDetails, readCachedDetails } from './verdictCache';

const userId = 'user-1';
const councils = storedValues['tercet/user/user-1/councils/0'].value;
const councilId = councils[0].id;

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([key, envelope]) => [key, JSON.stringify(envelope)]),
  );
});

it.each(['preferences', 'signIn', 'draft', 'session'] as const)(
  'opens version 1 of the %s state whole',
  async (name) => {
    expect((await readPersistedState())[name]).toEqual(storedValues[`tercet/device/${name}`].value);
  },
);

it('opens version 1 of the council list whole', async () => {
  expect(await readCachedCouncils(userId)).toEqual(councils);
});

it('opens version 1 of a verdict whole', async () => {
  expect(await readCachedDetails(userId, councilId)).toEqual(
    storedValues[`tercet/user/${userId}/verdicts/${councilId}`].value,
  );
});

it('keeps a verdict of the version 1 index when another is cached', async () => {
  await cacheDetails(userId, buildCouncilDetails());
  expect(await readCachedDetails(userId, councilId)).not.toBeNull();
});
