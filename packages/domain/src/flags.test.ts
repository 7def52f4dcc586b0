import fc from 'fast-check';
import { DEFAULT_FLAGS, parseFlags } from './flags';

it('defaults the advisor timeout to 45 s', () => {
  expect(parseFlags().flags.advisorTimeoutMs).toBe(45_000);
});

it('defaults the screening timeout to 5 s and the synthesis timeout to 30 s', () => {
  expect(parseFlags().flags).toMatchObject({
    screeningTimeoutMs: 5000,
    synthesisTimeoutMs: 30_000,
  });
});

it('accepts every default as a valid value', () => {
  expect(parseFlags(DEFAULT_FLAGS).defaultedNames).toEqual([]);
});

it('names every flag of a missing document as defaulted', () => {
  expect(parseFlags().defaultedNames).toEqual(Object.keys(DEFAULT_FLAGS));
});

it('keeps a limit of zero', () => {
  expect(parseFlags({ freeMonthlyLimit: 0 }).flags.freeMonthlyLimit).toBe(0);
});

it.each([
  ['freeMonthlyLimit', -1],
  ['freeMonthlyLimit', 2.5],
  ['freeMonthlyLimit', '5'],
  ['advisorTimeoutMs', 0],
  ['advisorTimeoutMs', 120_001],
  ['gptModelId', ' '],
])('replaces %s of %j with its default and names it', (name, value) => {
  expect(parseFlags({ ...DEFAULT_FLAGS, [name]: value })).toEqual({
    flags: DEFAULT_FLAGS,
    defaultedNames: [name],
  });
});

it('returns valid flags for any document', () => {
  const documentArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(DEFAULT_FLAGS), 'unknownFlag'),
    fc.anything(),
  );
  fc.assert(
    fc.property(documentArbitrary, (document) => {
      const { flags } = parseFlags(document);
      expect(parseFlags(flags)).toEqual({ flags, defaultedNames: [] });
    }),
  );
});
