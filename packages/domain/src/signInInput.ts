import * as z from 'zod';
import { SIGN_IN_CODE_LENGTH } from './limits';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('invalid_email').max(MAX_EMAIL_LENGTH, 'invalid_email'));

/** Reduces a typed or pasted code to its digits. NFKC converts full-width digits. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .transform(extractDigits)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH, 'incomplete_code'));
