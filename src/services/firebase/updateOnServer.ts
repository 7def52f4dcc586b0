import { runTransaction, type DocumentData, type DocumentReference } from 'firebase/firestore';

/**
 * Updates a document, or rejects without a connection. `updateDoc` would stay pending instead, and
 * the write would be lost when the app closes.
 */
export async function updateOnServer(
  reference: DocumentReference,
  fields: DocumentData,
): Promise<void> {
  await runTransaction(
    reference.firestore,
    (transaction) => Promise.resolve(transaction.update(reference, fields)),
    {
      maxAttempts: 2,
    },
  );
}
