import { BUSINESS_TOPIC } from './topics/business';
import { CAREER_TOPIC } from './topics/career';
import { GENERAL_TOPIC } from './topics/general';
import { MONEY_TOPIC } from './topics/money';
import { PERSONAL_TOPIC } from './topics/personal';
import type { Topic } from './topics/topic';

const TOPIC_KEYWORDS: [Topic, RegExp][] = [
  [
    CAREER_TOPIC,
    /\b(jobs?|offer|career|boss|manager|promotion|salary|quit|resign|role|employer|freelance|degree|MBA|PhD)\b/gi,
  ],
  [
    BUSINESS_TOPIC,
    /\b(business|start-?up|competitors?|br(oke|eak) even|funding|runway|customers?|clients?|product|launch|pric(es?|ing)|hire|(co-?)?founder|investors?|revenue|supplier|bootstrap\w*|seed round)\b/gi,
  ],
  [
    MONEY_TOPIC,
    /\b(money|invest(ing)?|savings?|mortgage|loans?|debt|rent(ing)?|buy|lease|funds?|stocks?|pension|retire\w*|inherit\w*|afford)\b/gi,
  ],
  [
    PERSONAL_TOPIC,
    /\b(partner|spouse|wife|husband|(boy|girl)?friends?|family|parents?|mother|father|mom|dad|sister|brother|child(ren)?|kids?|baby|marry|wedding|relationship)\b/gi,
  ],
];

/** The topic with the most keyword matches. The earlier one wins a tie. */
export function selectTopic(question: string): Topic {
  let best = { topic: GENERAL_TOPIC, matchCount: 0 };
  for (const [topic, keywords] of TOPIC_KEYWORDS) {
    const matchCount = question.match(keywords)?.length ?? 0;
    if (matchCount > best.matchCount) best = { topic, matchCount };
  }
  return best.topic;
}
