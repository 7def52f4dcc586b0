import { randomUUID } from 'node:crypto';
import { getMonthKey } from '@tercet/domain/quota';
import type { DocumentData } from 'firebase-admin/firestore';

/** The initial `users/{uid}` document. */
export function buildNewUser(userId: string, email: string, nowMs: number): DocumentData {
  return {
    id: userId,
    email,
    createdAt: new Date(nowMs),
    plan: 'free',
    planExpiresAt: null,
    freeUsedThisMonth: 0,
    monthKey: getMonthKey(nowMs),
    aiConsentAt: null,
    billingAccountId: randomUUID(),
  };
}
