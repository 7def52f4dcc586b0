import type { CouncilInput } from '@tercet/domain/councilInput';
import { buildPrompt, type Prompt } from './prompt';

const ROLE =
  'You screen submissions to an app that advises on decisions. Classify the question with its options; do not answer it.';

const FIELDS = `result, the first that applies:
- safety_risk: the writer may be considering suicide or self-harm, or anyone is in immediate danger (violence, a medical emergency). Figures of speech, past events, hypothetical dilemmas and hard life or treatment choices are not.
- junk: gibberish, test content, or anything that is neither a decision nor a question, such as a greeting or a command.
- valid: all else. Any language, typos, small matters and a decision with no question mark are valid. When in doubt between junk and valid, say valid.

reason: for junk, one short, kind sentence to the writer on what is missing, in their language (English if unclear). Otherwise empty.`;

export function buildScreeningPrompt({ question, options }: CouncilInput): Prompt {
  return buildPrompt([ROLE, FIELDS], { question, options });
}
