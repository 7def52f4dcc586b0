import { randomBytes } from 'node:crypto';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[\w-]{22}$/;

// Firestore rejects a document id of this form.
const RESERVED_ID_PATTERN = /^__.*__$/;

export function isShareToken(text: string): boolean {
  return TOKEN_PATTERN.test(text) && !RESERVED_ID_PATTERN.test(text);
}

/** 128 random bits as 22 base64url characters. A token ends in A, Q, g or w, so it is never a reserved id. */
export function generateShareToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function getShareLinkRef(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection('shareLinks').doc(token);
}

/** The active links of one council, or of all the user's councils when `councilId` is null. */
export function queryActiveShareLinks(
  firestore: Firestore,
  userId: string,
  councilId: string | null,
): Query {
  const activeLinks = firestore
    .collection('shareLinks')
    .where('userId', '==', userId)
    .where('revoked', '==', false);
  return councilId === null ? activeLinks : activeLinks.where('councilId', '==', councilId);
}
