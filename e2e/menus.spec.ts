import type { Locator } from '@playwright/test';
import { expect, physics, test } from './support';

/**
 * The second tap goes to the same spot, whatever is there by then. The test moves the phone's clock
 * between the two, so that they are a double tap on a slow computer too.
 */
async function doubleTap(target: Locator) {
  const phone = target.page();
  const tapTheSpot = () => phone.mouse.down().then(() => phone.mouse.up());
  await target.hover();
  await phone.clock.pauseAt(Date.now() + 10_000);
  await tapTheSpot();
  await phone.clock.runFor(200);
  await tapTheSpot();
  await phone.clock.resume();
  await expect(phone.getByTestId('tap-shield')).toBeHidden();
}

// A student's menu is short, so the second tap falls on the backdrop.
test('a double tap on ⋯ leaves the menu open', async ({ openPhone }) => {
  const { staff, ug } = await physics();
  await staff.post({ title: 'Lab moved' });
  const phone = await openPhone(ug, { clockCanPause: true });

  await doubleTap(phone.getByRole('button', { name: 'Actions for Lab moved' }));
  await phone.getByRole('menuitem', { name: 'Copy text' }).tap();

  await expect(phone.getByRole('status')).toHaveText(/copied/i);
});

test('a double tap on Delete does not answer its question', async ({ openPhone }) => {
  const { staff } = await physics();
  await staff.post({ title: 'Lab moved' });
  const phone = await openPhone(staff, { clockCanPause: true });
  await phone.getByRole('button', { name: 'Actions for Lab moved' }).tap();

  await doubleTap(phone.getByRole('menuitem', { name: 'Delete' }));

  expect(await staff.board()).toHaveLength(1);
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect.poll(staff.board).toEqual([]);
});

test("an action's toast leaves the New notice button uncovered", async ({ openPhone }) => {
  const { staff } = await physics();
  await staff.post({ title: 'Lab moved' });
  const phone = await openPhone(staff);
  await phone.getByRole('button', { name: 'Actions for Lab moved' }).tap();

  await phone.getByRole('menuitem', { name: 'Copy text' }).tap();

  const toast = await phone.getByRole('status').boundingBox();
  const button = await phone.getByRole('button', { name: 'New notice' }).boundingBox();
  expect(toast!.y + toast!.height).toBeLessThan(button!.y);
});
