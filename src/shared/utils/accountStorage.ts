import { randomUUID } from 'expo-crypto';
import { device } from '../device';
import { oneAtATime } from './oneAtATime';

/** Saved state that belongs to one account. */
export interface AccountStore {
  open(userId: string): Promise<void>;
  close(): Promise<void>;
  erase(userId: string): Promise<void>;
}

interface Options {
  store: AccountStore;
  /** Each account gets a folder of its own inside this one. */
  folder: string;
  /** The files that the store names now. Any other file may be removed. */
  neededPaths(): string[];
}

/**
 * An account's saved store together with the files that it names. Change either only `inTurn`:
 * opening and closing take a turn too, so that no change can straddle two accounts.
 */
export function createAccountStorage({ store, folder, neededPaths }: Options) {
  const inTurn = oneAtATime();
  const folderOf = (userId: string) => `${folder}/${userId}`;

  const newPath = (userId: string, extension: string) =>
    `${folderOf(userId)}/${randomUUID()}${extension}`;

  /** A file that cannot be removed now goes in the next sweep. */
  async function removeUnneeded(paths: string[]): Promise<void> {
    const needed = new Set(neededPaths());
    const unneeded = paths.filter((path) => !needed.has(path));
    await Promise.allSettled(unneeded.map((path) => device().files.remove(path)));
  }

  async function sweep(userId: string): Promise<void> {
    await removeUnneeded(await device().files.list(folderOf(userId)));
  }

  const open = (userId: string) =>
    inTurn(async () => {
      await store.open(userId);
      await sweep(userId);
    });

  const close = () => inTurn(store.close);

  const erase = (userId: string) =>
    inTurn(async () => {
      await store.erase(userId);
      await device().files.remove(folderOf(userId));
    });

  return { inTurn, newPath, removeUnneeded, sweep, open, close, erase };
}
