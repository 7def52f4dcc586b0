import { createHash } from 'node:crypto';
import { subscriptionSchema, type StorePlatform } from '@tercet/domain/subscription';
import { timestampSchema } from '@tercet/domain/timestamp';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import type { StoreSubscription } from './receiptVerifier';
import { getNextRefreshTime } from './refreshSchedule';

/**
 * One store subscription as last read. A user can own several, for example one in each store;
 * `subscriptions/{uid}` and the plan are derived from them. Clients cannot read `purchases`.
 */
export interface Purchase extends StoreSubscription {
  platform: StorePlatform;
  receipt: string;
  /** When the store request started, in epoch milliseconds. It orders concurrent reads. */
  readAt: number;
}

const purchaseSchema = subscriptionSchema
  .pick({ platform: true, externalCustomerId: true, status: true, currentPeriodEnd: true })
  .extend({
    hasAccess: z.boolean(),
    isTrial: z.boolean(),
    billingAccountId: z.string().nullable(),
    replacedCustomerId: z.string().nullable(),
    needsAcknowledgement: z.boolean(),
    receipt: z.string(),
    readAt: timestampSchema,
  }) satisfies z.ZodType<Purchase>;

export function getPurchaseCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('purchases');
}

/** The id is a hash because a purchase token is opaque and may not be a valid document id. */
export function getPurchaseRef(
  firestore: Firestore,
  platform: StorePlatform,
  externalCustomerId: string,
): DocumentReference {
  const purchaseId = createHash('sha256').update(`${platform}:${externalCustomerId}`).digest('hex');
  return getPurchaseCollection(firestore).doc(purchaseId);
}

export function queryUserPurchases(firestore: Firestore, userId: string): Query {
  return getPurchaseCollection(firestore).where('userId', '==', userId);
}

export function buildPurchaseDocument(userId: string, purchase: Purchase): DocumentData {
  return {
    ...purchase,
    userId,
    currentPeriodEnd: new Date(purchase.currentPeriodEnd),
    readAt: new Date(purchase.readAt),
    nextRefreshAt: getNextRefreshTime(purchase),
  };
}

/** Takes the place of a replaced purchase, so that its token can never be recorded again. */
export function buildTombstoneDocument(userId: string): DocumentData {
  return { userId, isReplaced: true };
}

export function isTombstone(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('isReplaced') === true;
}

export function parsePurchase(snapshot: DocumentSnapshot): Purchase {
  return purchaseSchema.parse(snapshot.data());
}

/** The purchases in a query result, without tombstones. */
export function parsePurchases({ docs }: Pick<QuerySnapshot, 'docs'>): Purchase[] {
  return docs.filter((snapshot) => !isTombstone(snapshot)).map(parsePurchase);
}
