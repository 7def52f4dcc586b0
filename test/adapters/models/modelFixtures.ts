import { ADVISORS, type Advisor } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import { DEFAULT_FLAGS } from '@tercet/domain/flags';
import type { ModelCall, SynthesisInput } from '../../../functions/src/models/advisorClient';
import { generateAdvice } from '../../fakeAdvisor/generateAdvice';

export const INPUT_WITH_OPTIONS: CouncilInput = {
  question:
    'I have an offer in Berlin for 20% more, but my partner would need a new job and our lease runs until next summer. I have been in my role for four years and have stopped learning. We have about six months of savings. What should I do?',
  options: ['Take the Berlin offer', 'Stay and ask for a raise', 'Keep looking until June'],
};

export const INPUT_WITHOUT_OPTIONS: CouncilInput = { ...INPUT_WITH_OPTIONS, options: [] };

export function buildCall(provider: Advisor, signal = new AbortController().signal): ModelCall {
  return { provider, modelId: DEFAULT_FLAGS[`${provider}ModelId`], signal };
}

export function buildSynthesisInput(
  input: CouncilInput,
  outputs = ADVISORS.map((advisor) => generateAdvice(input, advisor)),
): SynthesisInput {
  const [recommendation] = input.options;
  return {
    ...input,
    answers: outputs.map(({ statedOptionIndex, ...output }, index) => ({
      ...output,
      label: `ADVISOR_L${index}`,
      topOptionIndex: statedOptionIndex,
    })),
    result: recommendation ? { recommendation, voteSplit: '2–1', tiedOptions: [] } : null,
  };
}
