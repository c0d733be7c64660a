import { expect, test } from 'vitest';
import { joinLink, readJoinCode } from '.';

test.each([
  '7KQ4M9XTRB',
  ' 7kq4m 9xtrb ',
  '7KQ4M-9XTRB',
  '7KQ4M–9XTRB',
  joinLink('7KQ4M9XTRB'),
  'Join Physics on Pinweek: pinweek://join/7kq4m9xtrb today',
])('the code is read from %j', (text) => {
  expect(readJoinCode(text)).toBe('7KQ4M9XTRB');
});

test.each(['', '7KQ4M9XTR', '7KQ4M9XTRBB', '7KQ4M9XTR0', 'https://example.edu/7KQ4M9XTRB'])(
  '%j holds no code',
  (text) => {
    expect(readJoinCode(text)).toBeNull();
  },
);
