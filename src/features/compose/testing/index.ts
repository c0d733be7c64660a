/** What staff do in Compose, and what it leaves on the phone and the server. */
import { willPick } from './pickers';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAppAs, ownerOf, tap, type } from '../../../../dev/testing/app';
import { device } from '../../../shared/device';

export * from '../../../../dev/testing/app';
export * from './pickers';

export const button = (name) => screen.findByRole('button', { name });
export const tapItem = (name) => tap(name, 'menuitem');
export const tapSpace = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
export const field = (label) => screen.findByLabelText(label);
export const composeCloses = () =>
  waitFor(() => expect(screen.queryByText('Post to', { hidden: true })).not.toBeOnTheScreen());

/** The owner of a new department, or the given staff, with a new notice open. */
export async function staffComposing(person?) {
  const staff = person ?? (await ownerOf('Physics'));
  await openAppAs(staff);
  await tap('New notice');
  await field('Title');
  return staff;
}

export async function keepDraft() {
  await tap('Close');
  await tap('Keep draft');
  await composeCloses();
}

/** Posts what is on screen, and returns the notice as the server has it. */
export async function postAs(staff, title = 'Lab moved') {
  await type('Title', title);
  await tap('Post');
  await screen.findByText('Notice posted');
  return (await staff.board())[0];
}

export const attachmentIsReady = () => button('Remove');

export async function attach(file, source = 'File') {
  willPick(source.toLowerCase(), file);
  await tap(source);
  await screen.findByText(file.name);
  await attachmentIsReady();
}

/** Makes the next compression stop at 40% until it is cancelled, or told to finish. */
export function holdCompression() {
  let finish;
  device().compressVideo.mockImplementationOnce(
    (uri, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        finish = () => resolve(uri);
        signal.addEventListener('abort', () => reject(new Error('Cancelled.')));
        onProgress(0.4);
      }),
  );
  return () => finish();
}

/** Makes the next upload stop halfway until it is cancelled, or told to go on. */
export function holdUpload() {
  const { transfers, files } = device();
  const { upload } = transfers;
  let goOn;
  jest.spyOn(transfers, 'upload').mockImplementationOnce(async (transfer) => {
    const size = await files.size(transfer.path);
    await new Promise((resolve, reject) => {
      goOn = resolve;
      transfer.signal.addEventListener('abort', () => reject(new Error('Cancelled.')));
      transfer.onProgress(size / 2);
    });
    return upload(transfer);
  });
  return () => goOn();
}
