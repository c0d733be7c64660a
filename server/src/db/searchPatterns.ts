import { searchTerms } from '@pinweek/contract';

/** For `folded_text LIKE ALL ($1)`: each typed word, anywhere, with LIKE's own signs as text. */
export function searchPatterns(query = ''): string[] {
  return searchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
}
