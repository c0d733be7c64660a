import { layOut } from './layOut';

const tall = { uri: 'data:,', width: 210, height: 297 };
const wide = { uri: 'data:,', width: 297, height: 210 };

test('the paper is landscape when most pages are', () => {
  expect(layOut([wide, tall, wide]).paper).toEqual({ width: 842, height: 595 });
});

test('the paper is portrait when half of the pages are', () => {
  expect(layOut([wide, tall]).paper).toEqual({ width: 595, height: 842 });
});
