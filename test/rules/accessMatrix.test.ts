import { posix } from 'node:path';
import {
  ACTORS,
  createRulesEnvironment,
  DELETED_USER_ID,
  getAccess,
  OWNER_ID,
  type Actor,
  type ClientFirestore,
  type RulesEnvironment,
} from './rulesEnvironment';

const OPERATIONS = ['read', 'list', 'create', 'update', 'delete'] as const;
type Operation = (typeof OPERATIONS)[number];

/** Every collection, with `{uid}` for the document's user. Whatever is not listed must be denied. */
const ALLOWED_OPERATIONS: Record<string, Partial<Record<Actor, Operation[]>>> = {
  'users/{uid}': { owner: ['read', 'update'] },
  'councils/of-{uid}': { owner: ['read', 'list', 'update'] },
  'councils/of-{uid}/runs/gpt': { owner: ['read', 'list'] },
  'councils/of-{uid}/instinct/current': { owner: ['read', 'list'] },
  'councils/of-{uid}/verdict/current': { owner: ['read', 'list'] },
  'shareLinks/of-{uid}': { owner: ['read', 'list'] },
  'subscriptions/{uid}': { owner: ['read'] },
  'config/flags': { owner: ['read'], 'other user': ['read'] },
  'config/{uid}': {},
  'accountDeletions/{uid}': {},
  'purchases/{uid}': {},
  'rateLimits/{uid}': {},
  'reports/{uid}': {},
  'signInCodes/{uid}': {},
  'unknownCollection/{uid}': {},
  'users/{uid}/unknownCollection/{uid}': {},
  'councils/of-{uid}/unknownCollection/{uid}': {},
};

let environment: RulesEnvironment;
beforeAll(async () => void (environment = await createRulesEnvironment()));
afterAll(() => environment.dispose());

/** The deleted user accesses what remains of their own data, and everyone else the owner's. */
function getDataUserId(actor: Actor): string {
  return actor === 'deleted user' ? DELETED_USER_ID : OWNER_ID;
}

async function writeDocuments(userId: string): Promise<void> {
  const batch = environment.admin.batch();
  for (const pathTemplate of Object.keys(ALLOWED_OPERATIONS)) {
    const path = pathTemplate.replaceAll('{uid}', userId);
    if (path === `users/${DELETED_USER_ID}`) continue;
    batch.set(environment.admin.doc(path), { userId, status: 'complete' });
  }
  await batch.commit();
}

/** Each request has the best chance of being allowed: the user's own filter, id and writable field. */
function sendRequest(
  client: ClientFirestore,
  operation: Operation,
  path: string,
  userId: string,
): Promise<unknown> {
  const collection = client.collection(posix.dirname(path));
  const writableField = path.startsWith('users/') ? 'aiConsentAt' : 'decisionRecord';
  switch (operation) {
    case 'read':
      return client.doc(path).get({ source: 'server' });
    case 'list':
      return collection.where('userId', '==', userId).get({ source: 'server' });
    case 'create':
      return client.doc(path).set({ userId, status: 'complete', [writableField]: null });
    case 'update':
      return client.doc(path).update({ [writableField]: null });
    case 'delete':
      return client.doc(path).delete();
  }
}

describe.each(Object.entries(ALLOWED_OPERATIONS))('%s', (pathTemplate, allowedOperations) => {
  describe.each(ACTORS)('%s', (actor) => {
    const userId = getDataUserId(actor);
    const path = pathTemplate.replaceAll('{uid}', userId);
    const cases = OPERATIONS.map((operation) => ({
      operation,
      expectedAccess: allowedOperations[actor]?.includes(operation) ? 'allowed' : 'denied',
    }));

    it.each(cases)('$operation is $expectedAccess', async ({ operation, expectedAccess }) => {
      await writeDocuments(userId);
      if (operation === 'create') await environment.admin.doc(path).delete();

      const request = sendRequest(environment.clients[actor], operation, path, userId);

      expect(await getAccess(request)).toBe(expectedAccess);
    });
  });
});
