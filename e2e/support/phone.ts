import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser, Locator, Page, Route } from '@playwright/test';
import {
  API_URL_KEY,
  PRINTER_URL_KEY,
  STARTS_OFFLINE_KEY,
  TOKEN_KEY,
} from '../../dev/preview/storageKeys';
import type { TestFile } from '../../dev/testing/files';
import { openLink } from '../../dev/testing/link';
import { serverUrl, type Person } from '../../dev/testing/people';
import { previewUrl } from './preview';

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export interface PhoneOptions {
  width?: number;
  height?: number;
  cameraAllowed?: boolean;
  clockCanPause?: boolean;
}

/** A browser context of its own with the app open: a Playwright page, plus what a phone can do. */
export async function openPhone(
  browser: Browser,
  person: Person | null,
  { width = 390, height = 844, cameraAllowed = true, clockCanPause = false }: PhoneOptions = {},
) {
  const link = await openLink(serverUrl());
  const folder = await mkdtemp(path.join(tmpdir(), 'pinweek-phone-'));
  const localStorage = [
    { name: API_URL_KEY, value: link.url },
    { name: PRINTER_URL_KEY, value: serverUrl() },
    ...(person ? savedSignIn(person) : []),
  ];
  const context = await browser.newContext({
    baseURL: previewUrl(),
    viewport: { width, height },
    hasTouch: true,
    isMobile: true,
    permissions: [
      'clipboard-read',
      'clipboard-write',
      'microphone',
      ...(cameraAllowed ? ['camera'] : []),
    ],
    storageState: { cookies: [], origins: [{ origin: previewUrl(), localStorage }] },
  });
  if (clockCanPause) await context.clock.install();

  const page = await context.newPage();
  const faults = watchForFaults(page);
  await page.goto('/');

  return Object.assign(page, {
    faults,
    async goOffline() {
      link.cut();
      await tellNetwork(page, 'offline');
    },
    async goOnline() {
      link.restore();
      await tellNetwork(page, 'online');
    },
    /** Works offline too, as an installed app does. */
    restart: () => page.goto('/'),
    /** Taps something that opens a picker, and picks this file in it. */
    async pickFile(button: Locator, { name, bytes }: TestFile) {
      const file = path.join(folder, name);
      await writeFile(file, bytes);
      const [picker] = await Promise.all([page.waitForEvent('filechooser'), button.tap()]);
      await picker.setFiles(file);
    },
    /** The notifications that are showing. A restart empties them. */
    pushes: () => page.evaluate(() => window.fakePush.tray),
    /** Notices posted before this are not pushed. */
    registeredForPush: () => page.waitForFunction(() => window.fakePush?.token),
    tapPush: (noticeId: string) => page.evaluate((id) => window.fakePush.tap(id), noticeId),
    shareIntoApp: (file: TestFile) => dropFile(page, file),
    /** The app cannot start without Skia's engine, so that is held back until the share is in. */
    async shareIntoClosedApp(file: TestFile) {
      const engine = new Promise<Route>((resolve) =>
        page.route('**/canvaskit.wasm', resolve, { times: 1 }),
      );
      await page.goto('/');
      await dropFile(page, file);
      await (await engine).continue();
    },
    async erase() {
      await context.close();
      link.close();
      await rm(folder, { recursive: true });
    },
  });
}

/** What signing in leaves on a phone. */
function savedSignIn({ token, user }: Person) {
  return [
    { name: TOKEN_KEY, value: token },
    { name: 'pinweek/user/phone', value: JSON.stringify({ version: 1, state: { user } }) },
  ];
}

/** Uncaught errors, and requests to any computer but this one. */
function watchForFaults(page: Page) {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') {
      faults.push(`The app asked for ${request.url()}`);
    }
  });
  return faults;
}

function tellNetwork(page: Page, state: 'online' | 'offline') {
  return page.evaluate(
    ({ key, state }) => {
      localStorage.setItem(key, String(state === 'offline'));
      window.dispatchEvent(new Event(state));
    },
    { key: STARTS_OFFLINE_KEY, state },
  );
}

function dropFile(page: Page, { name, bytes }: TestFile) {
  return page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([file.bytes], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: new Uint8Array(bytes) },
  );
}
