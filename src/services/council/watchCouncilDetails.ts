import { advisorRunSchema, type AdvisorRun } from '@tercet/domain/advisorRun';
import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import { councilSchema, type Council, type CouncilDetails } from '@tercet/domain/council';
import { instinctSchema, type Instinct } from '@tercet/domain/instinct';
import { verdictSchema, type Verdict } from '@tercet/domain/verdict';
import { doc, onSnapshot, type FirestoreError, type Unsubscribe } from 'firebase/firestore';
import type * as z from 'zod';
import type { FirebaseClient } from '../firebase/firebaseClient';

interface CouncilDocuments extends Record<Advisor, AdvisorRun> {
  council: Council;
  instinct: Instinct;
  verdict: Verdict;
}

export interface CouncilObserver {
  onDetails: (details: CouncilDetails) => void;
  onDeleted: () => void;
  onError: (error: unknown) => void;
}

/**
 * Reports a council once the server has answered for all its documents, and then on every change.
 * Unchanged documents keep their object identity. Snapshots with `fromCache: true` are ignored.
 */
export function watchCouncilDetails(
  { auth, firestore }: FirebaseClient,
  councilId: string,
  observer: CouncilObserver,
): Unsubscribe {
  // A key is absent until the server answers, and null when the document does not exist.
  const documents: { [Name in keyof CouncilDocuments]?: CouncilDocuments[Name] | null } = {};

  function reportDetails(): void {
    if (Object.keys(documents).length < unsubscribes.length) return;
    const { council, instinct = null, verdict = null } = documents;
    const runs = ADVISORS.flatMap((advisor) => documents[advisor] ?? []);
    if (council) observer.onDetails({ council, runs, instinct, verdict });
    else observer.onDeleted();
  }

  function reportError(error: FirestoreError): void {
    // The rules read the owner from the council, so a signed-in user is denied when it is missing.
    if (error.code === 'permission-denied' && auth.currentUser) observer.onDeleted();
    else observer.onError(error);
  }

  function watchDocument<Name extends keyof CouncilDocuments>(
    name: Name,
    path: string,
    schema: z.ZodType<CouncilDocuments[Name]>,
  ): Unsubscribe {
    return onSnapshot(
      doc(firestore, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const result = schema.nullable().safeParse(snapshot.data() ?? null);
        if (!result.success) return observer.onError(result.error);
        documents[name] = result.data;
        reportDetails();
      },
      reportError,
    );
  }

  const councilPath = `councils/${councilId}`;
  const unsubscribes = [
    watchDocument('council', councilPath, councilSchema),
    watchDocument('instinct', `${councilPath}/instinct/current`, instinctSchema),
    watchDocument('verdict', `${councilPath}/verdict/current`, verdictSchema),
    ...ADVISORS.map((advisor) =>
      watchDocument(advisor, `${councilPath}/runs/${advisor}`, advisorRunSchema),
    ),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
