import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { device } from '../shared/device';
import { t } from '../shared/i18n';
import { ShownError, throwStorageError } from '../shared/utils/errors';
import { oneAtATime } from '../shared/utils/oneAtATime';
import { showToast } from './toast';

interface SavedStoreOptions<State> {
  name: string;
  /** Written beside the state. A release that changes the state's shape raises it and migrates. */
  version: number;
  empty: State;
}

/** Null if the text is not something that a saved store wrote. */
function parseSaved(text: string): { version: number; state: object } | null {
  try {
    const { version, state } = JSON.parse(text);
    return version && state ? { version, state } : null;
  } catch {
    return null;
  }
}

/** A damaged value is dropped, so that the app can start. A later release's is left for it. */
async function readState(key: string, version: number): Promise<object | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;

  const saved = parseSaved(text);
  if (!saved) {
    device().reportError(new Error('A saved store was damaged.'));
    showToast(t('common.errors.damaged'));
    await Promise.allSettled([AsyncStorage.removeItem(key)]);
    return null;
  }
  if (saved.version > version) throw new ShownError(t('common.errors.newerData'));
  return saved.state;
}

/**
 * A zustand store kept in AsyncStorage. Unlike zustand's `persist`, it writes before it changes
 * memory, so what a screen shows is on disk, and a failed write reaches the caller.
 */
export function createSavedStore<State extends object>({
  name,
  version,
  empty,
}: SavedStoreOptions<State>) {
  const useStore = create<State>(() => empty);
  const inTurn = oneAtATime();
  const keyOf = (owner: string) => `pinweek/${name}/${owner}`;
  let key: string | null = null;

  /** Reads what was saved for an owner, such as an account. Each owner's state is kept apart. */
  const open = (owner = 'phone') =>
    inTurn(async () => {
      const saved = await readState(keyOf(owner), version);
      key = keyOf(owner);
      useStore.setState({ ...empty, ...saved }, true);
    });

  const save = (change: (state: State) => Partial<State>) =>
    inTurn(async () => {
      if (!key) throw new Error(`The ${name} store is not open.`);
      const state = { ...useStore.getState(), ...change(useStore.getState()) };
      await AsyncStorage.setItem(key, JSON.stringify({ version, state })).catch(throwStorageError);
      useStore.setState(state, true);
    });

  /** Empties memory, and leaves the disk for this owner's next `open`. */
  const close = () =>
    inTurn(async () => {
      key = null;
      useStore.setState(empty, true);
    });

  /** Removes from the disk what was saved for an owner. */
  const erase = (owner = 'phone') => inTurn(() => AsyncStorage.removeItem(keyOf(owner)));

  return Object.assign(useStore, { open, save, close, erase });
}
