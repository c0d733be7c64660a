import { splitAtLinks } from './links';

const linksIn = (text) => splitAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ['See https://example.edu/lab.', 'https://example.edu/lab'],
  ['(at http://example.edu/a?b=1&c=2)', 'http://example.edu/a?b=1&c=2'],
  ['https://example.edu/wiki/Spin_(physics), then', 'https://example.edu/wiki/Spin_(physics)'],
  ['Visit www.example.edu!', 'https://www.example.edu'],
  ['Www.example.edu has more', 'https://Www.example.edu'],
  ['Fill in forms.example.com/Ab12', 'https://forms.example.com/Ab12'],
  ['Write to exams@example.edu.', 'mailto:exams@example.edu'],
])('finds the link in "%s"', (text, href) => {
  expect(linksIn(text)).toEqual([href]);
});

test.each([
  'B.Tech and M.Sc',
  'B.Tech/M.Tech',
  'b.tech/m.tech',
  'Run main.py from notes.zip',
  'file:///etc/hosts',
])('finds no link in "%s"', (text) => {
  expect(linksIn(text)).toEqual([]);
});

test('the runs add up to the text as it was written', () => {
  const text = 'İstanbul 😮 期末:\n\n  https://example.edu/É  and\tmore';

  expect(
    splitAtLinks(text)
      .map((run) => run.text)
      .join(''),
  ).toBe(text);
});
