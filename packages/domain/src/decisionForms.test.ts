import {
  applyDecision,
  applyReview,
  findDecisionIssue,
  findReviewIssue,
  getDecisionValues,
  type DecisionValues,
} from './decisionForms';
import type { DecisionRecord } from './decisionRecord';

const NOW_MS = new Date(2027, 0, 10, 12).getTime();
const RECORD: DecisionRecord = {
  chosenOption: 'Stay',
  decidedAt: 1000,
  reviewAt: 2000,
  outcomeRating: 'positive',
  outcomeNote: 'No regrets',
};

function buildCustomValues(customText: string): DecisionValues {
  return { selection: 'custom', customText, reviewSchedule: 'month' };
}

describe('getDecisionValues', () => {
  it('selects the recorded option when it is on the shortlist', () => {
    expect(getDecisionValues(RECORD, ['Go', 'Stay']).selection).toEqual({ option: 'Stay' });
  });

  it('treats any other recorded choice as custom text', () => {
    expect(getDecisionValues(RECORD, ['Go'])).toMatchObject({
      selection: 'custom',
      customText: 'Stay',
    });
  });
});

describe('findDecisionIssue', () => {
  it.each([
    ['no selection', getDecisionValues(null, []), 'choice_missing'],
    ['invisible text', buildCustomValues(' \u200b '), 'choice_missing'],
    ['120 emoji', buildCustomValues('🙂'.repeat(120)), null],
    ['121 characters', buildCustomValues('a'.repeat(121)), 'choice_too_long'],
  ])('checks %s', (_name, values, expectedIssue) => {
    expect(findDecisionIssue(values)).toBe(expectedIssue);
  });
});

describe('findReviewIssue', () => {
  it.each([
    ['no rating', null, '', 'rating_missing'],
    ['a note of 500 emoji', 'neutral', '🙂'.repeat(500), null],
    ['a note of 501 characters', 'neutral', 'a'.repeat(501), 'note_too_long'],
  ] as const)('checks %s', (_name, rating, note, expectedIssue) => {
    expect(findReviewIssue({ rating, note })).toBe(expectedIssue);
  });
});

describe('applyDecision', () => {
  it.each([
    ['week', new Date(2027, 0, 17, 12).getTime()],
    ['month', new Date(2027, 1, 10, 12).getTime()],
    ['quarter', new Date(2027, 3, 10, 12).getTime()],
    ['never', null],
  ] as const)('sets reviewAt for the schedule %s', (reviewSchedule, expectedReviewAt) => {
    expect(applyDecision(null, { ...buildCustomValues('Go'), reviewSchedule }, NOW_MS)).toEqual({
      chosenOption: 'Go',
      decidedAt: NOW_MS,
      reviewAt: expectedReviewAt,
      outcomeRating: null,
      outcomeNote: null,
    });
  });

  it('keeps the dates and the outcome when only the choice is edited', () => {
    const values = { ...getDecisionValues(RECORD, []), customText: 'Go' };
    expect(applyDecision(RECORD, values, NOW_MS)).toEqual({ ...RECORD, chosenOption: 'Go' });
  });
});

describe('applyReview', () => {
  it('stores a blank note as null', () => {
    expect(applyReview(RECORD, { rating: 'negative', note: ' \n' })).toEqual({
      ...RECORD,
      outcomeRating: 'negative',
      outcomeNote: null,
    });
  });
});
