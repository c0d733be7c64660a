import { test as base, expect } from '@playwright/test';
import { launchOptions } from '../../dev/chromium';
import type { Person } from '../../dev/testing/people';
import { createCamera, type Camera } from './camera';
import { openPhone, type Phone, type PhoneOptions } from './phone';

export { expect };
export * from '../../dev/testing/files';
export * from '../../dev/testing/people';
export { qrCodeFor } from './camera';

interface Fixtures {
  /** Opens the app on a new phone: signed in as this person, or signed out. */
  openPhone(person?: Person | null, options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures, { camera: Camera }>({
  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const camera = createCamera();
      await provide(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, provide) => provide(launchOptions(camera.flags)),
    { scope: 'worker' },
  ],

  async openPhone({ browser, camera }, provide) {
    const phones: Phone[] = [];
    await provide(async (person = null, options) => {
      const phone = await openPhone(browser, person, options);
      phones.push(phone);
      return phone;
    });

    await Promise.all(phones.map((phone) => phone.erase()));
    camera.cover();
    expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
  },
});
