import { MAX_SIGN_IN_ATTEMPTS, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tercet/domain/limits';
import { MINUTE_MS } from '@tercet/domain/timeUnits';
import { timestampSchema } from '@tercet/domain/timestamp';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { retryOnConflict } from '../retryOnConflict';
import type { ServerContext } from '../serverContext';
import { hashEmail, hashSignInCode } from './signInHashes';

/** `signInCodes/{emailKey}` */
const signInRecordSchema = z.object({
  /** The previous code, if any, then the latest. */
  codes: z.array(z.object({ hash: z.string(), expiresAt: timestampSchema })),
  failedAttemptCount: z.number(),
});

type SignInRecord = z.infer<typeof signInRecordSchema>;

export function getSignInRecordRef(firestore: Firestore, emailKey: string): DocumentReference {
  return firestore.collection('signInCodes').doc(emailKey);
}

/** Returns the record with its unexpired codes, or null when it has none. TTL deletion can take a day. */
export function parseSignInRecord(snapshot: DocumentSnapshot, nowMs: number): SignInRecord | null {
  if (!snapshot.exists) return null;
  const record = signInRecordSchema.parse(snapshot.data());
  const codes = record.codes.filter((code) => code.expiresAt > nowMs);
  return codes.length > 0 ? { ...record, codes } : null;
}

export function isLocked(record: SignInRecord): boolean {
  return record.failedAttemptCount >= MAX_SIGN_IN_ATTEMPTS;
}

/** Keeps the previous code and the attempt counter, unless that code is expired or locked. */
export async function storeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const recordRef = getSignInRecordRef(context.firestore, hashEmail(context, email));
  const nowMs = context.getCurrentTimeMs();
  const expiresAt = nowMs + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  const newCode = { hash: hashSignInCode(context, email, code), expiresAt };

  await retryOnConflict(async () => {
    const snapshot = await recordRef.get();
    const record = parseSignInRecord(snapshot, nowMs);
    const previous = record && !isLocked(record) ? record : { codes: [], failedAttemptCount: 0 };
    const document = {
      codes: [...previous.codes.slice(-1), newCode].map((storedCode) => ({
        hash: storedCode.hash,
        expiresAt: new Date(storedCode.expiresAt),
      })),
      failedAttemptCount: previous.failedAttemptCount,
      expiresAt: new Date(expiresAt),
    };
    if (snapshot.exists) await recordRef.update(document, { lastUpdateTime: snapshot.updateTime });
    else await recordRef.create(document);
  });
}
