import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { layOut } from '../src/features/scanner/pdf/layOut';
import { expect, physics, sample, test } from './support';

const countPages = async (pdf: Uint8Array) => (await PDFDocument.load(pdf)).getPageCount();

test('three pages scanned and one deleted reach a student as a two-page PDF', async ({
  openPhone,
  camera,
}) => {
  const { staff, ug } = await physics();
  const [phone, studentPhone] = await Promise.all([openPhone(staff), openPhone(ug)]);
  const tap = (name: string) => phone.getByRole('button', { name, exact: true }).tap();
  await camera.pointAt(sample('sideways-with-gps.jpg').bytes);
  await tap('New notice');
  await phone.getByLabel('Title').fill('Seating plan');

  await tap('Scan');
  // A browser calls its camera ready before the first frame is in.
  await expect(phone.locator('video')).toHaveJSProperty('readyState', 4);
  await tap('Take photo');
  await tap('Take photo');
  await tap('Take photo');
  await tap('Review 3 pages');
  await expect(phone.getByText('One PDF')).toBeVisible();
  await tap('Delete page 2');
  await expect(phone.getByText('2 of 30 pages')).toBeVisible();
  await tap('Done');
  await tap('Post');

  await studentPhone.getByText('Seating plan').tap();
  const [download] = await Promise.all([
    studentPhone.waitForEvent('download'),
    studentPhone.getByRole('button', { name: 'Download' }).tap(),
  ]);
  expect(await countPages(await readFile(await download.path()))).toBe(2);
});

const A4_TALL = { width: 1556, height: 2200 };
const A4_WIDE = { width: 2200, height: 1556 };
const ODD_SHAPES = [A4_TALL, A4_WIDE, { width: 300, height: 2200 }, { width: 90, height: 90 }];

function blankSheet({ width, height }: typeof A4_TALL) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  return { width, height, uri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

for (const [orientation, usual] of Object.entries({ portrait: A4_TALL, landscape: A4_WIDE })) {
  test(`30 pages, mostly ${orientation}, print on exactly 30 sheets`, async ({ page }) => {
    const shapes = [...ODD_SHAPES, ...Array(30 - ODD_SHAPES.length).fill(usual)];
    const { html, paper } = layOut(shapes.map(blankSheet));

    await page.setContent(html);
    const pdf = await page.pdf({
      width: `${paper.width / 72}in`,
      height: `${paper.height / 72}in`,
    });

    expect(await countPages(pdf)).toBe(30);
  });
}
