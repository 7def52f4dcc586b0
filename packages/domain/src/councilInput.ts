import * as z from 'zod';
import {
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_LENGTH,
  MIN_OPTION_COUNT,
  MIN_QUESTION_LENGTH,
} from './limits';
import { countCodePoints, normalizeText } from './text';

export const INPUT_ISSUE_CODES = [
  'question_too_short',
  'question_too_long',
  'too_few_options',
  'too_many_options',
  'option_too_long',
  'duplicate_option',
] as const;

export type InputIssueCode = (typeof INPUT_ISSUE_CODES)[number];

export interface InputIssue {
  code: InputIssueCode;
  /** Index into the options as typed, blank rows included. Set only for issues of one row. */
  optionIndex?: number;
}

export interface CouncilInput {
  question: string;
  options: string[];
}

/** Options with equal keys differ only in letter case or spacing. */
export function getOptionKey(option: string): string {
  return option.toLowerCase().replace(/[\s\u200B\u2060]/g, '');
}

function findQuestionIssues(question: string): InputIssue[] {
  const length = countCodePoints(question);
  if (length < MIN_QUESTION_LENGTH) return [{ code: 'question_too_short' }];
  if (length > MAX_QUESTION_LENGTH) return [{ code: 'question_too_long' }];
  return [];
}

function findOptionIssues(options: string[]): InputIssue[] {
  const optionCount = options.filter((option) => option !== '').length;
  if (optionCount > MAX_OPTION_COUNT) return [{ code: 'too_many_options' }];

  const issues: InputIssue[] = [];
  const seenKeys = new Set<string>();
  options.forEach((option, optionIndex) => {
    if (option === '') return;
    const key = getOptionKey(option);
    if (countCodePoints(option) > MAX_OPTION_LENGTH) {
      issues.push({ code: 'option_too_long', optionIndex });
    } else if (seenKeys.has(key)) {
      issues.push({ code: 'duplicate_option', optionIndex });
    }
    seenKeys.add(key);
  });
  if (optionCount > 0 && optionCount < MIN_OPTION_COUNT) issues.push({ code: 'too_few_options' });
  return issues;
}

/** Lists what is wrong with input as typed, question first. `councilInputSchema` applies the same rules. */
export function findInputIssues({ question, options }: CouncilInput): InputIssue[] {
  return [
    ...findQuestionIssues(normalizeText(question)),
    ...findOptionIssues(options.map(normalizeText)),
  ];
}

/** Normalizes the text and drops blank options. The message of a rule violation is its `InputIssueCode`. */
export const councilInputSchema = z
  .object({
    question: z.string(),
    options: z
      .array(z.string())
      .nullish()
      .transform((options) => options ?? []),
  })
  .superRefine((input, context) => {
    for (const issue of findInputIssues(input)) {
      context.addIssue({ code: 'custom', message: issue.code });
    }
  })
  .transform(({ question, options }): CouncilInput => ({
    question: normalizeText(question),
    options: options.map(normalizeText).filter((option) => option !== ''),
  }));
