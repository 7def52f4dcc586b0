import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import { readFlags } from '../../functions/src/flags/readFlags';
import { createTestContext, type TestContext } from '../support/createTestContext';

let context: TestContext;
beforeEach(() => void (context = createTestContext()));
afterEach(() => context.dispose());

it('returns the defaults when config/flags does not exist', async () => {
  expect(await readFlags(context)).toEqual(DEFAULT_FLAGS);
});

it('returns a value that the operator set', async () => {
  await context.firestore.doc('config/flags').set({ freeMonthlyLimit: 5 });

  expect((await readFlags(context)).freeMonthlyLimit).toBe(5);
});

it('logs a warning that names an invalid flag', async () => {
  await context.firestore.doc('config/flags').set({ ...DEFAULT_FLAGS, advisorTimeoutMs: 'soon' });

  await readFlags(context);

  expect(context.logEntries).toEqual([
    { level: 'warn', event: 'flags_defaulted', fields: { flagNames: 'advisorTimeoutMs' } },
  ]);
});
