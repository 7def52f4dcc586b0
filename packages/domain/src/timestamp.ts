import * as z from 'zod';

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/**
 * Parses a Firestore timestamp (client or Admin SDK) or epoch milliseconds into epoch milliseconds,
 * so one schema reads both a Firestore document and its JSON copy.
 */
export const timestampSchema = z.union([
  z.number(),
  z.custom<FirestoreTimestamp>(isFirestoreTimestamp).transform((value) => value.toMillis()),
]);
