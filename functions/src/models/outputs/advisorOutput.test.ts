import { MAX_OPTION_LENGTH } from '@tercet/domain/limits';
import type { AdvisorOutput } from '../advisorClient';
import { parseAdvisorOutput } from './advisorOutput';

const OPTIONS = ['Rent a flat', 'Buy a flat'];
const EXPECTED_VOTES = [
  { option: 'Rent a flat', score: 4 },
  { option: 'Buy a flat', score: 8 },
];
const INVALID_OUTPUT = expect.objectContaining({ code: 'invalid_output' });

function parseScores(
  scores: Record<string, number>,
  options: string[],
  choice = '',
): AdvisorOutput {
  const optionVotes = Object.entries(scores).map(([option, score]) => ({ option, score }));
  return parseAdvisorOutput({ reasoning: 'Buy.', optionVotes, choice }, options);
}

describe('with options', () => {
  it.each<[string, Record<string, number>]>([
    ['changes case and spacing', { 'rent a  flat': 4, 'BUY A FLAT ': 8 }],
    ['reorders the options', { 'Buy a flat': 8, 'Rent a flat': 4 }],
    ['rewords the options', { Renting: 4, Buying: 8 }],
    ['adds an option', { Wait: 9, 'Rent a flat': 4, 'Buy a flat': 8 }],
    ['gives fractional scores', { 'Rent a flat': 4.2, 'Buy a flat': 7.5 }],
  ])('returns the input options with integer scores when the model %s', (_description, scores) => {
    expect(parseScores(scores, OPTIONS).optionVotes).toEqual(EXPECTED_VOTES);
  });

  it.each<[string, Record<string, number>]>([
    ['omits an option', { 'Rent a flat': 4 }],
    ['reorders and rewords the options', { 'Buy a flat': 8, Renting: 4 }],
    ['scores above 10', { 'Rent a flat': 40, 'Buy a flat': 80 }],
    ['scores below 0', { 'Rent a flat': -1, 'Buy a flat': 8 }],
  ])('throws invalid_output when the model %s', (_description, scores) => {
    expect(() => parseScores(scores, OPTIONS)).toThrow(INVALID_OUTPUT);
  });

  it('returns the stated choice as an index into the input options', () => {
    const output = parseScores({ 'Buy a flat': 7, 'Rent a flat': 7 }, OPTIONS, 'Buy a flat');

    expect(output.statedOptionIndex).toBe(1);
  });

  it('states the highest score when the choice matches no option', () => {
    const output = parseScores({ 'Rent a flat': 4, 'Buy a flat': 8 }, OPTIONS, 'The second');

    expect(output.statedOptionIndex).toBe(1);
  });
});

describe('without options', () => {
  it('drops blank and repeated options', () => {
    const scores = { 'Rent a flat': 4, ' ': 5, 'rent a flat': 6, 'Buy a flat': 8 };

    expect(parseScores(scores, []).optionVotes).toEqual(EXPECTED_VOTES);
  });

  it('keeps the four highest scores in their order', () => {
    const { optionVotes } = parseScores({ A: 5, B: 1, C: 6, D: 7, E: 9 }, []);

    expect(optionVotes.map(({ option }) => option)).toEqual(['A', 'C', 'D', 'E']);
  });

  it('truncates an option to the length limit of user options', () => {
    const { optionVotes } = parseScores({ ['a'.repeat(300)]: 5, Wait: 4 }, []);

    expect(optionVotes[0]?.option).toHaveLength(MAX_OPTION_LENGTH);
  });

  it('throws invalid_output for a single distinct option', () => {
    expect(() => parseScores({ Wait: 5, wait: 4 }, [])).toThrow(INVALID_OUTPUT);
  });
});
