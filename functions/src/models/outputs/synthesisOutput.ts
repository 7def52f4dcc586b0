import { getOptionKey } from '@tercet/domain/councilInput';
import { MAX_OPTION_COUNT, MAX_OPTION_LENGTH, MIN_OPTION_COUNT } from '@tercet/domain/limits';
import { normalizeText } from '@tercet/domain/text';
import * as z from 'zod';
import type { MergedOptions, SynthesisInput, SynthesisOutput } from '../advisorClient';
import { ModelError } from '../modelError';
import { dropEmptyTexts, requireText, truncateText } from './outputText';

const MAX_MISSING_FACT_COUNT = 3;

const explanationSchema = z.object({
  rationale: z.string(),
  agreed: z.array(z.string()),
  disagreements: z.array(z.object({ point: z.string(), labels: z.array(z.string()) })),
  reversalCondition: z.string(),
  primaryRisk: z.string(),
  firstAction: z.string(),
  missingFacts: z.array(z.string()),
});

/** The merge comes first, so that the model has picked an option before it explains one. */
const mergeAndExplanationSchema = z.object({
  shortlist: z.array(z.string()),
  mappings: z.array(
    z.object({ label: z.string(), shortlistIndexes: z.array(z.number().nullable()) }),
  ),
  recommendedIndex: z.number(),
  ...explanationSchema.shape,
});

export type SynthesisResponse = z.infer<
  typeof explanationSchema | typeof mergeAndExplanationSchema
>;

export function getSynthesisResponseSchema(input: SynthesisInput): z.ZodType<SynthesisResponse> {
  return input.result ? explanationSchema : mergeAndExplanationSchema;
}

/** Checks the shortlist and the indexes into it. The council checks the merge against the votes. */
function parseMergedOptions({
  shortlist,
  mappings,
  recommendedIndex,
}: MergedOptions): MergedOptions {
  if (shortlist.length < MIN_OPTION_COUNT || shortlist.length > MAX_OPTION_COUNT) {
    throw new ModelError(
      'invalid_output',
      `shortlist.length must be ${MIN_OPTION_COUNT}-${MAX_OPTION_COUNT}, received ${shortlist.length}`,
    );
  }
  for (const index of [recommendedIndex, ...mappings.flatMap((entry) => entry.shortlistIndexes)]) {
    if (index !== null && shortlist[index] === undefined) {
      throw new ModelError(
        'invalid_output',
        `a shortlist index must be 0-${shortlist.length - 1}, received ${index}`,
      );
    }
  }
  const options = shortlist.map((option) =>
    truncateText(requireText(option, 'a shortlist option'), MAX_OPTION_LENGTH),
  );
  // Votes for one action would otherwise count as a split.
  if (new Set(options.map(getOptionKey)).size < options.length) {
    throw new ModelError('invalid_output', 'shortlist must not repeat an option');
  }
  return { shortlist: options, mappings, recommendedIndex };
}

export function parseSynthesisOutput(response: SynthesisResponse): SynthesisOutput {
  return {
    rationale: requireText(response.rationale, 'rationale'),
    agreed: dropEmptyTexts(response.agreed),
    disagreements: response.disagreements
      .map(({ point, labels }) => ({ point: normalizeText(point), labels }))
      .filter(({ point }) => point !== ''),
    reversalCondition: requireText(response.reversalCondition, 'reversalCondition'),
    primaryRisk: requireText(response.primaryRisk, 'primaryRisk'),
    firstAction: requireText(response.firstAction, 'firstAction'),
    missingFacts: dropEmptyTexts(response.missingFacts).slice(0, MAX_MISSING_FACT_COUNT),
    mergedOptions: 'shortlist' in response ? parseMergedOptions(response) : null,
  };
}
