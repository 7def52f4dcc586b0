import type { Advisor } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { AnonymousAnswer, SynthesisInput } from '../../../functions/src/models/advisorClient';
import type { AdvisorResponse } from '../../../functions/src/models/outputs/advisorOutput';
import type { SynthesisResponse } from '../../../functions/src/models/outputs/synthesisOutput';
import { generateAdvice } from '../../fakeAdvisor/generateAdvice';
import { generateInstinct } from '../../fakeAdvisor/generateInstinct';
import { generateScreening } from '../../fakeAdvisor/generateScreening';
import { generateSynthesis } from '../../fakeAdvisor/generateSynthesis';
import type { ModelServerRequest } from './readRequest';

/** About 400 words, the most that the advisor prompt asks for. */
export const REASONING_LENGTH = 2400;

interface SynthesisPromptData extends Omit<SynthesisInput, 'answers'> {
  answers: (Omit<AnonymousAnswer, 'topOptionIndex'> & { vote: string })[];
}

function generateAdvisorResponse(input: CouncilInput, advisor: Advisor): AdvisorResponse {
  const { reasoning, optionVotes, statedOptionIndex } = generateAdvice(input, advisor);
  return {
    // The final period keeps the length exact when the client trims white space.
    reasoning: `${reasoning.padEnd(REASONING_LENGTH - 1, `\n\n${reasoning}`)}.`,
    optionVotes,
    choice: optionVotes[statedOptionIndex]?.option ?? '',
  };
}

function generateSynthesisResponse(data: SynthesisPromptData): SynthesisResponse {
  const answers = data.answers.map((answer) => ({
    ...answer,
    topOptionIndex: answer.optionVotes.findIndex(({ option }) => option === answer.vote),
  }));
  const { mergedOptions, ...explanation } = generateSynthesis({ ...data, answers });
  return { ...mergedOptions, ...explanation };
}

/** The fake advisor's answer, in the shape that the production client asks a model for. */
export function generateResponse({ role, prompt }: ModelServerRequest): object {
  const data = JSON.parse(prompt.data);
  switch (role) {
    case 'screening':
      return { reason: '', ...generateScreening(data) };
    case 'instinct':
      return generateInstinct(data);
    case 'synthesis':
      return generateSynthesisResponse(data);
    default:
      return generateAdvisorResponse(data, role);
  }
}
