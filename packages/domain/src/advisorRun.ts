import * as z from 'zod';
import { ADVISORS } from './advisors';

export const advisorStatusSchema = z.enum(['waiting', 'thinking', 'done', 'timeout', 'error']);

/** The `errorCode` of a run with status `timeout` that the user ended. */
export const SKIPPED_ERROR_CODE = 'skipped_by_user';

/** `councils/{councilId}/runs/{advisor}` */
export const advisorRunSchema = z.object({
  id: z.string(),
  councilId: z.string(),
  advisor: z.enum(ADVISORS),
  status: advisorStatusSchema,
  /** Markdown. Partial while the status is `thinking`. */
  reasoning: z.string().nullable(),
  /** The advisor's computed top option. */
  recommendation: z.string().nullable(),
  optionVotes: z.array(z.object({ option: z.string(), score: z.number() })).nullable(),
  latencyMs: z.number().nullable(),
  errorCode: z.string().nullable(),
});

export type AdvisorStatus = z.infer<typeof advisorStatusSchema>;
export type AdvisorRun = z.infer<typeof advisorRunSchema>;

export function isAdvisorPending(status: AdvisorStatus): boolean {
  return status === 'waiting' || status === 'thinking';
}
