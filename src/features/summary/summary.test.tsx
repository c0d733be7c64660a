import { screen } from '@testing-library/react-native';
import { goOffline, goOnline, openAppAs, physics, see, tap } from '../../../dev/testing/app';
import * as service from '../../shared/services/summary';

const topNotice = (fields) => ({
  title: null,
  viewCount: 12,
  createdAt: new Date(2026, 11, 15, 12).toISOString(),
  ...fields,
});

/** The server builds a summary only once an hour, so its reply is canned. */
async function openSummaryWith(student, figures) {
  jest.spyOn(service, 'fetchSummary').mockResolvedValue({
    weekStarts: ['2026-12-28', '2027-01-04'],
    weeklyCounts: [1, 8],
    topNoticeIds: [],
    topNotices: [],
    totalReactions: 614,
    updatedAt: new Date(Date.now() - 12.1 * 60_000).toISOString(),
    ...figures,
  });
  await openAppAs(student);
  await tap('Summary', 'tab');
}

afterEach(() => service.fetchSummary.mockRestore?.());

test('a new department has not enough activity yet', async () => {
  const { ug } = await physics();
  await openAppAs(ug);

  await tap('Summary', 'tab');

  await see('Not enough activity yet');
});

test('the summary says when it was updated', async () => {
  const { ug } = await physics();

  await openSummaryWith(ug);

  await see('Physics · last 30 days · updated 12 min ago');
});

test('a screen reader hears each bar of the chart', async () => {
  const { ug } = await physics();

  await openSummaryWith(ug);

  expect(await screen.findByLabelText('Week of 28 Dec: 1 notice')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week of 4 Jan: 8 notices')).toBeOnTheScreen();
});

test.each([
  ['expired', 'Expired notice · 15 Dec'],
  ['otherSpace', 'Notice for another space · 15 Dec'],
])('a top notice that is %s reads %j', async (access, text) => {
  const { ug } = await physics();

  await openSummaryWith(ug, { topNotices: [topNotice({ id: 'gone', access })] });

  expect(await screen.findByRole('button', { name: `1. ${text}, 12 views` })).toBeDisabled();
});

test('a top notice that is still up opens', async () => {
  const { staff, ug } = await physics();
  const { id, title } = await staff.post({ title: 'Lab moved', body: 'Now in Room 214.' });
  await openSummaryWith(ug, { topNotices: [topNotice({ id, title, access: 'open' })] });

  await tap('1. Lab moved, 12 views');

  await see(/^Expires/);
});

test('a summary that failed offline loads when the phone is back', async () => {
  const { ug } = await physics();
  await openAppAs(ug);
  await goOffline();
  await tap('Summary', 'tab');
  await see("This didn't load");

  await goOnline();

  await see('Not enough activity yet');
});
