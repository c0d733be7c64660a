import { Directory, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { ShareIntentModule as native } from 'expo-share-intent';
import { AppState } from 'react-native';
import { putFile, setUpStrictDisk } from './testing/disk';
import { describeOn } from './testing/platform';
import { watchShares } from './watchShares';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

/** Like the phones: a held share is sent only when asked for, and again until it is cleared. */
jest.mock('expo-share-intent', () => {
  const module = Object.assign(new globalThis.expo.EventEmitter(), {
    held: null,
    async getShareIntent() {
      if (module.held instanceof Error) throw module.held;
      if (module.held) module.emit('onChange', { value: module.held });
    },
    clearShareIntent(key) {
      if (key === 'pinweekShareKey') module.held = null;
    },
  });
  return { ShareIntentModule: module, getShareExtensionKey: () => 'pinweekShareKey' };
});

setUpStrictDisk();

let stopWatching;

function watch() {
  const shares = [];
  stopWatching = watchShares((share) => shares.push(share));
  return shares;
}

afterEach(() => {
  stopWatching();
  native.held = null;
});

test('nothing is heard after stopping', () => {
  const shares = watch();

  stopWatching();
  native.emit('onError', { value: 'empty uri for file sharing' });

  expect(shares).toEqual([]);
});

test('a share that the library could not read arrives with no file', () => {
  const shares = watch();

  native.emit('onError', { value: 'empty uri for file sharing' });

  expect(shares).toMatchObject([{ file: null }]);
});

describeOn('ios', () => {
  const LINK = 'pinweek://dataUrl=pinweekShareKey?nonce=1#file';
  const GROUP = 'file:///private/var/AppGroup/1/';
  const PDF = { path: `${GROUP}A1.pdf`, fileName: 'Résumé “clinic”.PDF' };
  const containers = { 'group.app.pinweek': new Directory('file:///var/AppGroup/1/') };
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue(containers);

  const openLink = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
  const extensionStores = (file) => (native.held = JSON.stringify({ files: [file] }));

  function shareIntoRunningApp(file) {
    const shares = watch();
    extensionStores(file);
    openLink(LINK);
    return shares;
  }

  test('the share that started the app arrives', () => {
    extensionStores(PDF);
    Linking.getLinkingURL.mockReturnValueOnce(LINK);

    expect(watch()).toMatchObject([{ file: { uri: PDF.path, name: PDF.fileName } }]);
  });

  test('a share arrives once, even if its link is opened again', () => {
    const shares = shareIntoRunningApp(PDF);

    openLink(LINK);

    expect(shares).toHaveLength(1);
  });

  test('a join link is kept from the library, which would crash on it', () => {
    const shares = watch();
    extensionStores(PDF);

    openLink('pinweek://join/ABCDEFGHJK');

    expect(shares).toEqual([]);
  });

  test("releasing deletes the extension's copy and its thumbnail", async () => {
    const [video, thumbnail] = [putFile(`${GROUP}A1.mov`), putFile(`${GROUP}QTE.jpg`)];
    const file = { path: video.uri, thumbnail: thumbnail.uri, fileName: 'Lab.mov' };

    await shareIntoRunningApp(file)[0].release();

    expect([video.exists, thumbnail.exists]).toEqual([false, false]);
  });

  test('releasing a screenshot deletes its first copy too', async () => {
    const first = putFile(`${GROUP}screenshot_B2.png`);

    await shareIntoRunningApp({ path: `${GROUP}A1.png`, fileName: first.name })[0].release();

    expect(first.exists).toBe(false);
  });
});

describeOn('android', () => {
  const FILE = { uri: 'content://mail/attachment/7', name: 'Lab #2 [final] 75%.pdf' };
  const JUNK_ENTRY = ['type', 'file'];

  const intent = (filePath = `/mock/cache/${FILE.name}`) => ({
    files: [{ contentUri: FILE.uri, fileName: FILE.name, filePath }, JUNK_ENTRY],
  });

  function shareIntoRunningApp(value) {
    const shares = watch();
    native.emit('onChange', { value });
    return shares;
  }

  test("the share that started the app arrives, by its provider's address", () => {
    native.held = intent();

    expect(watch()).toMatchObject([{ file: FILE }]);
  });

  test("a share that reopened the app's window arrives once", () => {
    const shares = watch();
    const changeAppState = AppState.addEventListener.mock.lastCall[1];

    native.held = intent();
    changeAppState('active');
    changeAppState('active');

    expect(shares).toMatchObject([{ file: FILE }]);
  });

  test('shared text arrives with no file', () => {
    expect(shareIntoRunningApp({ type: 'text', text: null })).toMatchObject([{ file: null }]);
  });

  test('a provider that refuses to describe its file gives a share with no file', async () => {
    native.held = new Error('NullPointerException');

    const share = await new Promise((resolve) => (stopWatching = watchShares(resolve)));

    expect(share.file).toBeNull();
  });

  test('a file that the library failed to copy still arrives, once', () => {
    const shares = watch();

    native.emit('onError', { value: `cannot retreive absoluteFilePath for ${FILE.uri}: ENOSPC` });
    native.emit('onChange', { value: intent(null) });

    expect(shares).toMatchObject([{ file: FILE }]);
  });

  test("releasing deletes the library's copy, whatever its name", async () => {
    const copy = putFile(`file:///mock/cache/${encodeURIComponent(FILE.name)}`);

    await shareIntoRunningApp(intent())[0].release();

    expect(copy.exists).toBe(false);
  });

  test("releasing never deletes the user's original", async () => {
    const original = putFile('file:///storage/emulated/0/Exams/a.pdf');

    await shareIntoRunningApp(intent('/storage/emulated/0/Exams/a.pdf'))[0].release();

    expect(original.exists).toBe(true);
  });
});
