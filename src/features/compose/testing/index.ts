/** What staff do in Compose, and what it leaves on the phone and the server. */
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAppAs, ownerOf } from '../../../../dev/testing/app';
import { device } from '../../../shared/device';

export const button = (name) => screen.findByRole('button', { name });
export const tap = async (name) => fireEvent.press(await button(name));
export const tapItem = async (name) =>
  fireEvent.press(await screen.findByRole('menuitem', { name }));
export const tapSpace = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));
export const field = (label) => screen.findByLabelText(label);
export const write = async (label, text) => fireEvent.changeText(await field(label), text);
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
  await write('Title', title);
  await tap('Post');
  await screen.findByText('Notice posted');
  return (await staff.board())[0];
}

function filesUnder(folder) {
  if (!existsSync(folder)) return [];
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

const storageFolder = () => fileURLToPath(device().files.uriOf('.'));

/** Every file in the app's own storage, and in the system's temporary folder. */
export const storedFiles = () => filesUnder(storageFolder());
export const temporaryFiles = () => filesUnder(join(storageFolder(), '../temporary'));
