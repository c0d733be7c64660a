import { screen, waitFor, within } from '@testing-library/react-native';
import { ownerOf, studentOf, tap } from '../../../../dev/testing/app';
import { openLiveAppAs, openNotice } from '../../../../dev/testing/reading';

export const QUESTION = 'Which room?';
export const REFUSAL = { code: 'forbidden', message: 'Only staff can do that.' };

/** "Lab moved", posted to two UG students. */
export async function boardWithNotice() {
  const staff = await ownerOf('Physics');
  const [mira, tom, notice] = await Promise.all([
    studentOf(staff, 'ug', 'Mira Patel'),
    studentOf(staff, 'ug', 'Tom Berg'),
    staff.post({ title: 'Lab moved', body: 'It is in Room 214.' }),
  ]);
  return { staff, mira, tom, notice };
}

export async function openNoticeAs(person) {
  await openLiveAppAs(person);
  await openNotice({ title: 'Lab moved' });
}

export const openMenuOf = (name) => tap(`Actions for ${name}`);

export async function chooseFor(name, action) {
  await openMenuOf(name);
  await tap(action, 'menuitem');
}

export async function menuLabels() {
  const items = await screen.findAllByRole('menuitem');
  return items.map((item) => within(item).getAllByText(/\w/)[0].props.children);
}

export const seeNoMenu = () => waitFor(() => expect(screen.queryByTestId('menu')).toBeNull());

/** Waits until what the server says matches. */
export const serverHas = (read, expected) =>
  waitFor(async () => expect(await read()).toMatchObject(expected));
