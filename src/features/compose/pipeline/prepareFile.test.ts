import { fileRefusals, MB } from '@pinweek/contract';
import fc from 'fast-check';
import { paddedTo, sample } from '../../../../dev/testing/files';
import { ownerOf } from '../../../../dev/testing/people';
import { temporaryFile } from '../../../../dev/testing/phone';
import { device } from '../../../shared/device';
import { ShownError } from '../../../shared/utils/errors';
import { encoder } from '../testing/imageManipulator';
import { prepareFile } from './prepareFile';

jest.mock('expo-image-manipulator', () => jest.requireActual('../testing/imageManipulator'));

const clip = sample('clip-with-gps.mp4');
const fileOf = (name, ...parts) => ({
  name,
  bytes: Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))),
});

function prepare(file, picked = {}) {
  const context = { folder: 'work', signal: new AbortController().signal, onProgress() {} };
  return prepareFile({ uri: temporaryFile(file), name: file.name, ...picked }, context);
}

async function upload(staff, { name, path }) {
  return staff.upload({ name, bytes: await device().files.read(path) });
}

const compressorGives = (file) => device().compressVideo.mockResolvedValue(temporaryFile(file));

describe('the phone and the server agree', () => {
  test.each([
    ['timetable.pdf', 'pdf', 'application/pdf'],
    ['locked.pdf', 'pdf', 'application/pdf'],
    ['sideways-with-gps.jpg', 'image', 'image/jpeg'],
    ['transparent.png', 'image', 'image/png'],
    ['png-named-as.jpg', 'image', 'image/png'],
    ['voice.mp3', 'audio', 'audio/mpeg'],
    ['voice.m4a', 'audio', 'audio/mp4'],
    ['voice-mp42-brand.m4a', 'audio', 'audio/mp4'],
    ['voice.opus', 'audio', 'audio/ogg'],
    ['voice-recorded-live.webm', 'audio', 'audio/webm'],
    ['clip-with-gps.mp4', 'video', 'video/mp4'],
    ['clip-in-fragments.mp4', 'video', 'video/mp4'],
    ['clip-with-gps.mov', 'video', 'video/quicktime'],
    ['clip-with-gps.webm', 'video', 'video/webm'],
  ])('that %s is %s, whatever its name', async (sampleName, kind, mime) => {
    const name = 'Lab #2 [final] 75%.pdf';

    const prepared = await prepare({ ...sample(sampleName), name });

    expect(prepared).toMatchObject({ kind, mime, name });
    expect(await upload(await ownerOf('Physics'), prepared)).toMatchObject({ kind, mime, name });
  });

  test('on any recording that was cut short', async () => {
    const staff = await ownerOf('Physics');
    const names = fc.constantFrom(
      'voice.mp3',
      'voice.m4a',
      'voice.opus',
      'clip-with-gps.mov',
      'clip-with-gps.webm',
      'clip-in-fragments.mp4',
    );

    const agree = fc.asyncProperty(
      names,
      fc.integer({ min: 5, max: 99 }),
      async (name, percent) => {
        const { bytes } = sample(name);
        const cut = { name, bytes: bytes.subarray(0, Math.floor((bytes.length * percent) / 100)) };
        const [onPhone, onServer] = await Promise.allSettled([prepare(cut), staff.upload(cut)]);
        expect(onPhone.status).toBe(onServer.status);
      },
    );

    await fc.assert(agree, { seed: 7, numRuns: 40 });
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', sample('empty.pdf'), fileRefusals.empty],
    ['a web page named as a PDF', sample('web-page-named-as.pdf'), fileRefusals.unsupported],
    [
      'an archive that holds a PDF',
      fileOf('a.zip', 'PK\x03\x04', sample('timetable.pdf').bytes),
      fileRefusals.unsupported,
    ],
    ['a tagged FLAC song', fileOf('a.mp3', 'ID3\x04\0\0\0\0\0\0fLaC'), fileRefusals.unsupported],
    ['half a video', fileOf('a.mp4', clip.bytes.subarray(0, 9000)), fileRefusals.damaged],
  ])('%s is refused with its cause', async (_, file, message) => {
    await expect(prepare(file)).rejects.toStrictEqual(new ShownError(message));
  });

  test.each([
    ['timetable.pdf', 25],
    ['voice-mp42-brand.m4a', 20],
    ['clip-with-gps.mp4', 100],
  ])('%s may have %i MB, and not a byte more', async (name, limit) => {
    await prepare(paddedTo(limit * MB, sample(name)));

    await expect(prepare(paddedTo(limit * MB + 1, sample(name)))).rejects.toThrow(
      `The limit is ${limit} MB.`,
    );
  });

  test('a file over every limit is refused before it is copied', async () => {
    jest.spyOn(device().files, 'sizeOfUri').mockResolvedValue(4000 * MB);

    await expect(prepare(sample('timetable.pdf'))).rejects.toThrow(fileRefusals.tooLargeForAnyKind);
    expect(await device().files.list('work')).toEqual([]);
  });
});

describe('images', () => {
  test('a HEIC photo becomes a JPEG in name and type', async () => {
    expect(await prepare(sample('photo.heic'))).toMatchObject({
      name: 'photo.jpg',
      mime: 'image/jpeg',
    });
  });

  test('a small photo is drawn afresh at its own size', async () => {
    await prepare(sample('sideways-with-gps.jpg'));

    expect(encoder.saved).toEqual([{ format: 'jpeg', width: 1200, height: 900 }]);
  });

  test('a 14 MB photo is shrunk, and its bitmaps are released', async () => {
    Object.assign(encoder, { width: 8000, height: 6000 });

    await prepare(paddedTo(14 * MB, sample('sideways-with-gps.jpg')));

    expect(encoder).toMatchObject({ saved: [{ width: 2581, height: 1936 }], bitmapsHeld: 0 });
  });

  test('a PNG that does not compress gets fewer pixels, and stays a PNG', async () => {
    Object.assign(encoder, { width: 4000, height: 3000, bytesPerPixel: 4 });

    const { mime, sizeBytes } = await prepare(sample('transparent.png'));

    expect(mime).toBe('image/png');
    expect(sizeBytes).toBeLessThan(10 * MB);
  });

  test('one that the phone cannot decode is refused', async () => {
    encoder.canDecode = false;

    await expect(prepare(sample('photo.heic'))).rejects.toThrow("This image couldn't be opened.");
  });
});

describe('videos', () => {
  test('a compressed MOV becomes an MP4 in name and type', async () => {
    compressorGives(clip);

    const prepared = await prepare(paddedTo(MB, sample('clip-with-gps.mov')), { name: 'Demo.MOV' });

    expect(prepared).toMatchObject({
      name: 'Demo.mp4',
      mime: 'video/mp4',
      sizeBytes: clip.bytes.length,
    });
  });

  test('a picked one is measured before compression, even if its provider hides the size', async () => {
    jest.spyOn(device().files, 'sizeOfUri').mockResolvedValue(null);
    compressorGives(clip);

    await expect(prepare(paddedTo(101 * MB, clip))).rejects.toThrow(fileRefusals.tooLarge('video'));
  });

  test('one that was just recorded is measured only after', async () => {
    compressorGives(clip);

    const { sizeBytes } = await prepare(paddedTo(101 * MB, clip), { isFromCamera: true });

    expect(sizeBytes).toBe(clip.bytes.length);
  });

  const silentClip = fileOf('a.mp4', clip.bytes.toString('latin1').replace('soun', 'text'));

  test.each([
    ['fails', () => device().compressVideo.mockRejectedValue(new Error('No codec.'))],
    ['enlarges it', () => compressorGives(paddedTo(2 * MB, clip))],
    ['drops its sound', () => compressorGives(silentClip)],
  ])('the original is kept if the compressor %s', async (_, misbehave) => {
    misbehave();

    expect(await prepare(paddedTo(MB, clip))).toMatchObject({ sizeBytes: MB });
  });
});

describe('names and durations', () => {
  test("a recording's duration is read from its bytes", async () => {
    expect(await prepare(sample('voice.m4a'))).toMatchObject({ durationSec: 3 });
  });

  test.each([
    ['Résumé “clinic”.PDF', /^Résumé “clinic”\.PDF$/],
    [null, /^Document \d+ \w+\.pdf$/],
  ])('the name %s is kept, or else made up', async (name, expected) => {
    expect((await prepare(sample('timetable.pdf'), { name })).name).toMatch(expected);
  });

  test('a name that is too long for the server is shortened before its extension', async () => {
    const { name } = await prepare(sample('timetable.pdf'), { name: `${'😀'.repeat(300)}.pdf` });

    expect(name).toBe(`${'😀'.repeat(251)}.pdf`);
  });
});
