/** `npm run screenshots`: the README's pictures, from the preview on a freshly seeded server. */
import { chromium, expect, type Browser, type Page } from '@playwright/test';
import { createCamera, type Camera } from '../../e2e/support/camera';
import { openPhone } from '../../e2e/support/phone';
import { buildPreview, servePreview } from '../../e2e/support/preview';
import { launchOptions } from '../chromium';
import { startThrowawayServer } from '../server/throwawayServer';
import { signIn } from './people';

const ANIMATIONS_MS = 1000;

const SEATS = [
  'PH24-001 to 036',
  'PH24-037 to 072',
  'PH24-073 to 108',
  'PH24-109 to 144',
  'PH24-145 to 180',
];
const SHEET_ON_A_DESK = `
  <body style="margin: 0; height: 100vh; display: grid; place-items: center; perspective: 1800px;
               background: radial-gradient(#6b5238, #33261a)">
    <div style="width: 520px; height: 780px; padding: 60px; font: 26px/1.5 serif;
                background: #efebe2; transform: rotateX(14deg) rotateZ(-5deg)">
      <h1 align="center">Seating plan</h1>
      <p>Thursday's electronics lab is in Room 214. Find your bench below.</p>
      <table border="1" cellpadding="14" style="width: 100%; border-collapse: collapse; font: inherit">
        ${SEATS.map((seats, index) => `<tr><td>Bench ${index + 1}<td>${seats}`).join('')}
      </table>
    </div>
  </body>`;

const tap = (phone: Page, name: string | RegExp) =>
  phone.getByRole('button', { name, exact: true }).tap();

async function save(phone: Page, name: string) {
  await phone.waitForTimeout(ANIMATIONS_MS);
  await phone.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function showReading(browser: Browser) {
  const phone = await openPhone(browser, await signIn('staff@example.edu'));
  await phone.getByText('Exam timetable', { exact: true }).waitFor();
  await save(phone, 'board');

  await tap(phone, 'Actions for Exam timetable');
  await save(phone, 'menu');

  await tap(phone, 'Cancel');
  await tap(phone, /^Exams Office.*Exam timetable/);
  await phone.getByText('Available offline').waitFor();
  await save(phone, 'notice');
  await phone.erase();
}

async function showScanning(browser: Browser, camera: Camera) {
  const desk = await browser.newPage({ viewport: { width: 960, height: 1280 } });
  await desk.setContent(SHEET_ON_A_DESK);
  await camera.pointAt(await desk.screenshot());

  const phone = await openPhone(browser, await signIn('staff@example.edu'));
  await tap(phone, 'New notice');
  await tap(phone, 'Scan');
  await expect(phone.locator('video')).toHaveJSProperty('readyState', 4);
  await tap(phone, 'Take photo');
  await tap(phone, 'Review 1 page');
  await phone.getByText('One PDF').waitFor();
  await tap(phone, 'Adjust page 1');
  await save(phone, 'scanner');
  await phone.erase();
}

async function takeScreenshots() {
  const camera = createCamera();
  const [server, browser] = await Promise.all([
    startThrowawayServer({ seeded: true }),
    chromium.launch(launchOptions(camera.flags)),
    buildPreview(),
  ]);
  const preview = await servePreview();
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_PREVIEW_URL = preview.url;

  await showReading(browser);
  await showScanning(browser, camera);

  await browser.close();
  preview.close();
  camera.remove();
  await server.close();
}

void takeScreenshots();
