import { madeUpBoard } from '../dev/testing/notices';
import { expect, physics, sample, test } from './support';
import type { Phone } from './support/phone';

const cards = (phone: Phone) => phone.getByRole('button').and(phone.getByTestId('notice-card'));
const card = (phone: Phone, title: string) => cards(phone).filter({ hasText: title });
const goBack = (phone: Phone) => phone.getByRole('button', { name: 'Back', exact: true }).tap();
const firstPdfPage = (phone: Phone) => phone.getByRole('img', { name: 'PDF page 1' });

async function search(phone: Phone, query: string) {
  await phone.getByRole('tab', { name: 'Search' }).tap();
  await phone.getByLabel('Search notices').fill(query);
}

async function readTimetable(phone: Phone) {
  await card(phone, 'Exam timetable').tap();
  await expect(firstPdfPage(phone)).toBeVisible();
  await goBack(phone);
}

test('a notice to UG appears on an open UG board and not on PG, and its view reaches staff', async ({
  openPhone,
}) => {
  const { staff, ug, pg } = await physics();
  const phones = await Promise.all([openPhone(staff), openPhone(ug), openPhone(pg)]);
  const [staffPhone, ugPhone, pgPhone] = phones;
  for (const phone of phones) {
    await expect(phone.getByText('No notices in the last 7 days')).toBeVisible();
  }

  await staff.post({ title: 'Lab moved', spaces: ['ug'] });
  await staff.post({ title: 'Thesis dates', spaces: ['pg'] });
  await card(ugPhone, 'Lab moved').tap();

  await expect(card(staffPhone, 'Lab moved').getByLabel('1 view')).toBeVisible();
  await expect(cards(pgPhone)).toHaveText([/Thesis dates/]);
});

test('7 days and 1 minute after posting, a notice is gone from the board, search and the cache', async ({
  openPhone,
}) => {
  const { staff, ug } = await physics();
  const notice = await staff.post({ title: 'Exam timetable', file: sample('timetable.pdf') });
  const phone = await openPhone(ug);
  await readTimetable(phone);

  await phone.clock.setSystemTime(Date.parse(notice.createdAt) + (7 * 24 * 60 + 1) * 60_000);
  await phone.restart();

  await expect(phone.getByText('No notices in the last 7 days')).toBeVisible();
  await search(phone, 'timetable');
  await expect(phone.getByText('Nothing matches “timetable”')).toBeVisible();

  // A copy that was only hidden would come back with the clock.
  await phone.goOffline();
  await phone.clock.setSystemTime(notice.createdAt);
  await phone.restart();
  await expect(phone.getByText('No notices on this phone')).toBeVisible();
});

test('in airplane mode, a search finds an opened notice and its PDF opens', async ({
  openPhone,
}) => {
  const { staff, ug } = await physics();
  await staff.post({ title: 'Exam timetable', file: sample('timetable.pdf') });
  const phone = await openPhone(ug);
  await readTimetable(phone);
  await phone.goOffline();
  await phone.restart();

  await search(phone, 'timetable');
  await card(phone, 'Exam timetable').tap();
  await phone.getByRole('button', { name: 'Open timetable.pdf full screen' }).tap();

  await expect(phone.getByText(/^Page 1 of \d+$/)).toBeVisible();
  await expect(firstPdfPage(phone)).toBeVisible();
});

test('a board of 500 scrolls to its end, and mounts only what is near the screen', async ({
  openPhone,
}) => {
  const { ug } = await physics();
  const { pageAt } = madeUpBoard(500);
  const phone = await openPhone(ug);
  await phone.route(/\/notices(\?|$)/, (route) => {
    const cursor = new URL(route.request().url()).searchParams.get('cursor');
    return route.fulfill({ json: pageAt(cursor) });
  });
  await phone.restart();

  await expect(async () => {
    await phone.getByTestId('notice-list').evaluate((list) => (list.scrollTop += 2000));
    expect(await card(phone, 'Notice 500').count()).toBe(1);
  }).toPass({ intervals: [20] });

  expect(await cards(phone).count()).toBeLessThan(70);
});
