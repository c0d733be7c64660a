import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokens } from './tokens';

const mockKeychain = { items: new Map(), phoneIsLocked: false, isBroken: false };

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  async setItemAsync(key, value, options) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    const access = mockKeychain.items.get(key)?.access ?? options?.keychainAccessible;
    mockKeychain.items.set(key, { value, access });
  },
  async getItemAsync(key) {
    const item = mockKeychain.items.get(key);
    const isSealed = mockKeychain.phoneIsLocked && item?.access !== 'afterFirstUnlock';
    if (isSealed || mockKeychain.isBroken) throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },
  deleteItemAsync: async (key) => mockKeychain.items.delete(key),
}));

beforeEach(async () => {
  Object.assign(mockKeychain, { items: new Map(), phoneIsLocked: false, isBroken: false });
  await AsyncStorage.clear();
  await tokens.write('secret');
});

test('the token can be read while the phone is locked', async () => {
  mockKeychain.phoneIsLocked = true;

  expect(await tokens.read()).toBe('secret');
});

test('the token is kept nowhere but in the keychain', async () => {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(stored)).not.toContain('secret');
});

test('a keychain that cannot be read is an error, not a sign-out', async () => {
  mockKeychain.isBroken = true;

  await expect(tokens.read()).rejects.toThrow('not allowed');
});

test('clearing takes the token out of the keychain', async () => {
  await tokens.clear();

  expect(mockKeychain.items.size).toBe(0);
});

test('a token that outlived a reinstall is dropped', async () => {
  await AsyncStorage.clear();

  expect(await tokens.read()).toBeNull();
  expect(mockKeychain.items.size).toBe(0);
});
