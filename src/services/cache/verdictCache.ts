import AsyncStorage from '@react-native-async-storage/async-storage';
import { councilDetailsSchema, type CouncilDetails } from '@tercet/domain/council';
import * as z from 'zod';
import { getUserKey, readStoredValue, serializeStoredValue } from '../storage/deviceStorage';
import { countUtf8Bytes, takeWithinLimit, VERDICT_CACHE_LIMIT } from './cacheLimits';
import { enqueueCacheUpdate, writeCacheValues } from './cacheWriter';

/** The cached verdicts, most recently written first. The last ones are evicted. */
const indexSchema = z.array(z.object({ councilId: z.string(), byteCount: z.number() }));

type VerdictIndex = z.infer<typeof indexSchema>;

function getIndexKey(userId: string): string {
  return getUserKey(userId, 'verdictIndex');
}

function getVerdictKey(userId: string, councilId: string): string {
  return getUserKey(userId, `verdicts/${councilId}`);
}

async function readIndex(userId: string): Promise<VerdictIndex> {
  return (await readStoredValue(getIndexKey(userId), indexSchema)) ?? [];
}

/** Stores `index` together with `newValues`, and removes every verdict that `index` does not list. */
async function writeIndex(
  userId: string,
  index: VerdictIndex,
  newValues: [key: string, json: string][] = [],
): Promise<void> {
  await writeCacheValues(userId, [
    [getIndexKey(userId), serializeStoredValue(index)],
    ...newValues,
  ]);
  const indexedIds = new Set(index.map(({ councilId }) => councilId));
  const staleKeys = (await listCachedVerdictIds(userId))
    .filter((councilId) => !indexedIds.has(councilId))
    .map((councilId) => getVerdictKey(userId, councilId));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

export async function listCachedVerdictIds(userId: string): Promise<string[]> {
  const keyPrefix = getVerdictKey(userId, '');
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length));
}

export function readCachedDetails(
  userId: string,
  councilId: string,
): Promise<CouncilDetails | null> {
  return readStoredValue(getVerdictKey(userId, councilId), councilDetailsSchema);
}

/** Keeps a verdict with its reasoning for offline use. A council without a verdict is ignored. */
export function cacheDetails(userId: string, details: CouncilDetails): Promise<void> {
  return enqueueCacheUpdate(async () => {
    if (details.verdict === null) return;
    const councilId = details.council.id;
    const json = serializeStoredValue(details);
    const otherEntries = (await readIndex(userId)).filter((entry) => entry.councilId !== councilId);
    const index = takeWithinLimit(
      [{ councilId, byteCount: countUtf8Bytes(json) }, ...otherEntries],
      VERDICT_CACHE_LIMIT,
      ({ byteCount }) => byteCount,
    );
    await writeIndex(userId, index, [[getVerdictKey(userId, councilId), json]]);
  });
}

export function retainCachedDetails(
  userId: string,
  shouldRetain: (councilId: string) => boolean,
): Promise<void> {
  return enqueueCacheUpdate(async () => {
    const index = (await readIndex(userId)).filter(({ councilId }) => shouldRetain(councilId));
    await writeIndex(userId, index);
  });
}

export function removeCachedDetails(userId: string, councilId: string): Promise<void> {
  return retainCachedDetails(userId, (cachedId) => cachedId !== councilId);
}
