import { MAX_OPTION_LENGTH } from '@tercet/domain/limits';
import { selectTopic } from './selectTopic';

const ACTION_PATTERN =
  /(?<!(?:what|which|where|when|how|who)\b[^.?!,]*)\b(?:should|shall) (?:I|we) ([^.?!\n]+)/i;
const ALTERNATIVE_SEPARATOR = /,? or (?:should (?:I|we) )?/i;
const SECOND_PERSON_WORDS = new Map([
  ['my', 'your'],
  ['our', 'your'],
  ['me', 'you'],
  ['myself', 'yourself'],
  ['I', 'you'],
]);

function formatAction(action: string): string {
  const text = action
    .trim()
    .replace(/\bI(?: am|['’]m)\b/g, 'you are')
    .replace(/\b\w+\b/g, (word) => SECOND_PERSON_WORDS.get(word) ?? word);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Reads "A" and "B" from "Should I A or B?". */
function extractActions(question: string): string[] {
  const actions = (ACTION_PATTERN.exec(question)?.[1] ?? '')
    .split(ALTERNATIVE_SEPARATOR)
    .map(formatAction)
    .filter((action) => action !== '' && action !== 'Not' && action.length <= MAX_OPTION_LENGTH);
  return [...new Set(actions)];
}

/** Two or three options for a question that came without any: those it names, then the topic's. */
export function proposeOptions(question: string): string[] {
  const actions = extractActions(question);
  if (actions.length >= 2) return actions.slice(0, 3);
  return [...new Set([...actions, ...selectTopic(question).options])].slice(0, 3);
}
