import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { throwStorageError } from '../shared/utils/errors';
import { oneAtATime } from '../shared/utils/oneAtATime';

interface SavedStoreOptions<State> {
  name: string;
  /** Written beside the state. A release that changes the state's shape raises it and migrates. */
  version: number;
  empty: State;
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
      const saved = await AsyncStorage.getItem(keyOf(owner));
      const state: State = saved ? JSON.parse(saved).state : empty;
      key = keyOf(owner);
      useStore.setState(state, true);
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

  /** Removes what was saved for an owner who will not be back. Close the store first. */
  const erase = (owner: string) => inTurn(() => AsyncStorage.removeItem(keyOf(owner)));

  return Object.assign(useStore, { open, save, close, erase });
}
