const INVISIBLE_ONLY = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Firestore rejects a string with an unpaired surrogate, which is what a cut emoji leaves. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATES, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** Trims, applies NFC and converts line ends to `\n`. Text without a visible character becomes ''. */
export function normalizeText(text: string): string {
  if (INVISIBLE_ONLY.test(text)) return '';
  return replaceLoneSurrogates(text).replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The length that limits apply to. */
export function measureText(text: string): number {
  return countCodePoints(normalizeText(text));
}
