import { Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
import type { IncomingShare, WatchShares } from '../shared/device/sharing';
import { files } from './files';

interface IosShare {
  files?: { path: string; fileName: string; thumbnail?: string }[];
}

interface AndroidShare {
  files?: { contentUri: string; fileName?: string | null; filePath: string | null }[];
}

/** Android's failure to make its own copy, in the library's spelling. The share still follows. */
const HARMLESS_ERROR = 'cannot retreive absoluteFilePath';

function incoming(file: IncomingShare['file'], systemCopies: string[] = []): IncomingShare {
  return {
    file,
    async release() {
      await Promise.all(systemCopies.map(files.discardTemporary));
    },
  };
}

function fromIos(share: IosShare): IncomingShare {
  const file = share.files?.[0];
  if (!file) return incoming(null);

  const copies = [file.path];
  if (file.thumbnail) copies.push(file.thumbnail);
  // The extension first saves a bare image under this name, then copies it.
  if (file.fileName.startsWith('screenshot_')) {
    copies.push(Paths.join(Paths.dirname(file.path), file.fileName));
  }
  return incoming({ uri: file.path, name: file.fileName }, copies);
}

/** `filePath` is not encoded, and may be the user's original, which only `contentUri` can read. */
function fromAndroid(share: AndroidShare): IncomingShare {
  const file = share.files?.[0];
  if (!file) return incoming(null);

  const encodedPath = file.filePath?.split('/').map(encodeURIComponent).join('/');
  const copies = encodedPath ? [`file://${encodedPath}`] : [];
  return incoming({ uri: file.contentUri, name: file.fileName ?? null }, copies);
}

/** The share extension opens the app with a link that names what it stored. */
function whenIosHoldsShare(collect: (url: string) => void) {
  const check = (url: string | null) => {
    if (url?.includes('://dataUrl=')) collect(url);
  };
  check(Linking.getLinkingURL());
  return Linking.addEventListener('url', ({ url }) => check(url));
}

/** Android holds the share that created the app's window until it is asked for. */
function whenAndroidHoldsShare(collect: (url: string) => void) {
  collect('');
  return AppState.addEventListener('change', (state) => {
    if (state === 'active') collect('');
  });
}

/** Listens to the native module, because the library's hook drops Android's `contentUri`. */
export const watchShares: WatchShares = (listener) => {
  const native = ShareIntentModule;
  if (!native) throw new Error('This build lacks expo-share-intent.');

  const deliver = (share: IncomingShare) => {
    // Until it is cleared, the same share arrives each time that we ask.
    native.clearShareIntent(getShareExtensionKey());
    listener(share);
  };

  const collect = async (url: string) => {
    try {
      await native.getShareIntent(url);
    } catch {
      deliver(incoming(null));
    }
  };

  const subscriptions = [
    native.addListener('onChange', ({ value }: { value: string | AndroidShare }) => {
      deliver(typeof value === 'string' ? fromIos(JSON.parse(value)) : fromAndroid(value));
    }),
    native.addListener('onError', ({ value }) => {
      if (!value.startsWith(HARMLESS_ERROR)) deliver(incoming(null));
    }),
    Platform.OS === 'ios' ? whenIosHoldsShare(collect) : whenAndroidHoldsShare(collect),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
