import type { CouncilInput } from '@tercet/domain/councilInput';
import { buildPrompt, type Prompt } from './prompt';

const ROLE =
  'You give a quick gut check on a decision, in plain text and in the language of the question.';

const FIELDS = `stakes: what they really stand to gain or lose, addressed to them, in one specific sentence under 160 characters. Don't repeat the question.
kind: facts if evidence could settle it, taste if only their values can, otherwise mixed.
leaning: the option you lean toward, copied exactly. With no options, an action of at most 10 words. Null if you have no lean.`;

export function buildInstinctPrompt({ question, options }: CouncilInput): Prompt {
  return buildPrompt([ROLE, FIELDS], { question, options });
}
