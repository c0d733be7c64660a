import { idSchema, PAGE_SIZE } from '@pinweek/contract';
import { refuse } from './refusal';

/**
 * Asks for one row more than a page, to learn whether another page follows. It is a subquery so
 * that PostgreSQL walks the index and stops. Told the number, it expects an average list to fit in
 * one page, and reads and sorts all of a long one.
 */
export const LIMIT_TO_A_PAGE = `LIMIT (SELECT ${PAGE_SIZE + 1})`;

/** The cursor stands for the page's last row. */
export function toPage<Row extends { id: string }>(found: Row[], cursorOf = (row: Row) => row.id) {
  const rows = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? cursorOf(last) : null };
}

export function readCursor(cursor: string | undefined): string | null {
  if (!cursor) return null;
  const id = idSchema.safeParse(cursor);
  if (!id.success) throw refuse('invalid_input', 'That page marker is not valid.');
  return id.data;
}
