import { act, screen, waitFor } from '@testing-library/react-native';
import { MB } from '@pinweek/contract';
import { paddedTo, physics, sample, see } from '../../../../../dev/testing/app';
import { players } from '../../../../../dev/testing/jest/players';
import { openLiveAppAs, openNotice } from '../../../../../dev/testing/reading';
import { device } from '../../../../shared/device';

export const tooLargeToKeep = () => paddedTo(26 * MB, sample('clip-with-gps.mp4'));

export const player = () => players.at(-1);

export async function studentSeesCard(file) {
  const { staff, ug } = await physics();
  const notice = await staff.post({ file });
  await openLiveAppAs(ug);
  return { staff, ug, notice };
}

export async function studentOpens(file) {
  const scene = await studentSeesCard(file);
  await openNotice(scene.notice);
  return scene;
}

/** Resolves once the file is on the phone. */
export async function studentReads(file) {
  const scene = await studentOpens(file);
  await see(/Available offline/);
  return scene;
}

export const findProgress = (name: string) => screen.findByRole('progressbar', { name });

/** From now on each download waits for `release`. */
export function holdDownloads() {
  const { download } = device().transfers;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = jest.spyOn(device().transfers, 'download').mockImplementation(async (transfer) => {
    await released;
    await download(transfer);
  });

  async function reportProgress(bytesDone: number) {
    await waitFor(() => expect(held).toHaveBeenCalled());
    await act(async () => held.mock.lastCall[0].onProgress(bytesDone));
  }
  return { release, reportProgress };
}
