import type { Advisor } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { AdvisorOutput } from '../../functions/src/models/advisorClient';
import { generateVotes } from './generateVotes';
import { selectTopic } from './selectTopic';
import type { Topic } from './topics/topic';

interface ReasoningParts {
  topic: Topic;
  /** Markdown, like `runnerUp`. */
  choice: string;
  runnerUp: string;
}

/** Each advisor has its own structure and voice. A reasoning is its paragraphs joined. */
const PARAGRAPH_BUILDERS: Record<Advisor, (parts: ReasoningParts) => string[]> = {
  gpt: ({ topic, choice, runnerUp }) => [
    `My pick is **“${choice}”**. ${topic.angles.gpt.thesis}`,
    ...topic.angles.gpt.paragraphs,
    `**Why not “${runnerUp}”?** It is a reasonable second, but it gives you less to build on a year from now.`,
    `**If you do nothing:** ${topic.costOfInaction}`,
  ],
  claude: ({ topic, choice, runnerUp }) => [
    topic.angles.claude.thesis,
    ...topic.angles.claude.paragraphs,
    `**What I can’t see from here**\n\n${topic.missingFacts.map((fact) => `- ${fact}`).join('\n')}`,
    `On what you’ve told me, I would go with **“${choice}”**. If reading that disappoints you, take the feeling seriously and look again at “${runnerUp}”.`,
  ],
  gemini: ({ topic, choice, runnerUp }) => [
    `**“${choice}”** holds up best if things go wrong. ${topic.angles.gemini.thesis}`,
    ...topic.angles.gemini.paragraphs,
    `**Waiting is not free.** ${topic.costOfInaction}`,
    `Keep “${runnerUp}” as your fallback, and put a date in the calendar to check whether you need it.`,
  ],
};

function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>~]/g, '\\$&').replace(/\s+/g, ' ');
}

export function generateAdvice(input: CouncilInput, advisor: Advisor): AdvisorOutput {
  const votes = generateVotes(input, advisor);
  const [choice = '', runnerUp = ''] = [...votes.optionVotes]
    .sort((left, right) => right.score - left.score)
    .map(({ option }) => escapeMarkdown(option));
  const topic = selectTopic(input.question);
  const reasoning = PARAGRAPH_BUILDERS[advisor]({ topic, choice, runnerUp }).join('\n\n');
  return { reasoning, ...votes };
}
