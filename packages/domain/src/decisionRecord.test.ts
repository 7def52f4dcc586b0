import { decisionRecordSchema, isReviewDue, type DecisionRecord } from './decisionRecord';

const REVIEW_AT_MS = Date.UTC(2027, 1, 10);

const RECORD: DecisionRecord = {
  chosenOption: 'Take the Berlin offer',
  decidedAt: Date.UTC(2027, 0, 10),
  reviewAt: REVIEW_AT_MS,
  outcomeRating: null,
  outcomeNote: null,
};

describe('decisionRecordSchema', () => {
  it('converts a Firestore timestamp to epoch milliseconds', () => {
    const document = { ...RECORD, reviewAt: { toMillis: () => REVIEW_AT_MS } };

    expect(decisionRecordSchema.parse(document)).toEqual(RECORD);
  });

  it('rejects an unknown outcomeRating', () => {
    expect(decisionRecordSchema.safeParse({ ...RECORD, outcomeRating: 'glad' }).success).toBe(
      false,
    );
  });
});

describe('isReviewDue', () => {
  it('is false before reviewAt', () => {
    expect(isReviewDue(RECORD, REVIEW_AT_MS - 1)).toBe(false);
  });

  it('is true at reviewAt', () => {
    expect(isReviewDue(RECORD, REVIEW_AT_MS)).toBe(true);
  });

  it('is false once the outcome is rated', () => {
    expect(isReviewDue({ ...RECORD, outcomeRating: 'neutral' }, REVIEW_AT_MS)).toBe(false);
  });

  it('is false without reviewAt', () => {
    expect(isReviewDue({ ...RECORD, reviewAt: null }, REVIEW_AT_MS)).toBe(false);
  });

  it('is false without a record', () => {
    expect(isReviewDue(null, REVIEW_AT_MS)).toBe(false);
  });
});
