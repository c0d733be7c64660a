import { beforeAll, describe, expect, test } from 'vitest';
import { searchCases, searchNotices } from '../../../dev/testing/searchCases';
import { sample } from '../files/testing/samples';
import { boardWithNotice, db, emptyBoard, inParallel } from '../testing';

const titlesOf = (notices) => notices.map((notice) => notice.title);

describe('the board', () => {
  test('is newest first', async () => {
    const { staff, student } = await boardWithNotice({ title: 'Older' });

    await staff.postNotice({ title: 'Newer' });

    expect(titlesOf(await student.board())).toEqual(['Newer', 'Older']);
  });

  test('takes a blank space, search or cursor as none', async () => {
    const { student, notice } = await boardWithNotice();

    expect(await student.board({ space: '', q: '', cursor: '' })).toEqual([notice]);
  });

  test('shows staff one space, or all of them', async () => {
    const { staff } = await boardWithNotice({ title: 'For UG', spaces: ['ug'] });

    await staff.postNotice({ title: 'For PG', spaces: ['pg'] });

    expect(titlesOf(await staff.board({ space: 'pg' }))).toEqual(['For PG']);
    expect(titlesOf(await staff.board())).toEqual(['For PG', 'For UG']);
  });
});

describe('paging', () => {
  async function boardOf(count) {
    const board = await emptyBoard();
    await inParallel(count, (index) => board.staff.postNotice({ title: `Notice ${index}` }));
    return board;
  }

  test('ends with a page of exactly 50', async () => {
    const { student } = await boardOf(50);

    const { notices, nextCursor } = await student.page();

    expect([notices.length, nextCursor]).toEqual([50, null]);
  });

  test('reaches every notice once, even those of the same instant', async () => {
    const { student, department } = await boardOf(53);
    await db.run(`UPDATE notices SET created_at = now() WHERE department_id = $1`, [department.id]);

    const first = await student.page();
    const second = await student.page({ cursor: first.nextCursor });

    expect(second.notices).toHaveLength(3);
    expect(new Set(titlesOf([...first.notices, ...second.notices])).size).toBe(53);
  });

  test('keeps its place while notices come and go', async () => {
    const { staff, student } = await boardOf(53);
    const { notices, nextCursor: cursor } = await student.page();
    const rest = await student.board({ cursor });

    await staff.deleteNotice(notices.at(-1));
    await inParallel(2, () => staff.postNotice());

    expect(await student.board({ cursor })).toEqual(rest);
  });
});

describe('search', () => {
  let board;
  beforeAll(async () => {
    board = await emptyBoard();
    for (const { fileName, ...text } of searchNotices) {
      const file = fileName && (await board.staff.upload(fileName, sample('timetable.pdf')));
      await board.staff.postNotice({ ...text, fileKey: file?.fileKey });
    }
  });

  test.for(searchCases)('for $query finds $finds', async ({ query, finds }) => {
    const found = await board.student.board({ q: query });

    expect(titlesOf(found).sort()).toEqual(finds);
  });

  test("finds nothing of another space's", async () => {
    const postgraduate = await board.addStudent('pg');

    expect(await postgraduate.board({ q: 'timetable' })).toEqual([]);
  });

  test('follows an edit', async () => {
    const { staff, student, notice } = await boardWithNotice({ title: 'Seminar' });

    await staff.edit(notice, { title: 'Colloquium' });

    expect(await student.board({ q: 'seminar' })).toEqual([]);
    expect(await student.board({ q: 'colloquium' })).toHaveLength(1);
  });
});
