import { expect, test } from 'vitest';
import { noticeTextSchema, profileChangesSchema, textLength, verifyRequestSchema } from '.';

const noticeWith = (fields) =>
  noticeTextSchema.safeParse({ title: 'Lab moved', body: '', spaces: ['ug'], ...fields });
const messageOf = (result) => result.error.issues[0].message;

test('length counts code points after trimming', () => {
  expect(textLength('  😮😮 ')).toBe(2);
});

test('a title of 120 emoji is within the limit', () => {
  expect(noticeWith({ title: '😮'.repeat(120) }).success).toBe(true);
});

test('an overlong title is refused with the limit', () => {
  expect(messageOf(noticeWith({ title: 'a'.repeat(121) }))).toBe(
    'The title can have at most 120 characters.',
  );
});

test('a title of invisible characters is empty', () => {
  expect(messageOf(noticeWith({ title: '\u200b \u00a0' }))).toBe("The title can't be empty.");
});

test('a title pasted over two lines becomes one line', () => {
  expect(noticeWith({ title: 'Lab\r\nmoved' }).data.title).toBe('Lab moved');
});

test('a pasted body keeps its lines and loses control characters', () => {
  expect(noticeWith({ body: 'Room\u0000 214\r\nat 9\vsharp' }).data.body).toBe(
    'Room 214\nat 9\nsharp',
  );
});

test('a space chosen twice counts once', () => {
  expect(noticeWith({ spaces: ['pg', 'ug', 'pg'] }).data.spaces).toEqual(['ug', 'pg']);
});

test('an email matches whatever its case and surrounding spaces', () => {
  expect(verifyRequestSchema.parse({ email: ' Mira@Example.EDU ', code: '123456' }).email).toBe(
    'mira@example.edu',
  );
});

test("an email's apostrophe may be the curly one that keyboards put in", () => {
  expect(verifyRequestSchema.parse({ email: 'o’brien@example.edu', code: '123456' }).email).toBe(
    "o'brien@example.edu",
  );
});

test('a pasted sign-in code may hold spaces and start with 0', () => {
  expect(verifyRequestSchema.parse({ email: 'mira@example.edu', code: ' 012 345\n' }).code).toBe(
    '012345',
  );
});

test('a phone number copied from a contact card loses its invisible marks', () => {
  expect(profileChangesSchema.parse({ phone: '\u202a+44 (20) 7946-0000\u202c' }).phone).toBe(
    '+44 (20) 7946-0000',
  );
});

test('a blank phone number clears it', () => {
  expect(profileChangesSchema.parse({ phone: ' ' })).toEqual({ phone: null });
});
