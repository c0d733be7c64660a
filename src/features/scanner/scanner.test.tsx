import {
  importPhotos,
  openScanner,
  pagesAreReady,
  printedWords,
  scanFilesOf,
  scanIsAttached,
  shoot,
  staffScanning,
  staffWithPages,
  tapInGrid,
} from './testing/steps';
import { MB } from '@pinweek/contract';
import { waitFor } from '@testing-library/react-native';
import {
  colleagueOf,
  openAppAs,
  ownerOf,
  paddedTo,
  quitApp,
  restartApp,
  sample,
  see,
  tap,
  temporaryFile,
  temporaryFiles,
} from '../../../dev/testing/app';
import { device } from '../../shared/device';

/** A page's photo and its preview. */
const FILES_PER_PAGE = 2;

describe('making the PDF', () => {
  test('Done attaches it to the draft, and leaves no working files', async () => {
    const staff = await staffWithPages('one', 'two');

    await tap('Done');

    await scanIsAttached();
    expect(await scanFilesOf(staff)).toEqual([]);
    expect(temporaryFiles()).toEqual([]);
  });

  test('if the printer fails, Retry works', async () => {
    await staffWithPages('one', 'two');
    device().printer.toPdf.mockRejectedValueOnce(new Error('The PDF took too long.'));
    await tap('Done');
    await see("The PDF wasn't made");

    await tap('Retry');

    await scanIsAttached();
  });

  test('a page that cannot be read is named, and never silently left out', async () => {
    await staffWithPages('one', 'damage');

    await tap('Done');

    await see("The PDF wasn't made");
    await see(/Page 2 couldn't be read/);
  });

  test('one over the size limit is refused, and the pages stay', async () => {
    await staffWithPages('one', 'two');
    const tooLarge = paddedTo(25 * MB + 1, sample('timetable.pdf'));
    device().printer.toPdf.mockResolvedValueOnce(temporaryFile(tooLarge));

    await tap('Done');

    await see(/25 MB/);
    await tap('Back to pages');
    expect(await printedWords()).toEqual(['one', 'two']);
  });

  test('Cancel keeps the pages, and throws away what the printer then finishes', async () => {
    await staffWithPages('one', 'two');
    let finishPrinting;
    device().printer.toPdf.mockReturnValueOnce(
      new Promise((resolve) => (finishPrinting = resolve)),
    );
    await tap('Done');
    await see('Putting the pages together');

    await tap('Cancel');
    finishPrinting(temporaryFile(sample('timetable.pdf')));

    await waitFor(() => expect(temporaryFiles()).toEqual([]));
    expect(await printedWords()).toEqual(['one', 'two']);
  });
});

describe('leaving', () => {
  test('asks first, and Cancel stays', async () => {
    await staffWithPages('one');

    await tap('Back');
    await see('Leave this scan?');
    await tap('Cancel');

    await see('1 of 30 pages');
  });

  test('a discarded scan leaves no files', async () => {
    const staff = await staffWithPages('one');

    await tap('Back');
    await tap('Discard scan');

    await see('Post to');
    expect(await scanFilesOf(staff)).toEqual([]);
  });

  test('a scan kept for later keeps the files of its pages and no others', async () => {
    const staff = await staffWithPages('one', 'two');
    await tapInGrid('Delete page 1');
    await see('1 of 30 pages');

    await tap('Back');
    await tap('Keep for later');

    await waitFor(async () => expect(await scanFilesOf(staff)).toHaveLength(FILES_PER_PAGE));
  });
});

describe('an unfinished scan', () => {
  test('survives a kill in the camera, and is offered at the next Scan', async () => {
    await staffScanning();
    await shoot('one', 'two');
    await see('2 of 30 pages');

    await restartApp();
    await openScanner();

    await see('You have an unfinished scan of 2 pages.');
    await tap('Continue');
    expect(await printedWords()).toEqual(['one', 'two']);
  });

  test('can give way to a new one', async () => {
    await staffWithPages('old');
    await restartApp();
    await openScanner();

    await tap('Discard and start again');
    await importPhotos('new');

    expect(await printedWords()).toEqual(['new']);
  });

  test('loses its stray files at the next launch', async () => {
    const staff = await staffWithPages('one');
    await quitApp();
    await device().files.write(`scans/${staff.user.id}/half-written.jpg`, new Uint8Array(1));

    await restartApp();

    expect(await scanFilesOf(staff)).toHaveLength(FILES_PER_PAGE);
  });

  test('is not shown to another account on the phone', async () => {
    const staff = await staffWithPages('one');
    await quitApp();

    await openAppAs(await colleagueOf(staff));
    await openScanner();

    await see('Scan pages');
    expect(await scanFilesOf(staff)).toHaveLength(FILES_PER_PAGE);
  });

  test('goes with its account', async () => {
    const colleague = await staffScanning(await colleagueOf(await ownerOf('Physics')));
    await importPhotos('one');
    await pagesAreReady();
    await restartApp();

    await tap('Settings', 'tab');
    await tap('Delete account');
    await see('Delete your account?');
    await tap('Delete account');

    await see('Your account was deleted.');
    expect(await scanFilesOf(colleague)).toEqual([]);
  });
});
