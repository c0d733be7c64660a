import { fileRefusals, MB } from '@pinweek/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytesOf, prepare, sample, sampleOfSize } from './testing/samples';

test.each([
  ['timetable.pdf', 'pdf', 'application/pdf', null],
  ['locked.pdf', 'pdf', 'application/pdf', null],
  ['sideways-with-gps.jpg', 'image', 'image/jpeg', null],
  ['transparent.png', 'image', 'image/png', null],
  ['png-named-as.jpg', 'image', 'image/png', null],
  ['voice.mp3', 'audio', 'audio/mpeg', 3],
  ['voice.m4a', 'audio', 'audio/mp4', 3],
  ['voice-mp42-brand.m4a', 'audio', 'audio/mp4', 3],
  ['voice.opus', 'audio', 'audio/ogg', 3],
  ['voice-recorded-live.webm', 'audio', 'audio/webm', 3],
  ['clip-with-gps.mp4', 'video', 'video/mp4', 3],
  ['clip-in-fragments.mp4', 'video', 'video/mp4', 3],
  ['clip-with-gps.mov', 'video', 'video/quicktime', 3],
  ['clip-with-gps.webm', 'video', 'video/webm', 3],
])('%s is %s of type %s', async (name, kind, mime, durationSec) => {
  expect(await prepare(sample(name))).toMatchObject({ kind, mime, durationSec });
});

test.each([
  ['empty.pdf', fileRefusals.empty],
  ['web-page-named-as.pdf', fileRefusals.unsupported],
  ['photo.heic', fileRefusals.unsupported],
])('%s is refused with the cause', async (name, message) => {
  await expect(prepare(sample(name))).rejects.toThrow(message);
});

test.each([
  ['a byte order mark', '\xef\xbb\xbf'],
  ['blank lines', '\r\n\r\n'],
  ["a web server's warning", `<b>Warning</b>: ${'headers already sent '.repeat(40)}\n`],
])('a PDF that starts with %s is a PDF', async (_, junk) => {
  expect(await prepare(bytesOf(junk, sample('timetable.pdf')))).toMatchObject({ kind: 'pdf' });
});

test('a voice note with the 3GP brand is audio', async () => {
  const note = sample('voice.m4a');
  note.write('3gp4', 8);

  expect(await prepare(note)).toMatchObject({ kind: 'audio', extension: 'm4a' });
});

test('an MP3 with padding after its tag is audio', async () => {
  const voice = sample('voice.mp3');
  const soundStart = voice.indexOf(0xff);
  const padded = bytesOf(
    voice.subarray(0, soundStart),
    Buffer.alloc(700),
    voice.subarray(soundStart),
  );

  expect(await prepare(padded)).toMatchObject({ mime: 'audio/mpeg', durationSec: 3 });
});

test.each([
  ['sideways-with-gps.jpg', 2, '\xff\xfe\0\x02'],
  ['transparent.png', 33, '\0\0\0\0IDAT\0\0\0\0'],
  ['clip-with-gps.mp4', 32, '\0\0\0\x08free'],
])('%s is refused when it is stuffed with empty parts', async (name, position, emptyPart) => {
  const whole = sample(name);
  const stuffed = bytesOf(
    whole.subarray(0, position),
    emptyPart.repeat(200_000),
    whole.subarray(position),
  );

  await expect(prepare(stuffed)).rejects.toThrow(fileRefusals.damaged);
});

const LIMITS = [
  ['timetable.pdf', 25],
  ['transparent.png', 10],
  ['voice-mp42-brand.m4a', 20],
];

test.each(LIMITS)('%s is accepted at exactly %i MB', async (name, limit) => {
  expect(await prepare(sampleOfSize(name, limit * MB))).toHaveProperty('kind');
});

test.each([...LIMITS, ['voice.mp3', 20]])('%s is refused past %i MB', async (name, limit) => {
  await expect(prepare(sampleOfSize(name, limit * MB + 1))).rejects.toThrow(`is ${limit} MB`);
});

const REWRITTEN = [
  'sideways-with-gps.jpg',
  'transparent.png',
  'clip-with-gps.mp4',
  'clip-with-gps.mov',
  'clip-with-gps.webm',
  'voice.m4a',
];

test.each(REWRITTEN)('%s is refused as incomplete when it is cut short', async (name) => {
  const whole = sample(name);

  for (const length of [whole.length >> 1, whole.length - 20]) {
    await expect(prepare(whole.subarray(0, length))).rejects.toThrow(fileRefusals.damaged);
  }
});

test('a file with corrupt headers is accepted or refused, and never fails otherwise', async () => {
  // Negative positions count from the end, where a video keeps its headers.
  const corruption = fc.tuple(fc.integer({ min: -3000, max: 600 }), fc.nat(255));
  const corruptions = fc.array(corruption, { minLength: 10, maxLength: 40 });
  const names = fc.constantFrom(...REWRITTEN, 'voice.mp3', 'voice.opus');

  const isHandled = fc.asyncProperty(names, corruptions, async (name, changes) => {
    const bytes = sample(name);
    for (const [position, byte] of changes) bytes[(position + bytes.length) % bytes.length] = byte;

    const outcome = await prepare(bytes).then(
      () => 'accepted',
      (error) => error.message,
    );

    expect(['accepted', fileRefusals.damaged, fileRefusals.unsupported]).toContain(outcome);
  });
  await fc.assert(isHandled, { seed: 7, numRuns: 300 });
});
