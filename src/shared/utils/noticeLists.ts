import { searchableText, searchTerms, type SharedNotice, type Space } from '@pinweek/contract';

/** Without a space, a list holds everything that its reader can see. */
export interface NoticeFilter {
  space?: Space;
  q?: string;
}

export function foldedTextOf({ title, body, attachment }: SharedNotice): string {
  return searchableText(title, body, attachment?.name);
}

export function isListedIn({ space, q = '' }: NoticeFilter) {
  const terms = searchTerms(q);

  return (notice: SharedNotice): boolean => {
    if (space && !notice.spaces.includes(space)) return false;
    if (terms.length === 0) return true;
    const text = foldedTextOf(notice);
    return terms.every((term) => text.includes(term));
  };
}

type Dated = Pick<SharedNotice, 'id' | 'createdAt'>;

/** Sorts as the server does, ties included. */
export function positionOf({ createdAt, id }: Dated): string {
  return `${createdAt} ${id}`;
}

export function newestFirst(a: Dated, b: Dated): number {
  return positionOf(a) > positionOf(b) ? -1 : 1;
}
