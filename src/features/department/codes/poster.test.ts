import { posterHtml } from './poster';

const spaceCode = { space: 'ug', code: '7KQ4M9XTRB', memberCount: 0 };

test("markup in a department's name stays text", async () => {
  const html = await posterHtml('R&D <b>Lab</b>', spaceCode);

  expect(html).toContain('R&amp;D &lt;b&gt;Lab&lt;/b&gt;');
});

test('the QR code starts four squares in from its white edge', async () => {
  const html = await posterHtml('Physics', spaceCode);

  expect(html).toContain('<path stroke="#000000" d="M4 4.5h7');
});
