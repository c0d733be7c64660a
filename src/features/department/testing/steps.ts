import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAppAs } from '../../../../dev/testing/app';

export const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
export const seeNo = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function scan(data) {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'qr', data });
}

export async function seeBoardOf(department) {
  expect(await screen.findByRole('heading', { name: department })).toBeOnTheScreen();
}

export async function openQrCodesAs(staff) {
  await openAppAs(staff);
  await tap('QR codes');
}

export async function openMembersAs(staff, group = 'UG') {
  await openQrCodesAs(staff);
  await tap('Members');
  await screen.findByLabelText('Search members');
  await tap(group, 'radio');
}

export async function openFromSettings(person, row) {
  await openAppAs(person);
  await tap('Settings', 'tab');
  await tap(row);
}
