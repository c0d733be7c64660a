import { readFile } from 'node:fs/promises';
import { MB } from '@pinweek/contract';
import { expect, paddedTo, physics, sample, test } from './support';
import type { Phone } from './support/phone';

const card = (phone: Phone) => phone.getByTestId('notice-card');
const tap = (phone: Phone, name: string) => phone.getByRole('button', { name, exact: true }).tap();

test('a student opens a notice twice and downloads once: staff see 1 view and 1 download', async ({
  openPhone,
}) => {
  const { staff, ug } = await physics();
  const file = { ...sample('timetable.pdf'), name: 'Lab #2 [final] 75%.pdf' };
  await staff.post({ file });
  const [staffPhone, phone] = await Promise.all([openPhone(staff), openPhone(ug)]);

  await card(phone).tap();
  await tap(phone, 'Back');
  await card(phone).tap();
  const [download] = await Promise.all([phone.waitForEvent('download'), tap(phone, 'Download')]);

  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.bytes);
  await expect(card(staffPhone).getByLabel('1 download', { exact: true })).toBeVisible();
  await expect(card(staffPhone).getByLabel('1 view', { exact: true })).toBeVisible();
});

test('a video too large to keep plays as a stream from the server', async ({ openPhone }) => {
  const { staff, ug } = await physics();
  await staff.post({ file: paddedTo(26 * MB, sample('clip-with-gps.mp4')) });
  const phone = await openPhone(ug);
  await card(phone).tap();

  await tap(phone, 'Play video');

  await expect(phone.locator('video')).toHaveAttribute('src', /^http.*\/files\//);
  await expect(phone.locator('video')).not.toHaveJSProperty('currentTime', 0);
});
