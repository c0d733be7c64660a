import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../shared/device';

const TOKEN_KEY = 'pinweek.sessionToken';

/** iOS keeps the keychain when the app is removed. This mark goes with the app. */
const SIGNED_IN_MARK = 'pinweek/signedInSinceInstall';

/** The check for new notices runs while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  async read() {
    if (await AsyncStorage.getItem(SIGNED_IN_MARK)) {
      return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    }
    await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
    return null;
  },

  async write(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(SIGNED_IN_MARK, 'yes');
  },

  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
