import { advisorRunSchema } from '@tercet/domain/advisorRun';
import { ADVISORS } from '@tercet/domain/advisors';
import { councilSchema, type CouncilDetails } from '@tercet/domain/council';
import { instinctSchema } from '@tercet/domain/instinct';
import { verdictSchema } from '@tercet/domain/verdict';
import {
  collection,
  doc,
  onSnapshot,
  type FirestoreError,
  type Unsubscribe,
} from 'firebase/firestore';
import type * as z from 'zod';
import type { FirebaseClient } from '../firebase/firebaseClient';

export interface CouncilObserver {
  onDetails: (details: CouncilDetails) => void;
  onDeleted: () => void;
  onError: (error: unknown) => void;
}

// Without this, no snapshot arrives when the server confirms what the cache already had.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Reports a council once the server has answered for all its parts, and then on every change.
 * Unchanged documents keep their object identity. Snapshots with `fromCache: true` report nothing.
 */
export function watchCouncilDetails(
  { auth, firestore }: FirebaseClient,
  councilId: string,
  observer: CouncilObserver,
): Unsubscribe {
  const councilRef = doc(firestore, 'councils', councilId);
  let details: Partial<CouncilDetails> = {};

  function reportChange(change: Partial<CouncilDetails>): void {
    details = { ...details, ...change };
    const { council, runs, instinct, verdict } = details;
    if (council && runs && instinct !== undefined && verdict !== undefined) {
      observer.onDetails({ council, runs, instinct, verdict });
    }
  }

  function reportError(error: FirestoreError): void {
    // The rules read the owner from the council, so a signed-in user is denied when it is missing.
    if (error.code === 'permission-denied' && auth.currentUser) observer.onDeleted();
    else observer.onError(error);
  }

  // Also used for a subcollection of one document: on the emulator, a document listener can miss a
  // creation that coincides with its start.
  function watchSubcollection<Value>(
    name: string,
    schema: z.ZodType<Value>,
    toChange: (valuesById: Map<string, Value>) => Partial<CouncilDetails>,
  ): Unsubscribe {
    const valuesById = new Map<string, Value>();
    return onSnapshot(
      collection(councilRef, name),
      LISTEN_OPTIONS,
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          const result = schema.safeParse(change.doc.data());
          if (!result.success) return observer.onError(result.error);
          if (change.type === 'removed') valuesById.delete(change.doc.id);
          else valuesById.set(change.doc.id, result.data);
        }
        if (!snapshot.metadata.fromCache) reportChange(toChange(valuesById));
      },
      reportError,
    );
  }

  const unsubscribes = [
    onSnapshot(
      councilRef,
      LISTEN_OPTIONS,
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        if (!snapshot.exists()) return observer.onDeleted();
        const result = councilSchema.safeParse(snapshot.data());
        if (result.success) reportChange({ council: result.data });
        else observer.onError(result.error);
      },
      reportError,
    ),
    watchSubcollection('runs', advisorRunSchema, (runs) => ({
      runs: ADVISORS.flatMap((advisor) => runs.get(advisor) ?? []),
    })),
    watchSubcollection('instinct', instinctSchema, (instincts) => ({
      instinct: instincts.get('current') ?? null,
    })),
    watchSubcollection('verdict', verdictSchema, (verdicts) => ({
      verdict: verdicts.get('current') ?? null,
    })),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
