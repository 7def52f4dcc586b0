import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getUserRef } from '../documentRefs';
import { getPurchaseRef, isTombstone, parsePurchase, type Purchase } from './purchase';

export interface ResolvedPurchase {
  /** The given store read, or the recorded one when that started later. */
  purchase: Purchase;
  purchaseRef: DocumentReference;
  /** The document of the purchase that this one replaces. */
  replacedRef: DocumentReference | null;
  /** The existing account that the purchase belongs to. Null when any account may claim it. */
  ownerId: string | null;
  /** The existing accounts that `purchaseRef` and `replacedRef` are recorded for, in that order. */
  recordedOwnerIds: string[];
}

async function findBoundUserId(
  firestore: Firestore,
  transaction: Transaction,
  billingAccountId: string | null,
): Promise<string | undefined> {
  if (billingAccountId === null) return undefined;
  // The query runs outside the transaction, which then locks one user instead of a range of them.
  const query = firestore.collection('users').where('billingAccountId', '==', billingAccountId);
  const [match] = (await query.limit(1).get()).docs;
  return match && (await transaction.get(match.ref)).exists ? match.id : undefined;
}

/** Compares a store read with the records. Returns null when a later purchase has replaced it. */
export async function resolvePurchase(
  firestore: Firestore,
  transaction: Transaction,
  storeRead: Purchase,
): Promise<ResolvedPurchase | null> {
  const purchaseRef = getPurchaseRef(firestore, storeRead.platform, storeRead.externalCustomerId);
  const snapshot = await transaction.get(purchaseRef);
  if (isTombstone(snapshot)) return null;

  const recorded = snapshot.exists ? parsePurchase(snapshot) : null;
  const purchase = recorded && recorded.readAt > storeRead.readAt ? recorded : storeRead;
  const replacedRef = purchase.replacedCustomerId
    ? getPurchaseRef(firestore, purchase.platform, purchase.replacedCustomerId)
    : null;

  const recordedOwnerIds: string[] = [];
  for (const record of [snapshot, replacedRef && (await transaction.get(replacedRef))]) {
    if (!record?.exists) continue;
    const owner = await transaction.get(getUserRef(firestore, record.get('userId')));
    if (owner.exists) recordedOwnerIds.push(owner.id);
  }

  // The store's binding outranks the record: Apple keeps the `originalTransactionId` when the same
  // Apple Account subscribes again, and pays, from another account of this app.
  const boundUserId = await findBoundUserId(firestore, transaction, purchase.billingAccountId);
  const ownerId = boundUserId ?? recordedOwnerIds[0] ?? null;
  return { purchase, purchaseRef, replacedRef, ownerId, recordedOwnerIds };
}
