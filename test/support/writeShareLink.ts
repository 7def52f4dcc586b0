import type { Council } from '@tercet/domain/council';
import type { Firestore } from 'firebase-admin/firestore';
import { generateShareToken, getShareLinkRef } from '../../functions/src/sharing/shareLinks';

/** Stores an active link to the council, and returns its token. */
export async function writeShareLink(firestore: Firestore, council: Council): Promise<string> {
  const token = generateShareToken();
  await getShareLinkRef(firestore, token).set({
    token,
    councilId: council.id,
    userId: council.userId,
    createdAt: new Date(),
    revoked: false,
    viewCount: 0,
  });
  return token;
}
