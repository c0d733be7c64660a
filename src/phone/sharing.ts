import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { NamedFile, Sharing } from '../shared/device/sharing';
import { diskName } from './diskName';
import { storedFile } from './files';
import { hasCode } from './nativeError';

const handoverFolder = () => new Directory(Paths.cache, 'handover');

/** Other apps see the name that a file has on disk. */
async function copyUnderRealName({ path, name }: NamedFile): Promise<File> {
  const folder = new Directory(handoverFolder(), randomUUID());
  folder.create({ intermediates: true });
  const copy = new File(folder, 'unnamed');
  await storedFile(path).copy(copy);
  // `rename` encodes any name. `new File` leaves brackets bare, and Android then throws.
  copy.rename(diskName(name));
  return copy;
}

async function shareFile(file: NamedFile): Promise<void> {
  const copy = await copyUnderRealName(file);
  await shareAsync(copy.uri, { mimeType: file.mime, dialogTitle: file.name });
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** A picked folder may list ids instead of names, so only trying shows whether a name is free. */
async function saveUnderFreeName(file: NamedFile, folder: Directory): Promise<void> {
  const copy = await copyUnderRealName(file);
  for (let nextNumber = 2; ; nextNumber++) {
    try {
      await copy.copy(folder);
      break;
    } catch (error) {
      if (!hasCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
      copy.rename(diskName(file.name, nextNumber));
    }
  }
  copy.delete();
}

export const sharing: Sharing = {
  shareFile,

  async shareText(message) {
    await Share.share({ message });
  },

  async saveFile(file) {
    if (Platform.OS === 'ios') {
      await shareFile(file);
      return 'unknown';
    }

    const folder = await pickFolder();
    if (!folder) return 'unknown';
    await saveUnderFreeName(file, folder);
    return 'saved';
  },

  async removeCopies() {
    const folder = handoverFolder();
    if (folder.exists) folder.delete();
  },
};
