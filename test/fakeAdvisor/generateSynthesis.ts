import type {
  AnonymousAnswer,
  SynthesisInput,
  SynthesisOutput,
} from '../../functions/src/models/advisorClient';
import { getTopOption, mergeOptions } from './mergeOptions';
import { selectTopic } from './selectTopic';
import type { Topic } from './topics/topic';

function describeDissent(answer: AnonymousAnswer, topic: Topic): string {
  const angle = Object.values(topic.angles).find(({ thesis }) => answer.reasoning.includes(thesis));
  return `Prefers “${getTopOption(answer)}”. ${angle?.thesis ?? ''}`.trim();
}

function describeResult({ result }: SynthesisInput, recommendation: string): string {
  return result && result.tiedOptions.length > 0
    ? 'The advisors’ scores don’t separate the leading options.'
    : `“${recommendation}” has the strongest case.`;
}

export function generateSynthesis(input: SynthesisInput): SynthesisOutput {
  const topic = selectTopic(input.question);
  const mergedOptions = input.result ? null : mergeOptions(input.answers);
  const recommendation = input.result?.recommendation ?? mergedOptions?.shortlist[0] ?? '';
  const disagreements = input.answers
    .filter((answer) => getTopOption(answer) !== recommendation)
    .map((answer) => ({ point: describeDissent(answer, topic), labels: [answer.label] }));

  return {
    rationale: `${describeResult(input, recommendation)} ${topic.rationale}`,
    agreed: topic.agreed,
    disagreements,
    reversalCondition: topic.reversalCondition,
    primaryRisk: topic.primaryRisk,
    firstAction: topic.firstAction,
    missingFacts: topic.missingFacts,
    mergedOptions,
  };
}
