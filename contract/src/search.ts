import { MAX_LENGTH } from './limits';
import { lineOfText } from './text';

const LATIN_ACCENTS = /([a-z])[\u0300-\u036f]+/g;
const QUOTATION_MARKS = /["‘’‚‛ʼ′`´‹›“”„‟″«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Letters that Unicode does not split into a plain letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/**
 * Folds case, Latin accents, quotation marks and dashes. Both databases store text folded by this
 * function, so changing it needs a migration on the server and on the phone.
 */
export function foldForSearch(text: string): string {
  return text
    .replace(QUOTATION_MARKS, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(LATIN_ACCENTS, '$1')
    .normalize('NFC');
}

/** A notice matches when each of these occurs anywhere in its `searchableText`. */
export function searchTerms(query: string): string[] {
  return [...new Set(foldForSearch(query).split(/\s+/).filter(Boolean))];
}

export function searchableText(title: string, body: string, fileName = ''): string {
  return foldForSearch([title, body, fileName].join('\n'));
}

export const searchQuerySchema = lineOfText({ label: 'A search', min: 0, max: MAX_LENGTH.search });
