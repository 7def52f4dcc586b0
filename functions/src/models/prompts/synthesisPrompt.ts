import type { SynthesisInput } from '../advisorClient';
import { buildPrompt, type Prompt } from './prompt';

const ROLE =
  'Independent advisors have answered a question about a decision. You write the verdict that the person who asked will read on a phone. Use only the question and the answers; add no facts or opinions of your own. Where the answers conflict on a fact, say so instead of picking one.';

const EXPLAIN_RESULT =
  'The result was computed from the votes and is final: explain it, never overrule it. If it lists tiedOptions, it is too close to call: name no winner, and say what should tip it for this person.';

const MERGE_OPTIONS = `First merge the advisors' own options. Indexes start at 0.
shortlist: 2-5 distinct actions of at most 10 words, covering every advisor's vote. Merge options only when they mean the same action.
mappings: one per answer, with its label. shortlistIndexes has one entry for each of its optionVotes, in order: the matching shortlist index, or null if there is none. Its vote is never null.
recommendedIndex: the shortlist option with the most votes. On a tie, the best argued.`;

const FIELDS = `rationale: 2-3 sentences on why the recommendation wins for this person and what it costs them. Lead with the deciding reason; the recommendation and the vote are already on screen.
agreed: up to 4 points that every advisor made. Leave out what only some said, and the recommendation itself.
disagreements: up to 3 positions that not all share, each with the labels of those who hold it. State the position itself at its strongest; the names appear beside it. Always include a dissenting vote. A very different angle, or a better path than any option, counts even in a unanimous vote, but invent no conflict.
reversalCondition: the one checkable fact that would change the recommendation.
primaryRisk: the likeliest way that following it goes wrong.
firstAction: one concrete step for this week, starting with a verb. Put a cheap check before an irreversible step.
missingFacts: up to 3 things the advisors would have wanted to know, as short phrases.`;

const STYLE = `Write to "you", in the language of the question, in plain text without Markdown. Apart from the rationale, each item is one sentence of at most 20 words, specific to this decision, and repeats no other. Refer to an advisor only by its label, copied verbatim, as you would use a name; never guess who it is. Advisors can agree and be wrong, so never call agreement confidence, certainty or accuracy. Quote no scores. Add no disclaimer.`;

export function buildSynthesisPrompt({
  question,
  options,
  answers,
  result,
}: SynthesisInput): Prompt {
  return buildPrompt([ROLE, result ? EXPLAIN_RESULT : MERGE_OPTIONS, FIELDS, STYLE], {
    question,
    options,
    answers: answers.map(({ label, reasoning, optionVotes, topOptionIndex }) => ({
      label,
      reasoning,
      optionVotes,
      vote: optionVotes[topOptionIndex]?.option,
    })),
    result,
  });
}
