import { parseSynthesisOutput } from './synthesisOutput';

const EXPLANATION = {
  rationale: 'Renting keeps your savings free.',
  agreed: ['Keep six months of savings.'],
  disagreements: [{ point: 'Prices may rise.', labels: ['A'] }],
  reversalCondition: 'You stay for ten years.',
  primaryRisk: 'Rents rise.',
  firstAction: 'Compare five listings.',
  missingFacts: ['Your income'],
};
const MERGE = {
  shortlist: ['Rent', 'Buy'],
  mappings: [{ label: 'A', shortlistIndexes: [1, null, 0] }],
  recommendedIndex: 0,
};

it('returns no mergedOptions for a response without a shortlist', () => {
  expect(parseSynthesisOutput(EXPLANATION)).toEqual({ ...EXPLANATION, mergedOptions: null });
});

it('returns the merge as mergedOptions', () => {
  expect(parseSynthesisOutput({ ...MERGE, ...EXPLANATION }).mergedOptions).toEqual(MERGE);
});

it('keeps the first three non-blank missing facts', () => {
  const output = parseSynthesisOutput({ ...EXPLANATION, missingFacts: ['', 'A', 'B', 'C', 'D'] });

  expect(output.missingFacts).toEqual(['A', 'B', 'C']);
});

it('drops blank points', () => {
  const disagreements = [{ point: ' ', labels: ['A'] }];

  const output = parseSynthesisOutput({ ...EXPLANATION, agreed: [' '], disagreements });

  expect(output).toMatchObject({ agreed: [], disagreements: [] });
});

it.each(['rationale', 'reversalCondition', 'primaryRisk', 'firstAction'])(
  'throws empty_output for a blank %s',
  (fieldName) => {
    expect(() => parseSynthesisOutput({ ...EXPLANATION, [fieldName]: ' ' })).toThrow(
      expect.objectContaining({ code: 'empty_output' }),
    );
  },
);

it.each([
  { shortlist: ['Rent'], mappings: [] },
  { shortlist: ['A', 'B', 'C', 'D', 'E', 'F'] },
  { shortlist: ['Rent', ' rent'] },
  { recommendedIndex: 2 },
  { recommendedIndex: 0.5 },
  { mappings: [{ label: 'A', shortlistIndexes: [-1] }] },
])('throws invalid_output for the merge %j', (overrides) => {
  expect(() => parseSynthesisOutput({ ...EXPLANATION, ...MERGE, ...overrides })).toThrow(
    expect.objectContaining({ code: 'invalid_output' }),
  );
});
