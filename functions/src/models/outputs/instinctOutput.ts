import { INSTINCT_KINDS } from '@tercet/domain/instinct';
import { MAX_OPTION_LENGTH, MAX_STAKES_LENGTH } from '@tercet/domain/limits';
import { normalizeText } from '@tercet/domain/text';
import * as z from 'zod';
import type { InstinctOutput } from '../advisorClient';
import { isSameOption, requireText, truncateText } from './outputText';

export const instinctResponseSchema = z.object({
  stakes: z.string(),
  kind: z.enum(INSTINCT_KINDS),
  leaning: z.string().nullable(),
});

export type InstinctResponse = z.infer<typeof instinctResponseSchema>;

/** With options, the leaning is one of them in the user's own text, or null. */
function parseLeaning(leaning: string, options: string[]): string | null {
  if (options.length > 0) return options.find((option) => isSameOption(option, leaning)) ?? null;
  return truncateText(normalizeText(leaning), MAX_OPTION_LENGTH) || null;
}

export function parseInstinctOutput(response: InstinctResponse, options: string[]): InstinctOutput {
  return {
    stakes: truncateText(requireText(response.stakes, 'stakes'), MAX_STAKES_LENGTH),
    kind: response.kind,
    leaning: parseLeaning(response.leaning ?? '', options),
  };
}
