import AsyncStorage from '@react-native-async-storage/async-storage';

const closedUserIds = new Set<string>();
let lastUpdate: Promise<unknown> = Promise.resolve();

export function openCache(userId: string): void {
  closedUserIds.delete(userId);
}

/** Drops every later write for `userId`, so that a late response cannot refill the cache after sign-out. */
export function closeCache(userId: string): void {
  closedUserIds.add(userId);
}

/** Runs updates one at a time, because each reads what the previous one wrote. */
export function enqueueCacheUpdate(update: () => Promise<void>): Promise<void> {
  const result = lastUpdate.then(update);
  lastUpdate = Promise.allSettled([result]);
  return result;
}

export async function writeCacheValues(
  userId: string,
  values: [key: string, json: string][],
): Promise<void> {
  if (!closedUserIds.has(userId)) await AsyncStorage.multiSet(values);
}
