import { ACTIVE_STATUSES, councilSchema, VERDICT_STATUSES } from '@tercet/domain/council';
import { OUTCOME_RATINGS } from '@tercet/domain/decisionRecord';
import { MAX_NOTE_LENGTH, MAX_OPTION_LENGTH } from '@tercet/domain/limits';
import { deleteField } from 'firebase/firestore';
import { buildCouncil } from '../support/councilFixtures';
import {
  createRulesEnvironment,
  getAccess,
  OWNER_ID,
  type Actor,
  type RulesEnvironment,
} from './rulesEnvironment';

const COUNCIL_PATH = 'councils/council-1';

const RECORD = {
  chosenOption: 'Take the Berlin offer',
  decidedAt: new Date('2027-01-10'),
  reviewAt: new Date('2027-02-10'),
  outcomeRating: 'positive',
  outcomeNote: 'The move went well.',
};

let environment: RulesEnvironment;
beforeAll(async () => void (environment = await createRulesEnvironment()));
beforeEach(() => environment.admin.doc(COUNCIL_PATH).set(buildCouncil({ userId: OWNER_ID })));
afterAll(() => environment.dispose());

function updateCouncil(fields: object, actor: Actor = 'owner'): Promise<string> {
  return getAccess(environment.clients[actor].doc(COUNCIL_PATH).update(fields));
}

function writeRecord(overrides: object = {}): Promise<string> {
  return updateCouncil({ decisionRecord: { ...RECORD, ...overrides } });
}

describe('who and where', () => {
  it.each(VERDICT_STATUSES)('allows the owner on a %s council', async (status) => {
    await environment.admin.doc(COUNCIL_PATH).update({ status });

    expect(await writeRecord()).toBe('allowed');
  });

  it.each([...ACTIVE_STATUSES, 'rejected', 'failed', 'cancelled'])(
    'denies the owner on a %s council',
    async (status) => {
      await environment.admin.doc(COUNCIL_PATH).update({ status });

      expect(await writeRecord()).toBe('denied');
    },
  );

  it.each<Actor>(['other user', 'signed out', 'deleted user'])('denies the %s', async (actor) => {
    expect(await updateCouncil({ decisionRecord: RECORD }, actor)).toBe('denied');
  });

  it('allows a write inside a transaction', async () => {
    const client = environment.clients.owner;
    const request = client.runTransaction(async (transaction) => {
      const { ref } = await transaction.get(client.doc(COUNCIL_PATH));
      transaction.update(ref, { decisionRecord: RECORD });
    });

    expect(await getAccess(request)).toBe('allowed');
  });

  it.each(
    [...Object.keys(councilSchema.shape), 'attemptId', 'revision'].filter(
      (field) => field !== 'decisionRecord',
    ),
  )('denies a record together with %s', async (field) => {
    expect(await updateCouncil({ decisionRecord: RECORD, [field]: 'changed' })).toBe('denied');
  });
});

describe('an existing record', () => {
  beforeEach(() => environment.admin.doc(COUNCIL_PATH).update({ decisionRecord: RECORD }));

  it('can be edited', async () => {
    expect(await writeRecord({ outcomeRating: 'negative' })).toBe('allowed');
  });

  it('can be removed with null', async () => {
    expect(await updateCouncil({ decisionRecord: null })).toBe('allowed');
  });

  it('cannot be removed by deleting the field', async () => {
    expect(await updateCouncil({ decisionRecord: deleteField() })).toBe('denied');
  });

  it('cannot get an extra field through a field path', async () => {
    expect(await updateCouncil({ 'decisionRecord.isPublic': true })).toBe('denied');
  });
});

describe('fields and types', () => {
  it.each(['reviewAt', 'outcomeRating', 'outcomeNote'])('allows null for %s', async (field) => {
    expect(await writeRecord({ [field]: null })).toBe('allowed');
  });

  it.each(OUTCOME_RATINGS)('allows the outcomeRating %s', async (outcomeRating) => {
    expect(await writeRecord({ outcomeRating })).toBe('allowed');
  });

  it.each(Object.keys(RECORD))('denies a record without %s', async (missingField) => {
    const entries = Object.entries(RECORD).filter(([field]) => field !== missingField);

    expect(await updateCouncil({ decisionRecord: Object.fromEntries(entries) })).toBe('denied');
  });

  it.each([
    { isPublic: true },
    { chosenOption: null },
    { chosenOption: '' },
    { chosenOption: ['Stay'] },
    { decidedAt: null },
    { decidedAt: 1_800_000_000_000 },
    { reviewAt: '2027-02-10' },
    { outcomeRating: 'glad' },
    { outcomeNote: 7 },
  ])('denies a record with %j', async (overrides) => {
    expect(await writeRecord(overrides)).toBe('denied');
  });

  it('denies a record that is not a map', async () => {
    expect(await updateCouncil({ decisionRecord: 'Stay' })).toBe('denied');
  });
});

describe.each([
  ['chosenOption', MAX_OPTION_LENGTH],
  ['outcomeNote', MAX_NOTE_LENGTH],
])('the length of %s', (field, maxLength) => {
  const CODE_POINTS = ['a', 'é', '漢', '🙂', '\n'];

  it.each(CODE_POINTS)(`can be ${maxLength} times %j`, async (codePoint) => {
    expect(await writeRecord({ [field]: codePoint.repeat(maxLength) })).toBe('allowed');
  });

  it.each(CODE_POINTS)(`cannot be ${maxLength + 1} times %j`, async (codePoint) => {
    expect(await writeRecord({ [field]: codePoint.repeat(maxLength + 1) })).toBe('denied');
  });
});
