import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getUserRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function getSubscriptionRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('subscriptions').doc(userId);
}

export function getCouncilRef(firestore: Firestore, councilId: string): DocumentReference {
  return firestore.collection('councils').doc(councilId);
}

export function getRunRef(councilRef: DocumentReference, advisor: Advisor): DocumentReference {
  return councilRef.collection('runs').doc(advisor);
}

export function getInstinctRef(councilRef: DocumentReference): DocumentReference {
  return councilRef.collection('instinct').doc('current');
}

export function getVerdictRef(councilRef: DocumentReference): DocumentReference {
  return councilRef.collection('verdict').doc('current');
}

/** The council and every document that its subcollections can hold. */
export function listCouncilDocumentRefs(councilRef: DocumentReference): DocumentReference[] {
  return [
    councilRef,
    ...ADVISORS.map((advisor) => getRunRef(councilRef, advisor)),
    getInstinctRef(councilRef),
    getVerdictRef(councilRef),
  ];
}
