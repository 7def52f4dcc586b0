import fc from 'fast-check';
import { excerptFirstMatch, foldText, parseSearchTerms, splitAtMatches } from './searchText';

function findHighlights(text: string, query: string) {
  return splitAtMatches(text, parseSearchTerms(query))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

function buildExcerpt(text: string, query: string) {
  return excerptFirstMatch(splitAtMatches(text, parseSearchTerms(query)))
    .map((segment) => segment.text)
    .join('');
}

describe('foldText', () => {
  it.each([
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['İstanbul', 'istanbul'],
    ['Straße', 'STRASSE'],
    ['Łódź', 'lodz'],
    ['ΟΔΟΣ', 'οδός'],
    ['master’s', "master's"],
    ['عَمَل', 'عمل'],
  ])('treats %s and %s as equal', (text, otherText) => {
    expect(foldText(text)).toBe(foldText(otherText));
  });
});

describe('parseSearchTerms', () => {
  it('returns no term for white space', () => {
    expect(parseSearchTerms(' \n ')).toEqual([]);
  });
});

describe('splitAtMatches', () => {
  it.each([
    ['an accented word', 'Sell the Café now?', 'cafe', ['Café']],
    ['a combining accent with its letter', 'Cafe\u0301 or bar?', 'cafe', ['Cafe\u0301']],
    ['a word after emoji and accents', '🙂👩‍👩‍👧 Déjà vu in Zürich', 'zurich', ['Zürich']],
    ['a word after a letter that folds to two', 'Große Straße or park?', 'park', ['park']],
    ['a joined emoji as a whole', 'Start a 👩‍👩‍👧 now?', '👧', ['👩‍👩‍👧']],
    ['an emoji with its skin tone', 'Say 👍🏽 or no?', '👍', ['👍🏽']],
    ['every occurrence', 'Rent here or rent there?', 'rent', ['Rent', 'rent']],
    ['each word of the query', 'Rent or buy?', 'buy rent', ['Rent', 'buy']],
    ['pattern characters literally', 'Plan (A*) or plan B?', '(a*', ['(A*']],
    ['nothing for a wildcard', 'Rent or buy?', '.*', []],
  ])('highlights %s', (_description, text, query, expectedHighlights) => {
    expect(findHighlights(text, query)).toEqual(expectedHighlights);
  });

  it('keeps the text unchanged for any text and query', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (text, query) => {
        const segments = splitAtMatches(text, parseSearchTerms(query));
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
    );
  });

  it('highlights something in any text that contains the query', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, anyText, (prefix, query, suffix) => {
        fc.pre(parseSearchTerms(query).length > 0);
        expect(findHighlights(prefix + query + suffix, query)).not.toEqual([]);
      }),
    );
  });
});

describe('excerptFirstMatch', () => {
  const longQuestion =
    'I have an offer in Berlin for 20% more, but my partner would need a new job in a hurry.';

  it('starts two words before a match that a card would cut off', () => {
    expect(buildExcerpt(longQuestion, 'job')).toBe('…a new job in a hurry.');
  });

  it('keeps the start when the match is in view', () => {
    expect(buildExcerpt(longQuestion, 'berlin')).toBe(longQuestion);
  });

  it('keeps the start when nothing matches', () => {
    expect(buildExcerpt(longQuestion, '')).toBe(longQuestion);
  });
});
