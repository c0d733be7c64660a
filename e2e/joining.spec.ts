import { expect, newcomer, ownerOf, qrCodeFor, test } from './support';
import type { Phone } from './support/phone';

/** A picture of the staff's whole screen, as a student's camera would see it. */
async function holdUpCode(staffPhone: Phone, space: string) {
  await staffPhone.getByRole('button', { name: 'QR codes' }).tap();
  await staffPhone.getByRole('button', { name: `${space} QR code` }).tap();
  await expect(staffPhone.getByText('Scan with Pinweek to join')).toBeVisible();
  return staffPhone.screenshot();
}

test('creating a department shows a QR code for UG, PG and Alumni', async ({ openPhone }) => {
  const phone = await openPhone(await newcomer('staff'));

  await phone.getByLabel('Department name').fill('Physics');
  await phone.getByRole('button', { name: 'Create department' }).tap();

  const cards = phone.getByRole('button').filter({ has: phone.getByLabel(/ QR code$/) });
  await expect(cards).toContainText(['UG', 'PG', 'Alumni']);
});

test("a student who scans the PG code on the staff's screen lands on the PG board", async ({
  openPhone,
  camera,
}) => {
  const staff = await ownerOf('Physics');
  await staff.post({ title: 'Thesis deadlines', spaces: ['pg'] });
  await staff.post({ title: 'Lab moved', spaces: ['ug'] });
  await camera.pointAt(await holdUpCode(await openPhone(staff), 'PG'));

  const phone = await openPhone(await newcomer('student'));
  const question = phone.getByRole('dialog', { name: 'Join Physics?' });
  await expect(question).toContainText('Postgraduates');
  await question.getByRole('button', { name: 'Join' }).tap();

  await expect(phone.getByRole('heading', { name: 'Physics', exact: true })).toBeVisible();
  await expect(phone.getByTestId('notice-card')).toHaveText([/Thesis deadlines/]);
});

test('scanning a code that was regenerated says that it is no longer valid', async ({
  openPhone,
  camera,
}) => {
  const staffPhone = await openPhone(await ownerOf('Physics'));
  await camera.pointAt(await holdUpCode(staffPhone, 'UG'));
  await staffPhone.getByRole('button', { name: 'Close' }).tap();
  await staffPhone.getByRole('button', { name: 'Regenerate the UG code' }).tap();
  await staffPhone.getByRole('dialog').getByRole('button', { name: 'Regenerate' }).tap();
  await expect(staffPhone.getByText('The UG space has a new code')).toBeVisible();

  const phone = await openPhone(await newcomer('student'));

  await expect(
    phone.getByText('This code is no longer valid — ask staff for a new one.'),
  ).toBeVisible();
});

test('somebody who picked "I\'m staff" and scans a student code gets a student\'s rights only', async ({
  openPhone,
  camera,
}) => {
  const staff = await ownerOf('Physics');
  const notice = await staff.post({ title: 'Lab moved' });
  await camera.pointAt(await qrCodeFor(await staff.joinCode('ug')));
  const person = await newcomer('staff');
  const phone = await openPhone(person);

  await phone.getByRole('button', { name: 'Join with a code' }).tap();
  await phone.getByRole('dialog').getByRole('button', { name: 'Join' }).tap();

  await expect(phone.getByText('Lab moved')).toBeVisible();
  await expect(phone.getByLabel('New notice')).toHaveCount(0);
  await expect(phone.getByLabel('QR codes')).toHaveCount(0);
  await expect(person.deleteNotice(notice)).rejects.toThrow('403');
});
