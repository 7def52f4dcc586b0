import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_OPTION_COUNT, MAX_OPTION_LENGTH, MAX_QUESTION_LENGTH } from '@tercet/domain/limits';
import { buildHistory, getCouncils } from '../../../test/support/history/historyFixtures';
import { readDeviceStorage } from '../../../test/support/history/readDeviceStorage';
import { cacheCouncils, readCachedCouncils } from './councilListCache';
import { cacheDetails } from './verdictCache';

const userId = 'test-user';

function buildLongestHistory(character: string) {
  return buildHistory(500, {
    question: character.repeat(MAX_QUESTION_LENGTH),
    options: Array(MAX_OPTION_COUNT).fill(character.repeat(MAX_OPTION_LENGTH)),
  });
}

describe('with the longest text in four-byte characters', () => {
  beforeAll(async () => {
    const history = buildLongestHistory('🙂');
    await cacheCouncils(userId, getCouncils(history));
    for (const details of history.slice(0, 100)) {
      const runs = details.runs.map((run) => ({ ...run, reasoning: '🙂'.repeat(3000) }));
      await cacheDetails(userId, { ...details, runs });
    }
  });

  it('fills the cache to just under 4 MB', async () => {
    const byteCount = Buffer.byteLength(await readDeviceStorage());
    expect(byteCount).toBeGreaterThan(3_500_000);
    expect(byteCount).toBeLessThan(4_000_000);
  });

  it('keeps every value under 1 MB', async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCounts = entries.map(([, json]) => Buffer.byteLength(json ?? ''));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});

it('has room for 500 entries with the longest Latin text', async () => {
  await cacheCouncils(userId, getCouncils(buildLongestHistory('a')));
  expect(await readCachedCouncils(userId)).toHaveLength(500);
});
