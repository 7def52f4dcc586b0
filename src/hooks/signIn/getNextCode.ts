import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { extractDigits } from '@tercet/domain/signInInput';

/**
 * The code after the field's text changes. Digits beyond the last box mean that the user typed or
 * pasted behind what was there, so the new digits replace the old ones.
 */
export function getNextCode(currentCode: string, fieldText: string): string {
  const digits = extractDigits(fieldText);
  const isOverflowing = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(currentCode);
  return (isOverflowing ? digits.slice(currentCode.length) : digits).slice(0, SIGN_IN_CODE_LENGTH);
}
