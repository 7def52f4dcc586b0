import { collection, getCountFromServer, query, where } from 'firebase/firestore';
import { buildCouncil } from '../support/councilFixtures';
import { writeCouncils } from '../support/writeCouncils';
import {
  createRulesEnvironment,
  getAccess,
  OWNER_ID,
  type ClientFirestore,
  type RulesEnvironment,
} from './rulesEnvironment';

type Read = (client: ClientFirestore) => Promise<unknown>;

const council = buildCouncil({ userId: OWNER_ID, status: 'running' });
let environment: RulesEnvironment;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await writeCouncils(environment.admin, [{ council, runs: [], instinct: null, verdict: null }]);
});
afterAll(() => environment.dispose());

function queryOwn(client: ClientFirestore, collectionId: string) {
  return client.collection(collectionId).where('userId', '==', OWNER_ID);
}

describe.each<[string, Read]>([
  [
    'a page of councils',
    (client) => queryOwn(client, 'councils').orderBy('createdAt', 'desc').limit(20).get(),
  ],
  [
    'the number of councils',
    (client) =>
      getCountFromServer(query(collection(client, 'councils'), where('userId', '==', OWNER_ID))),
  ],
  [
    'the councils due for review',
    (client) =>
      queryOwn(client, 'councils')
        .where('decisionRecord.outcomeRating', '==', null)
        .where('decisionRecord.reviewAt', '<=', new Date())
        .get(),
  ],
  [
    "a council's active links",
    (client) =>
      queryOwn(client, 'shareLinks')
        .where('revoked', '==', false)
        .where('councilId', '==', council.id)
        .get(),
  ],
  [
    'runs that do not exist yet',
    (client) => client.collection(`councils/${council.id}/runs`).get(),
  ],
  [
    'an Instinct that does not exist yet',
    (client) => client.doc(`councils/${council.id}/instinct/current`).get(),
  ],
  [
    'a verdict that does not exist yet',
    (client) => client.doc(`councils/${council.id}/verdict/current`).get(),
  ],
  ['a subscription that does not exist', (client) => client.doc(`subscriptions/${OWNER_ID}`).get()],
])('reading %s', (_, read) => {
  it('is allowed for the owner', async () => {
    expect(await getAccess(read(environment.clients.owner))).toBe('allowed');
  });

  it('is denied for another user', async () => {
    expect(await getAccess(read(environment.clients['other user']))).toBe('denied');
  });
});

it.each<[string, Read]>([
  ['all councils', (client) => client.collection('councils').get()],
  ['all share links', (client) => client.collection('shareLinks').get()],
  ['all users', (client) => client.collection('users').get()],
  ['the runs collection group', (client) => client.collectionGroup('runs').get()],
  ['a council that does not exist', (client) => client.doc('councils/missing').get()],
  ['the verdict of a missing council', (client) => client.doc('councils/x/verdict/current').get()],
])('denies reading %s', async (_, read) => {
  expect(await getAccess(read(environment.clients.owner))).toBe('denied');
});
