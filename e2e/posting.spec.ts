import { MB } from '@pinweek/contract';
import { expect, paddedTo, physics, sample, test } from './support';

test('a notice with a 2 MB PDF reaches UG with a push, and not PG', async ({ openPhone }) => {
  const { staff, ug, pg } = await physics();
  const [phone, ugPhone, pgPhone] = await Promise.all([
    openPhone(staff),
    openPhone(ug),
    openPhone(pg),
  ]);
  await Promise.all([ugPhone.registeredForPush(), pgPhone.registeredForPush()]);

  await phone.getByRole('button', { name: 'New notice' }).tap();
  await phone.getByLabel('Title').fill('Lab moved');
  await phone.pickFile(
    phone.getByRole('button', { name: 'File' }),
    paddedTo(2 * MB, sample('timetable.pdf')),
  );
  await expect(phone.getByText('2.0 MB')).toBeVisible();
  await phone.getByRole('button', { name: 'Post', exact: true }).tap();

  await expect.poll(ugPhone.pushes).toMatchObject([{ title: 'Lab moved' }]);
  await expect(ugPhone.getByText('timetable.pdf')).toBeVisible();
  expect(await pgPhone.pushes()).toEqual([]);
  await pgPhone.restart();
  await expect(pgPhone.getByText('No notices in the last 7 days')).toBeVisible();
});

test('a PDF shared by staff opens Compose with it attached', async ({ openPhone }) => {
  const phone = await openPhone((await physics()).staff);

  await phone.shareIntoClosedApp(sample('timetable.pdf'));

  await expect(phone.getByRole('heading', { name: 'New notice' })).toBeVisible();
  await expect(phone.getByText('timetable.pdf')).toBeVisible();
  await expect(phone.getByText('2 pages')).toBeVisible();
});

test('a PDF shared by a student gets the staff-only message', async ({ openPhone }) => {
  const phone = await openPhone((await physics()).ug);
  await expect(phone.getByText('No notices in the last 7 days')).toBeVisible();

  await phone.shareIntoApp(sample('timetable.pdf'));

  await expect(phone.getByText('Only staff can post')).toBeVisible();
});

test('a 150 MB video is refused with the 100 MB limit', async ({ openPhone }) => {
  const phone = await openPhone((await physics()).staff);
  await phone.getByRole('button', { name: 'New notice' }).tap();

  await phone.pickFile(
    phone.getByRole('button', { name: 'Gallery' }),
    paddedTo(150 * MB, sample('clip-with-gps.mp4')),
  );

  await expect(phone.getByText('This video is too large. The limit is 100 MB.')).toBeVisible();
});
