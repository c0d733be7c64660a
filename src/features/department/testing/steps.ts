import { fireEvent, screen } from '@testing-library/react-native';
import { openAppAs, tap } from '../../../../dev/testing/app';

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
