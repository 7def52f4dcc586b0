import { deleteField, serverTimestamp } from 'firebase/firestore';
import {
  createRulesEnvironment,
  getAccess,
  OWNER_ID,
  type RulesEnvironment,
} from './rulesEnvironment';

const FUTURE_DATE = new Date('2099-01-01');

const PROTECTED_FIELDS = Object.entries({
  id: 'other-uid',
  email: 'kim@example.com',
  createdAt: FUTURE_DATE,
  plan: 'pro',
  planExpiresAt: FUTURE_DATE,
  billingAccountId: 'other-account',
  freeUsedThisMonth: -1,
  monthKey: '2000-01',
  dayKey: '2000-01-01',
  proUsedToday: 0,
  unchargedToday: 0,
  overQuotaScreenedToday: 0,
  reservations: [],
  role: 'operator',
});

let environment: RulesEnvironment;
beforeAll(async () => void (environment = await createRulesEnvironment()));
afterAll(() => environment.dispose());

function updateOwnUser(fields: object): Promise<string> {
  return getAccess(environment.clients.owner.doc(`users/${OWNER_ID}`).update(fields));
}

describe('aiConsentAt', () => {
  it.each([
    ['the server time', serverTimestamp()],
    ['null', null],
  ])('can be set to %s', async (_, aiConsentAt) => {
    expect(await updateOwnUser({ aiConsentAt })).toBe('allowed');
  });

  it.each([
    ['a time that the client chose', new Date('2020-01-01')],
    ['a string', 'yes'],
    ['a boolean', true],
  ])('cannot be set to %s', async (_, aiConsentAt) => {
    expect(await updateOwnUser({ aiConsentAt })).toBe('denied');
  });

  it('can be set to the server time inside a transaction', async () => {
    const client = environment.clients.owner;
    const request = client.runTransaction(async (transaction) => {
      transaction.update(client.doc(`users/${OWNER_ID}`), { aiConsentAt: serverTimestamp() });
    });

    expect(await getAccess(request)).toBe('allowed');
  });

  it('cannot be deleted', async () => {
    expect(await updateOwnUser({ aiConsentAt: deleteField() })).toBe('denied');
  });
});

describe.each(PROTECTED_FIELDS)('%s', (field, value) => {
  it('cannot be written', async () => {
    expect(await updateOwnUser({ [field]: value })).toBe('denied');
  });

  it('cannot be written together with aiConsentAt', async () => {
    expect(await updateOwnUser({ [field]: value, aiConsentAt: serverTimestamp() })).toBe('denied');
  });

  it('cannot be deleted', async () => {
    await environment.admin.doc(`users/${OWNER_ID}`).update({ [field]: 'stored value' });

    expect(await updateOwnUser({ [field]: deleteField() })).toBe('denied');
  });
});

it('denies replacing the document with only aiConsentAt', async () => {
  const request = environment.clients.owner.doc(`users/${OWNER_ID}`).set({ aiConsentAt: null });

  expect(await getAccess(request)).toBe('denied');
});

it.each(Object.entries({ status: 'active', currentPeriodEnd: FUTURE_DATE }))(
  "denies writing a subscription's %s",
  async (field, value) => {
    const path = `subscriptions/${OWNER_ID}`;
    await environment.admin.doc(path).set({ userId: OWNER_ID, status: 'canceled' });

    const request = environment.clients.owner.doc(path).update({ [field]: value });

    expect(await getAccess(request)).toBe('denied');
  },
);
