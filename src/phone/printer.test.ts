import { printAsync, printToFileAsync } from 'expo-print';
import { A4 } from '../shared/device/media';
import { printer } from './printer';
import { nativeError } from './testing/platform';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

test("a PDF is made on the paper asked for, not the library's US Letter", async () => {
  printToFileAsync.mockImplementation(async ({ width = 612, height = 792 }) => ({
    uri: `file:///cache/${width}x${height}.pdf`,
  }));

  expect(await printer.toPdf('<p>Page</p>', A4)).toBe('file:///cache/595x842.pdf');
});

test('a PDF that is never finished fails instead of hanging', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const pdf = printer.toPdf('<p>Page</p>', A4);
  jest.runAllTimers();

  await expect(pdf).rejects.toThrow('took too long');
});

test('closing the print dialog is no error', async () => {
  printAsync.mockRejectedValue(nativeError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.print('<p>Poster</p>', A4)).resolves.toBeUndefined();
});

test('a print job that fails is an error', async () => {
  const failure = nativeError('ERR_PRINTING_JOB_FAILED');
  printAsync.mockRejectedValue(failure);

  await expect(printer.print('<p>Poster</p>', A4)).rejects.toBe(failure);
});
