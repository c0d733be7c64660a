import { searchTerms } from '@pinweek/contract';

/** For the schema's `matches_all`: each typed word, anywhere, with LIKE's own signs as text. */
export function searchPatterns(query = ''): string[] {
  return searchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
}
