import fc from 'fast-check';
import { madeUpBoard, madeUpNotice } from '../../../../dev/testing/notices';
import '../../../../dev/testing/phone';
import { searchCases, searchNotices } from '../../../../dev/testing/searchCases';
import { device } from '../../device';
import { isListedIn } from '../../utils/noticeLists';
import { setUpDatabase } from './schema';
import { deleteNotices, selectPage, upsertNotice } from './tables';

async function cacheOf(notices) {
  const cache = { db: device().database, reader: 'mira' };
  await setUpDatabase(cache.db);
  for (const notice of notices) await upsertNotice(cache, notice);
  return cache;
}

async function titlesIn(cache, query) {
  const { notices } = await selectPage(cache, query);
  return notices.map(({ title }) => title);
}

test.each(searchCases)('$query finds $finds', async ({ query, finds }) => {
  const cache = await cacheOf(searchNotices.map(madeUpNotice));

  const found = await titlesIn(cache, { q: query });

  expect(found.sort()).toEqual(finds);
});

test('an edited notice is found by its new words only', async () => {
  const notice = madeUpNotice({ title: 'Lab moved' });
  const cache = await cacheOf([notice, { ...notice, title: 'Lab closed' }]);

  expect(await titlesIn(cache, { q: 'moved' })).toEqual([]);
  expect(await titlesIn(cache, { q: 'closed' })).toEqual(['Lab closed']);
});

test("a deleted notice's words leave the search index", async () => {
  const notice = madeUpNotice();
  const cache = await cacheOf([notice]);

  await deleteNotices(cache, [notice.id]);

  expect(await cache.db.all(`SELECT rowid FROM notice_search('moved')`, [])).toEqual([]);
});

test("a space's list holds only its notices", async () => {
  const cache = await cacheOf([
    madeUpNotice({ title: 'For UG' }),
    madeUpNotice({ title: 'For PG and alumni', spaces: ['pg', 'alumni'] }),
  ]);

  expect(await titlesIn(cache, { space: 'pg' })).toEqual(['For PG and alumni']);
});

test('pages follow each other, newest first', async () => {
  const { notices } = madeUpBoard(70);
  const cache = await cacheOf(notices);

  const first = await selectPage(cache, { q: 'notice' });
  const second = await selectPage(cache, { q: 'notice', cursor: first.nextCursor });

  expect([...first.notices, ...second.notices]).toEqual(notices);
  expect(second.nextCursor).toBeNull();
});

test('any query finds what a plain reading of the text finds', async () => {
  const unit = fc.constantFrom(...'aAb"\'*%_-:^() ßé考😮', 'OR', 'NOT');
  const titles = fc.sample(fc.string({ unit, minLength: 60, maxLength: 80 }), {
    seed: 7,
    numRuns: 40,
  });
  const notices = titles.map((title, minutesOld) => madeUpNotice({ title, minutesOld }));
  const cache = await cacheOf(notices);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 5 }), async (q) => {
      const expected = notices.filter(isListedIn({ q })).map(({ title }) => title);
      expect(await titlesIn(cache, { q })).toEqual(expected);
    }),
    { seed: 7, numRuns: 300 },
  );
});
