import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

/** Every stored value is `{ version, value }`. A new version needs a migration in `readStoredValue`. */
const STORAGE_VERSION = 1;
const USER_KEY_PREFIX = 'tercet/user/';

export function getDeviceKey(name: string): string {
  return `tercet/device/${name}`;
}

/** Values under a user's keys are removed when that user signs out. */
export function getUserKey(userId: string, name: string): string {
  return `${USER_KEY_PREFIX}${userId}/${name}`;
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** Returns null for a missing value, and for a damaged one, which it also removes. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), value: z.unknown() });
  const json = await AsyncStorage.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    await AsyncStorage.removeItem(key);
    return null;
  }
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, serializeStoredValue(value));
}

/** Removes the stored values of every user except `currentUserId`. */
export async function removeOtherUsersValues(currentUserId: string | null): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(USER_KEY_PREFIX));
  const staleKeys = keys.filter(
    (key) => currentUserId === null || !key.startsWith(getUserKey(currentUserId, '')),
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}
