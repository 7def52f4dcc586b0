import { councilDetailsSchema, type Council, type CouncilDetails } from '@tercet/domain/council';
import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';

/** Reads five documents: three runs, Instinct and the verdict. */
export async function fetchCouncilDetails(
  { firestore }: FirebaseClient,
  council: Council,
): Promise<CouncilDetails> {
  const councilRef = doc(firestore, 'councils', council.id);
  const [runs, instinct, verdict] = await Promise.all([
    getDocsFromServer(collection(councilRef, 'runs')),
    getDocFromServer(doc(councilRef, 'instinct/current')),
    getDocFromServer(doc(councilRef, 'verdict/current')),
  ]);
  return councilDetailsSchema.parse({
    council,
    runs: runs.docs.map((run) => run.data()),
    instinct: instinct.data() ?? null,
    verdict: verdict.data() ?? null,
  });
}
