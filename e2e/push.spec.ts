import { expect, physics, test } from './support';

test("a push reaches the notice's space and no other", async ({ openPhone }) => {
  const { staff, ug, pg } = await physics();
  const [ugPhone, pgPhone] = await Promise.all([openPhone(ug), openPhone(pg)]);
  await Promise.all([ugPhone.registeredForPush(), pgPhone.registeredForPush()]);

  await staff.post({ title: 'Lab moved', spaces: ['ug'] });
  await staff.post({ title: 'Thesis deadline', spaces: ['pg'] });

  await expect.poll(ugPhone.pushes).toMatchObject([{ title: 'Lab moved' }]);
  await expect.poll(pgPhone.pushes).toMatchObject([{ title: 'Thesis deadline' }]);
});

test('tapping a push opens its notice', async ({ openPhone }) => {
  const { staff, ug } = await physics();
  const phone = await openPhone(ug);
  await phone.registeredForPush();
  const notice = await staff.post({ title: 'Lab moved' });

  await phone.tapPush(notice.id);

  await expect(phone.getByRole('heading', { name: 'Lab moved' })).toBeVisible();
});
