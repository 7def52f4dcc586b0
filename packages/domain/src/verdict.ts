import * as z from 'zod';
import { ADVISORS } from './advisors';

const advisorSchema = z.enum(ADVISORS);

const shortlistEntrySchema = z.object({
  option: z.string(),
  /** 0-100: the mean of the advisors' scores times 10. */
  score: z.number(),
  /** One vote per finished advisor. `score` is 0-10, or null when the advisor did not score this option. */
  votes: z.array(
    z.object({ advisor: advisorSchema, choice: z.boolean(), score: z.number().nullable() }),
  ),
});

/** What a list row shows. Stored on the council document. */
export const verdictSummarySchema = z.object({
  recommendation: z.string(),
  consensusScore: z.number(),
  voteSplit: z.string(),
  advisorsUsed: z.number(),
  /** The options that only input order separates, or empty when one option won. */
  tiedOptions: z.array(z.string()),
});

/** The part of a verdict that code computes from the votes. */
export const tallySchema = verdictSummarySchema.extend({
  /** The recommended option first, then the others by score. */
  shortlist: z.array(shortlistEntrySchema),
  absentAdvisors: z.array(
    z.object({ advisor: advisorSchema, reason: z.enum(['timeout', 'skipped', 'error']) }),
  ),
});

/** `councils/{councilId}/verdict/current` without its `councilId`. Parsing is the allowlist for sharing. */
export const verdictSchema = tallySchema.extend({
  rationale: z.string(),
  agreed: z.array(z.string()),
  disagreements: z.array(z.object({ point: z.string(), advisors: z.array(advisorSchema) })),
  reversalCondition: z.string(),
  primaryRisk: z.string(),
  firstAction: z.string(),
  missingFacts: z.array(z.string()),
});

export const sharedVerdictSchema = z.object({
  question: z.string(),
  options: z.array(z.string()),
  verdict: verdictSchema,
});

export type ShortlistEntry = z.infer<typeof shortlistEntrySchema>;
export type VerdictSummary = z.infer<typeof verdictSummarySchema>;
export type Tally = z.infer<typeof tallySchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type SharedVerdict = z.infer<typeof sharedVerdictSchema>;
