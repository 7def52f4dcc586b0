export interface CacheLimit {
  maxCount: number;
  maxBytes: number;
}

// Together with keys, envelopes and the verdict index, the two stay under 4 MB.
export const LIST_CACHE_LIMIT: CacheLimit = { maxCount: 500, maxBytes: 1_900_000 };
export const VERDICT_CACHE_LIMIT: CacheLimit = { maxCount: 100, maxBytes: 2_000_000 };

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The longest prefix of `items` that fits in `limit`. */
export function takeWithinLimit<Item>(
  items: Item[],
  { maxCount, maxBytes }: CacheLimit,
  getByteCount: (item: Item) => number,
): Item[] {
  const keptItems: Item[] = [];
  let totalBytes = 0;
  for (const item of items.slice(0, maxCount)) {
    totalBytes += getByteCount(item);
    if (totalBytes > maxBytes) break;
    keptItems.push(item);
  }
  return keptItems;
}
