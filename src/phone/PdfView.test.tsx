import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: async () => {} } }));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'NativePdf');

const nativeView = () => screen.root.findByType('NativePdf');
const nativeSays = (message) => nativeView().props.onChange({ nativeEvent: { message } });

const pdf = (props) => (
  <PdfView uri="file:///store/a.pdf" style={{}} onLoad={() => {}} onError={() => {}} {...props} />
);

async function show(props = {}) {
  render(pdf(props));
  return waitFor(nativeView, { timeout: 30_000 });
}

test('the local file is opened, and no certificate is trusted blindly', async () => {
  const view = await show();

  expect(view.props).toMatchObject({ path: '/store/a.pdf', trustAllCerts: false });
});

test('the number of pages is reported', async () => {
  const onLoad = jest.fn();
  await show({ onLoad });

  nativeSays('loadComplete|3|595|842');

  expect(onLoad).toHaveBeenCalledWith(3);
});

test('the page in view is reported', async () => {
  const onPageChange = jest.fn();
  await show({ onPageChange });

  nativeSays('pageChanged|2|3');

  expect(onPageChange).toHaveBeenCalledWith(2);
});

test('the first page stays still, without the mode that miscounts pages on Android', async () => {
  const view = await show({ firstPageOnly: true });

  expect(view.props).toMatchObject({ scrollEnabled: false, singlePage: false });
  expect(screen.root).toHaveProp('pointerEvents', 'none');
});

test.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/store/a.pdf', 'unreadable'],
])('"%s" is reported as %s', async (message, reason) => {
  const onError = jest.fn();
  await show({ onError });

  nativeSays(`error|${message}`);

  expect(onError).toHaveBeenCalledWith(reason);
});

test('a new password opens the file afresh, since iOS would ignore it otherwise', async () => {
  const first = await show({ password: 'wrong' });

  screen.rerender(pdf({ password: 'right' }));

  expect(nativeView() === first).toBe(false);
  expect(nativeView().props.password).toBe('right');
});

test('a link opens a web page, and no other app', async () => {
  Linking.openURL.mockResolvedValue(true);
  await show();

  nativeSays('linkPressed|https://physics.test/exams');
  nativeSays('linkPressed|pinweek://join/ABCDEFGHJK');

  expect(Linking.openURL.mock.calls).toEqual([['https://physics.test/exams']]);
});
