/** What a user does and sees. Each step waits for its part of the screen. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Words = string | RegExp;

export const see = async (text: Words) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const seeNo = (text: Words) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

export async function tap(name: Words, role = 'button') {
  // Nobody taps before the screen has followed their last step.
  await nextTurn();
  // Found and pressed in one turn, so that no reply can disable it in between.
  await waitFor(() => void fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export async function type(label: Words, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
