import fc from 'fast-check';
import { measureText, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['trims white space', ' \t Stay \n', 'Stay'],
    ['composes characters', 'cafe\u0301', 'café'],
    ['converts line ends', 'a\r\nb\rc', 'a\nb\nc'],
    ['empties white space and zero-width characters', ' \u200B\u200D\u2060\uFEFF\n', ''],
    ['keeps the joiners of an emoji sequence', '👩‍👩‍👧', '👩‍👩‍👧'],
    ['replaces unpaired surrogates', 'a\udE42b\ud83d', 'a\uFFFDb\uFFFD'],
  ])('%s', (_description, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });
});

describe('measureText', () => {
  it('counts an emoji outside the basic plane as one character', () => {
    expect(measureText('🙂')).toBe(1);
  });

  it('counts after normalization', () => {
    expect(measureText(' e\u0301\r\nx ')).toBe(3);
  });
});
