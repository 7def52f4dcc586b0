const INVISIBLE_ONLY = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Trims, applies NFC and converts line ends to `\n`. Text without a visible character becomes ''. */
export function normalizeText(text: string): string {
  return INVISIBLE_ONLY.test(text) ? '' : text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The length that limits apply to. */
export function measureText(text: string): number {
  return countCodePoints(normalizeText(text));
}
