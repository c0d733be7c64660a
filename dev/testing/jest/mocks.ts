/** Libraries that the app imports directly. A test file may mock any of them its own way. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytes: (count) => new Uint8Array(randomBytes(count)) };
});

jest.mock('expo-clipboard', () => {
  let copied = '';
  return {
    getStringAsync: async () => copied,
    setStringAsync: async (text) => {
      copied = text;
      return true;
    },
  };
});

jest.mock('@react-native-community/netinfo', () => jest.requireActual('./system').netInfo);
jest.mock('expo-audio', () => jest.requireActual('./players').audio);
jest.mock('expo-camera', () => jest.requireActual('./camera').camera);
jest.mock('expo-video', () => jest.requireActual('./players').video);
jest.mock('zustand', () => jest.requireActual('./stores').trackedZustand);
