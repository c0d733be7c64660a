import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { processColor } from 'react-native';
import {
  goOffline,
  goOnline,
  physics,
  sample,
  see,
  seeNo,
  tap,
  type,
} from '../../../../dev/testing/app';
import { goBack, openLiveAppAs, openNotice } from '../../../../dev/testing/reading';
import { device } from '../../../shared/device';
import { draftFile, queued } from '../../../shared/offline/queue/testing/requests';
import { endSession } from '../../../shared/session';
import { blankPdfOf } from '../../../../dev/testing/device/media';
import { A4 } from '../../../shared/device/media';
import {
  findProgress,
  holdDownloads,
  studentOpens,
  studentReads,
  studentSeesCard,
} from './testing';

const timetable = sample('timetable.pdf');
const damagedPdf = { name: 'Damaged.pdf', bytes: Buffer.from('%PDF-1.7\n') };
const openFullScreen = () => tap(/full screen/);

async function threePagePdf(name) {
  return { ...(await blankPdfOf('<img><img><img>', A4)), name };
}

async function enterPassword(password) {
  await type('Password', password);
  await tap('Unlock');
}

describe('a file on its way', () => {
  test('shows how far it has come', async () => {
    const downloads = holdDownloads();
    await studentOpens(timetable);

    await downloads.reportProgress(timetable.bytes.length / 2);

    expect(await findProgress('Loading')).toHaveAccessibilityValue({ now: 50 });
    downloads.release();
    await see('38 KB · Available offline');
  });

  test('needs a connection, and comes by itself with one', async () => {
    const { notice } = await studentSeesCard(timetable);
    await goOffline();
    await openNotice(notice);
    await see('38 KB · Needs a connection');

    await goOnline();

    await see('2 pages');
  });

  test('can be fetched again after it was cut short', async () => {
    const download = jest
      .spyOn(device().transfers, 'download')
      .mockRejectedValue(new Error('Reset'));
    await studentOpens(timetable);
    await see(/The download didn't finish/);
    download.mockRestore();

    await tap('Retry');

    await see('2 pages');
  });
});

describe('a PDF', () => {
  test('of a notice that is not sent yet shows from the phone', async () => {
    const { staff } = await physics();
    await openLiveAppAs(staff);
    await goOffline();
    await queued.post({ title: 'Seating', file: await draftFile() });

    await openNotice({ title: 'Seating' });

    await see('2 pages');
  });

  test('is not mistaken for another of the same name', async () => {
    const { staff } = await studentReads(timetable);
    await goBack();

    await openNotice(
      await staff.post({ title: 'Resits', file: await threePagePdf(timetable.name) }),
    );

    await see('3 pages');
  });

  test('says which page is in view full screen', async () => {
    await studentReads(timetable);
    await openFullScreen();
    await see('Page 1 of 2');

    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2);

    await see('Page 2 of 2');
  });

  test('with a password opens after a wrong one and then the right one', async () => {
    await studentReads(sample('locked.pdf'));
    await see('This PDF has a password');
    await openFullScreen();

    await enterPassword('chemistry');
    await see("That password isn't right. Try again.");
    await enterPassword('physics');

    await see('Page 1 of 2');
  });

  test('that is damaged is offered to another app', async () => {
    await studentReads(damagedPdf);
    await see("This PDF can't be shown here.");

    await tap('Open in another app');

    await waitFor(() => expect(device().sharing.shareFile).toHaveBeenCalled());
  });
});

describe('the full screen', () => {
  async function studentReadsFullScreen() {
    const scene = await studentReads(timetable);
    await openFullScreen();
    await see('Page 1 of 2');
    return scene;
  }

  test('closes when its notice is deleted', async () => {
    const { staff, notice } = await studentReadsFullScreen();

    await staff.deleteNotice(notice);

    await see('This notice is no longer here');
  });

  test('closes when the file is taken off the notice', async () => {
    const { staff, notice } = await studentReadsFullScreen();

    await staff.edit(notice, { fileKey: null });

    await see(notice.title);
    await seeNo(timetable.name);
  });

  test('shows the file that replaces its own', async () => {
    const { staff, notice } = await studentReadsFullScreen();
    const { fileKey } = await staff.upload(await threePagePdf('Corrected.pdf'));

    await staff.edit(notice, { fileKey });

    await see('Page 1 of 3');
  });

  test('tries a file again after it failed', async () => {
    await studentReadsFullScreen();
    fireEvent(screen.getByTestId('pdf-view'), 'error', 'unreadable');

    await tap('Retry');

    await see('Page 1 of 2');
  });
});

describe('an image', () => {
  const image = sample('transparent.png');
  const picture = () => screen.getByLabelText(image.name);
  const load = (source) => fireEvent(picture(), 'load', { nativeEvent: { source } });

  test('lies on white, so that a transparent one is readable', async () => {
    await studentReads(image);

    await openFullScreen();

    expect(picture()).toHaveProp('backgroundColor', processColor('white'));
  });

  test('keeps its shape full screen', async () => {
    await studentReads(image);
    await openFullScreen();

    load({ width: 3000, height: 1000 });

    const { width, height } = picture().props.style;
    expect(width / height).toBe(3);
  });

  test('that cannot be decoded says so', async () => {
    await studentReads(image);

    fireEvent(picture(), 'error', { nativeEvent: { error: 'Cannot decode' } });

    await see("This image can't be shown here.");
  });

  test('leaves no copy in the image caches after sign-out', async () => {
    await studentReads(image);
    const clearMemory = jest.spyOn(Image, 'clearMemoryCache');
    const clearDisk = jest.spyOn(Image, 'clearDiskCache');

    await endSession();

    expect(clearMemory).toHaveBeenCalled();
    expect(clearDisk).toHaveBeenCalled();
  });
});
