import { PDFDocument } from 'pdf-lib';
import { afterAll, expect, test } from 'vitest';
import { startThrowawayServer } from './throwawayServer';

const server = await startThrowawayServer();
afterAll(server.close);

const TWO_PAGES = '<p>One</p><p style="break-before: page">Two</p>';

async function printOnA4(html) {
  const request = { method: 'POST', headers: { 'content-type': 'text/html' }, body: html };
  const reply = await fetch(`${server.url}/dev/print?width=595&height=842`, request);
  return PDFDocument.load(await reply.arrayBuffer());
}

test('each page of the HTML is printed on the paper asked for', async () => {
  const a4 = { width: expect.closeTo(595, -1), height: expect.closeTo(842, -1) };

  const pdf = await printOnA4(TWO_PAGES);

  expect(pdf.getPages().map((page) => page.getSize())).toEqual([a4, a4]);
});

test('scripts in the HTML do not run', async () => {
  const pdf = await printOnA4(`<script>document.write('${TWO_PAGES}')</script>`);

  expect(pdf.getPageCount()).toBe(1);
});
