import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

// An item takes at most six writes (a council), which keeps a batch under 500.
const ITEMS_PER_BATCH = 80;
const CONCURRENT_BATCH_COUNT = 8;

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/**
 * Commits the writes of any number of items. Unlike with `BulkWriter`, the writes of one item are
 * atomic, and a failed write rejects.
 */
export async function writeInBatches<Item>(
  firestore: Firestore,
  items: Item[],
  addWrites: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  async function commitChunk(chunk: Item[]): Promise<void> {
    const batch = firestore.batch();
    for (const item of chunk) addWrites(batch, item);
    await batch.commit();
  }

  const chunks = splitIntoChunks(items, ITEMS_PER_BATCH);
  for (const concurrentChunks of splitIntoChunks(chunks, CONCURRENT_BATCH_COUNT)) {
    await Promise.all(concurrentChunks.map(commitChunk));
  }
}
