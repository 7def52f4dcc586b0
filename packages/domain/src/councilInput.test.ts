import fc from 'fast-check';
import { councilInputSchema, findInputIssues } from './councilInput';

const QUESTION = 'Should I move?';

const inputArbitrary = fc.record({
  question: fc.string({ unit: 'grapheme', maxLength: 30, size: 'max' }),
  options: fc.array(fc.oneof(fc.constantFrom('', ' ', 'Stay', 'stay'), fc.string()), {
    maxLength: 7,
  }),
});

describe('findInputIssues', () => {
  it.each([
    [9, [{ code: 'question_too_short' }]],
    [10, []],
    [1000, []],
    [1001, [{ code: 'question_too_long' }]],
  ])('for a question of %i emoji returns %j', (length, expectedIssues) => {
    expect(findInputIssues({ question: '🙂'.repeat(length), options: [] })).toEqual(expectedIssues);
  });

  it('treats a question of zero-width characters as empty', () => {
    expect(findInputIssues({ question: '\u200B'.repeat(20), options: [] })).toEqual([
      { code: 'question_too_short' },
    ]);
  });

  it.each([
    [['', ' '], []],
    [['a', ' '], [{ code: 'too_few_options' }]],
    [['a', 'b'], []],
    [['a', 'b', 'c', '', 'd', 'e'], []],
    [['a', 'b', 'c', 'd', 'e', 'f'], [{ code: 'too_many_options' }]],
  ])('counts only the non-blank rows of %j', (options, expectedIssues) => {
    expect(findInputIssues({ question: QUESTION, options })).toEqual(expectedIssues);
  });

  it('names the row that is longer than 120 characters', () => {
    const options = ['🙂'.repeat(120), '', 'b'.repeat(121)];

    expect(findInputIssues({ question: QUESTION, options })).toEqual([
      { code: 'option_too_long', optionIndex: 2 },
    ]);
  });

  it.each(['OPEN A CAFÉ', ' open  a café', 'Opena café', 'Open a cafe\u0301', 'Open\u200B a café'])(
    'names the later row when %j repeats "Open a café"',
    (option) => {
      expect(findInputIssues({ question: QUESTION, options: ['Open a café', option] })).toEqual([
        { code: 'duplicate_option', optionIndex: 1 },
      ]);
    },
  );
});

describe('councilInputSchema', () => {
  it('normalizes the text, drops blank options and keeps their order', () => {
    expect(
      councilInputSchema.parse({ question: ` ${QUESTION}\r\n`, options: [' b', '', 'a '] }),
    ).toEqual({ question: QUESTION, options: ['b', 'a'] });
  });

  it.each([null, undefined])('reads options of %s as no options', (options) => {
    expect(councilInputSchema.parse({ question: QUESTION, options }).options).toEqual([]);
  });

  it('reports exactly the issues of findInputIssues', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const issues = councilInputSchema.safeParse(input).error?.issues ?? [];
        expect(issues.map(({ message }) => message)).toEqual(
          findInputIssues(input).map(({ code }) => code),
        );
      }),
    );
  });

  it('accepts its own output unchanged', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { data } = councilInputSchema.safeParse(input);
        fc.pre(data !== undefined);
        expect(councilInputSchema.parse(data)).toEqual(data);
      }),
    );
  });
});
