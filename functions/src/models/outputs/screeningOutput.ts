import { normalizeText } from '@tercet/domain/text';
import * as z from 'zod';
import type { ScreeningOutput } from '../advisorClient';
import { truncateText } from './outputText';

const MAX_REASON_LENGTH = 200;
const DEFAULT_REASON = 'This doesn’t look like a question or a decision.';

export const screeningResponseSchema = z.object({
  result: z.enum(['valid', 'junk', 'safety_risk']),
  reason: z.string(),
});

export type ScreeningResponse = z.infer<typeof screeningResponseSchema>;

export function parseScreeningOutput({ result, reason }: ScreeningResponse): ScreeningOutput {
  if (result !== 'junk') return { result };
  return {
    result,
    reason: truncateText(normalizeText(reason), MAX_REASON_LENGTH) || DEFAULT_REASON,
  };
}
