import * as z from 'zod';
import { timestampSchema } from './timestamp';

export const OUTCOME_RATINGS = ['positive', 'neutral', 'negative'] as const;

/** The only council field that the client writes. Never shared and never sent to a model. */
export const decisionRecordSchema = z.object({
  chosenOption: z.string(),
  decidedAt: timestampSchema,
  reviewAt: timestampSchema.nullable(),
  outcomeRating: z.enum(OUTCOME_RATINGS).nullable(),
  outcomeNote: z.string().nullable(),
});

export type OutcomeRating = (typeof OUTCOME_RATINGS)[number];
export type DecisionRecord = z.infer<typeof decisionRecordSchema>;

export function isReviewDue(record: DecisionRecord | null, nowMs: number): boolean {
  if (record === null || record.reviewAt === null) return false;
  return record.outcomeRating === null && record.reviewAt <= nowMs;
}
