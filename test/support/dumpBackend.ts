import { LOOPBACK_HOST, PORTS } from '../../dev/backend/emulatorSettings';
import type { TestContext } from './createTestContext';

export interface StoredDocument {
  path: string;
  fields: unknown;
}

/**
 * Reads every document of the project, including those whose parent does not exist. It uses the
 * REST API because the SDK has no query over all collections.
 */
export async function listAllDocuments({ projectId }: TestContext): Promise<StoredDocument[]> {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const results: { document?: { name: string; fields: unknown } }[] = await response.json();
  return results.flatMap(({ document }) =>
    document ? [{ path: document.name.slice(root.length + 1), fields: document.fields }] : [],
  );
}

/** Every document and every Auth user as one string, to search for a value. */
export async function dumpBackend(context: TestContext): Promise<string> {
  const [documents, { users }] = await Promise.all([
    listAllDocuments(context),
    context.auth.listUsers(),
  ]);
  return JSON.stringify({ documents, users });
}
