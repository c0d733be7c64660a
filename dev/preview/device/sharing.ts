import type { FileStore } from '../../../src/shared/device/files';
import type {
  IncomingShare,
  NamedFile,
  Sharing,
  WatchShares,
} from '../../../src/shared/device/sharing';
import { createInbox } from '../../standIns/inbox';

/** A browser has no share sheet: text goes to the clipboard, and a file to Downloads. */
export function createSharing(files: FileStore): Sharing {
  async function download({ path, name }: NamedFile) {
    const link = document.createElement('a');
    link.href = files.uriOf(path);
    link.download = name;
    link.click();
  }

  return {
    shareText: (text) => navigator.clipboard.writeText(text),
    shareFile: download,
    async saveFile(file) {
      await download(file);
      return 'saved';
    },
    removeCopies: async () => {},
  };
}

/** Dropping a file on the page stands for sharing it from another app. */
export function listenForDrops(): WatchShares {
  const inbox = createInbox<IncomingShare>();

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (!file) return;
    const uri = URL.createObjectURL(file);
    inbox.deliver({
      file: { uri, name: file.name },
      release: async () => URL.revokeObjectURL(uri),
    });
  });

  return inbox.watch;
}
