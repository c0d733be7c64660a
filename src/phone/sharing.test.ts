import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from './files';
import { sharing } from './sharing';
import { bytesOf, putFile, setUpStrictDisk } from './testing/disk';
import { describeOn, nativeError } from './testing/platform';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
setUpStrictDisk();

const AWKWARD_NAMES = ['Lab #2 [final] 75%.pdf', 'Résumé “clinic”.PDF', 'Q&A? 100%25 | a^b.pdf'];

async function attachment(name = 'Timetable.pdf') {
  await files.write('cache/7f3a.pdf', bytesOf('timetable'));
  return { path: 'cache/7f3a.pdf', name, mime: 'application/pdf' };
}

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test.each(AWKWARD_NAMES)('%s reaches another app under that name', async (name) => {
  await sharing.shareFile(await attachment(name));

  expect([lastShared().name, await lastShared().text()]).toEqual([name, 'timetable']);
});

test('the other app is told the type of the file', async () => {
  await sharing.shareFile(await attachment('No extension'));

  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
});

test('clearing the handed-over copies leaves the stored file', async () => {
  await sharing.shareFile(await attachment());

  await sharing.removeCopies();

  expect(lastShared().exists).toBe(false);
  expect(await files.list('cache')).toEqual(['cache/7f3a.pdf']);
});

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Join Physics');

  expect(share).toHaveBeenCalledWith({ message: 'Join Physics' });
});

describeOn('ios', () => {
  test('saving offers the share sheet, and never claims that the file was saved', async () => {
    expect(await sharing.saveFile(await attachment('Marks.pdf'))).toBe('unknown');
    expect(lastShared().name).toBe('Marks.pdf');
  });
});

describeOn('android', () => {
  const picker = () => jest.spyOn(Directory, 'pickDirectoryAsync');

  function userPicksFolder() {
    const folder = new Directory('content://documents/tree/primary%3AExams');
    folder.create({ intermediates: true });
    picker().mockResolvedValue(folder);
    return folder;
  }

  const contentsOf = (folder) =>
    Object.fromEntries(folder.list().map((file) => [file.name, file.textSync()]));

  test.each(AWKWARD_NAMES)('%s is saved in the picked folder under that name', async (name) => {
    const folder = userPicksFolder();

    expect(await sharing.saveFile(await attachment(name))).toBe('saved');
    expect(contentsOf(folder)).toEqual({ [name]: 'timetable' });
  });

  test("saving never replaces one of the user's files", async () => {
    const folder = userPicksFolder();
    putFile(`${folder.uri}Timetable.pdf`, 'mine');
    putFile(`${folder.uri}Timetable%20(2).pdf`, 'also mine');

    await sharing.saveFile(await attachment('Timetable.pdf'));

    expect(contentsOf(folder)).toEqual({
      'Timetable.pdf': 'mine',
      'Timetable (2).pdf': 'also mine',
      'Timetable (3).pdf': 'timetable',
    });
  });

  test('backing out of the folder picker is no error', async () => {
    picker().mockRejectedValue(nativeError('ERR_PICKER_CANCELLED'));

    expect(await sharing.saveFile(await attachment())).toBe('unknown');
  });

  test('a folder that cannot be written to is an error', async () => {
    userPicksFolder().delete();

    await expect(sharing.saveFile(await attachment())).rejects.toThrow('does not exist');
  });
});
