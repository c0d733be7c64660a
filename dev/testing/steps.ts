/** What a user does and sees. Each step waits for its part of the screen. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Words = string | RegExp;

export const see = async (text: Words) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const seeNo = (text: Words) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

export async function tap(name: Words, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label: Words, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
