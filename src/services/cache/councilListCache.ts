import { councilSchema, type Council } from '@tercet/domain/council';
import * as z from 'zod';
import { getUserKey, readStoredValue, serializeStoredValue } from '../storage/deviceStorage';
import { countUtf8Bytes, LIST_CACHE_LIMIT, takeWithinLimit } from './cacheLimits';
import { enqueueCacheUpdate, writeCacheValues } from './cacheWriter';

// Android cannot read a value over 2 MB. An entry with the longest legal text has about 12 KB.
const CHUNK_SIZE = 50;
const CHUNK_COUNT = LIST_CACHE_LIMIT.maxCount / CHUNK_SIZE;

// A damaged entry is dropped alone. The next sync counts it as missing and fetches it again.
const chunkSchema = z
  .array(councilSchema.nullable().catch(null))
  .transform((entries) => entries.filter((entry) => entry !== null));

function getChunkKeys(userId: string): string[] {
  return Array.from({ length: CHUNK_COUNT }, (_, chunkIndex) =>
    getUserKey(userId, `councils/${chunkIndex}`),
  );
}

/** Newest first. Null when this device has no list for the user. */
export async function readCachedCouncils(userId: string): Promise<Council[] | null> {
  const chunks = await Promise.all(
    getChunkKeys(userId).map((key) => readStoredValue(key, chunkSchema)),
  );
  if (chunks[0] === null) return null;
  // An interrupted write can leave a council in two chunks.
  const councils = chunks.flatMap((chunk) => chunk ?? []);
  return [...new Map(councils.map((council) => [council.id, council])).values()];
}

/** Replaces the list with as many of `councils`, which are newest first, as the limit allows. */
export function cacheCouncils(userId: string, councils: Council[]): Promise<void> {
  return enqueueCacheUpdate(() => {
    const keptCouncils = takeWithinLimit(councils, LIST_CACHE_LIMIT, (council) =>
      countUtf8Bytes(JSON.stringify(council)),
    );
    return writeCacheValues(
      userId,
      getChunkKeys(userId).map((key, chunkIndex) => {
        const startIndex = chunkIndex * CHUNK_SIZE;
        return [key, serializeStoredValue(keptCouncils.slice(startIndex, startIndex + CHUNK_SIZE))];
      }),
    );
  });
}
