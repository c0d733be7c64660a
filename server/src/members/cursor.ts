/** The cursor holds the name too, so a list keeps its place if that member is renamed or deleted. */
import { foldForSearch, tidyLine, type Member } from '@pinweek/contract';
import { readCursor } from '../http/paging';

const ID_LENGTH = 36;

export function memberCursor({ id, displayName }: Member): string {
  return Buffer.from(id + displayName).toString('base64url');
}

export function readMemberCursor(cursor: string) {
  const text = Buffer.from(cursor, 'base64url').toString();
  const displayName = tidyLine(text.slice(ID_LENGTH));
  return { id: readCursor(text.slice(0, ID_LENGTH)), foldedName: foldForSearch(displayName) };
}
