import * as z from 'zod';
import { advisorRunSchema, advisorStatusSchema } from './advisorRun';
import { ADVISORS } from './advisors';
import { decisionRecordSchema } from './decisionRecord';
import { instinctSchema } from './instinct';
import { timestampSchema } from './timestamp';
import { tallySchema, verdictSchema, verdictSummarySchema } from './verdict';

export const ACTIVE_STATUSES = ['screening', 'running', 'synthesizing'] as const;
export const VERDICT_STATUSES = ['complete', 'partial'] as const;

const councilStatusSchema = z.enum([
  ...ACTIVE_STATUSES,
  ...VERDICT_STATUSES,
  'rejected',
  'failed',
  'cancelled',
]);

/** `councils/{councilId}`, without the fields that only the server reads. */
export const councilSchema = z.object({
  id: z.string(),
  userId: z.string(),
  question: z.string(),
  options: z.array(z.string()),
  status: councilStatusSchema,
  rejectionCategory: z.enum(['junk', 'safety_risk']).nullable(),
  /** The screening model's explanation. Set only for `junk`. */
  rejectReason: z.string().nullable(),
  failureReason: z
    .enum([
      'screening_unavailable',
      'too_few_advisors',
      'synthesis_unavailable',
      'deadline_exceeded',
    ])
    .nullable(),
  advisorStatuses: z.record(z.enum(ADVISORS), advisorStatusSchema),
  /** Set while the status is `synthesizing`, for a question with options. */
  tally: tallySchema.nullable(),
  /** Set when the status is `complete` or `partial`. */
  summary: verdictSummarySchema.nullable(),
  decisionRecord: decisionRecordSchema.nullable().default(null),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

/** A council with the documents of its subcollections. */
export const councilDetailsSchema = z.object({
  council: councilSchema,
  runs: z.array(advisorRunSchema),
  instinct: instinctSchema.nullable(),
  verdict: verdictSchema.nullable(),
});

export type CouncilStatus = z.infer<typeof councilStatusSchema>;
export type Council = z.infer<typeof councilSchema>;
export type CouncilDetails = z.infer<typeof councilDetailsSchema>;

export function isActiveStatus(status: CouncilStatus): boolean {
  return ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

export function isVerdictStatus(status: CouncilStatus): boolean {
  return VERDICT_STATUSES.some((verdictStatus) => verdictStatus === status);
}
