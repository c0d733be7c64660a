import { expect, physics, studentOf, test } from './support';

test('a hidden comment leaves other students, and its author sees it marked', async ({
  openPhone,
}) => {
  const { staff, ug: author } = await physics();
  const classmate = await studentOf(staff, 'ug');
  await author.comment(await staff.post({ title: 'Lab moved' }), 'Selling answers');
  const phones = await Promise.all([openPhone(staff), openPhone(author), openPhone(classmate)]);
  const [staffPhone, authorPhone, classmatePhone] = phones;
  for (const phone of phones) {
    await phone.getByText('Lab moved').tap();
    await expect(phone.getByText('Selling answers')).toBeVisible();
  }

  await staffPhone.getByRole('button', { name: "Actions for Mira Patel's comment" }).tap();
  await staffPhone.getByRole('menuitem', { name: 'Hide' }).tap();

  await expect(classmatePhone.getByText('Selling answers')).toBeHidden();
  await expect(authorPhone.getByText('Hidden', { exact: true })).toBeVisible();
  await expect(authorPhone.getByText('Selling answers')).toBeVisible();
});
