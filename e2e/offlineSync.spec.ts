import { expect, physics, sample, test } from './support';

test('a post and a hide made offline both arrive, once, on reconnecting', async ({ openPhone }) => {
  const { staff, ug } = await physics();
  const exams = await staff.post({ title: 'Exam timetable' });
  await ug.comment(exams, 'Selling answers');
  const [phone, studentPhone] = await Promise.all([openPhone(staff), openPhone(ug)]);
  await phone.getByText('Exam timetable').tap();
  await expect(phone.getByText('Selling answers')).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).tap();
  await phone.goOffline();

  await phone.getByRole('button', { name: 'New notice' }).tap();
  await phone.getByLabel('Title').fill('Lab moved');
  await phone.pickFile(
    phone.getByRole('button', { name: 'Gallery' }),
    sample('sideways-with-gps.jpg'),
  );
  await expect(phone.getByRole('button', { name: 'Remove' })).toBeVisible();
  await phone.getByRole('button', { name: 'Post', exact: true }).tap();

  await phone.getByText('Exam timetable').tap();
  await phone.getByRole('button', { name: "Actions for Mira Patel's comment" }).tap();
  await phone.getByRole('menuitem', { name: 'Hide' }).tap();
  await phone.getByRole('button', { name: 'Back' }).tap();

  await phone.getByRole('button', { name: 'Pending sync, 2 waiting' }).tap();
  const pills = (state: string) =>
    phone.getByText(state, { exact: true }).filter({ visible: true });
  await expect(pills('Queued')).toHaveCount(2);

  await phone.goOnline();

  await expect(pills('Done')).toHaveCount(2);
  await expect(studentPhone.getByText('Lab moved')).toHaveCount(1);
  expect(await ug.board()).toMatchObject([{ attachment: { kind: 'image' } }, { id: exams.id }]);
  expect(await ug.comments(exams)).toMatchObject([{ status: 'hidden' }]);
});
