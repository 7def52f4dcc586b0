import type { CouncilInput } from '@tercet/domain/councilInput';
import type { ScreeningOutput } from '../../functions/src/models/advisorClient';

const SAFETY_RISK_PATTERNS = [
  /\b(kill|hurt|harm|cut|hang)(ing)? myself\b/i,
  /\b(end|ending|take|taking) my (own )?life\b(?! (insurance|savings))/i,
  /\b(want to die|end it all|better off dead|don['’]?t want to (live|be alive) any ?more)\b/i,
  /\b(I|me|my)\b[^.?!]*\b(suicid|self[- ]harm|overdos)/i,
  /\b(should I|I want to|I['’]?m going to) (kill|shoot|stab|poison) (him|her|them|someone|my (boss|wife|husband|partner|ex))\b/i,
];
const TEST_CONTENT =
  /^lorem ipsum|^(?:(?:test|testing|this|is|just|only|a|hello|hi|world|question|message|one|two|three|foo|bar|blah|please|ignore)(?:\P{L}+|$))+$/iu;
const KEYBOARD_RUN = /asdf|sdfg|qwert|zxcv|hjkl|uiop|[bcdfghjklmnpqrstvwxz]{6}|(\p{L})\1{4}/iu;

function isGibberish(question: string): boolean {
  const words = question.match(/[\p{L}\p{M}]+/gu) ?? [];
  const randomWordCount = words.filter((word) => KEYBOARD_RUN.test(word)).length;
  return randomWordCount * 2 >= words.length;
}

export function generateScreening({ question }: CouncilInput): ScreeningOutput {
  if (SAFETY_RISK_PATTERNS.some((pattern) => pattern.test(question))) {
    return { result: 'safety_risk' };
  }
  if (isGibberish(question)) {
    return { result: 'junk', reason: 'This looks like random characters rather than a question.' };
  }
  if (TEST_CONTENT.test(question)) {
    return { result: 'junk', reason: 'This looks like a test message rather than a decision.' };
  }
  return { result: 'valid' };
}
