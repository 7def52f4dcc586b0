export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and the emoji variation selector.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]|\ufe0f/g;

// Letters that NFD does not decompose, and the curly quotes that phone keyboards substitute.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

// A flag, or a character with its marks, skin tone and joined emoji. Hermes has no `Intl.Segmenter`.
const GRAPHEME = /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|\u200d[^]?)*/gu;

// Two lines of a card hold about this many characters on a narrow phone.
const VISIBLE_LENGTH = 48;
const EXCERPT_LEAD_WORDS = /(?:^|\s)((?:\S{1,12}\s){0,2}\S{0,12})$/u;

/** The form in which search compares text: without case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** The folded words of a query. A question matches when it contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+/)
    .filter((term) => term !== '');
}

function findMatchedOffsets(foldedText: string, terms: string[]): boolean[] {
  const matchedOffsets = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      matchedOffsets.fill(true, offset, offset + term.length);
      offset = foldedText.indexOf(term, offset + 1);
    }
  }
  return matchedOffsets;
}

/** Splits `text` at the edges of its matches. Folding changes lengths, so it maps whole graphemes. */
export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const graphemes = text.match(GRAPHEME) ?? [];
  const foldedGraphemes = graphemes.map(foldText);
  const matchedOffsets = findMatchedOffsets(foldedGraphemes.join(''), terms);

  const segments: TextSegment[] = [];
  let startOffset = 0;
  graphemes.forEach((grapheme, index) => {
    const endOffset = startOffset + (foldedGraphemes[index]?.length ?? 0);
    const isMatch = matchedOffsets.slice(startOffset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += grapheme;
    else segments.push({ text: grapheme, isMatch });
    startOffset = endOffset;
  });
  return segments;
}

/** Shortens the text before the first match when it would push that match out of a two-line card. */
export function excerptFirstMatch(segments: TextSegment[]): TextSegment[] {
  const [lead, ...rest] = segments;
  if (!lead || lead.isMatch || rest.length === 0 || lead.text.length <= VISIBLE_LENGTH) {
    return segments;
  }
  const leadWords = EXCERPT_LEAD_WORDS.exec(lead.text)?.[1] ?? '';
  return [{ text: `…${leadWords}`, isMatch: false }, ...rest];
}
