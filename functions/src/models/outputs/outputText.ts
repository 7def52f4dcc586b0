import { getOptionKey } from '@tercet/domain/councilInput';
import { normalizeText } from '@tercet/domain/text';
import { ModelError } from '../modelError';

export function requireText(text: string, fieldName: string): string {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') throw new ModelError('empty_output', `${fieldName} is empty`);
  return normalizedText;
}

export function dropEmptyTexts(texts: string[]): string[] {
  return texts.map(normalizeText).filter((text) => text !== '');
}

/** Limits `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const keptText = codePoints.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}

export function isSameOption(left: string, right: string): boolean {
  return getOptionKey(normalizeText(left)) === getOptionKey(normalizeText(right));
}
