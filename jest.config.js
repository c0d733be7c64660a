/** Packages that ship JSX, Flow or ES modules, which Jest must compile. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/react-native-skia',
  'standard-navigation',
];

const IMAGE_CODE = '<rootDir>/src/features/scanner/(detection|imaging)/';

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: ['/node_modules/', IMAGE_CODE],
  testEnvironment: '<rootDir>/dev/testing/jest/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // The phone's build of axios needs XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
  // Real sockets and streams stall without these, so fake timers leave them alone.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/dev/testing/jest/mocks.ts',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/dev/testing/jest/strictConsole.ts',
    '<rootDir>/dev/testing/jest/lifecycle.ts',
  ],
});

/** The scanner's image code needs only Skia, and is the same on both platforms. */
const imageProject = {
  ...project('ios', [`${IMAGE_CODE}*.test.ts`]),
  displayName: 'image',
  testPathIgnorePatterns: [],
  setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: [],
  // Looking a global up through Jest's sandbox makes pixel loops several times slower.
  sandboxInjectedGlobals: ['Math'],
};

const ON_BOTH_PLATFORMS = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/phone/**/*.test.ts'];
const ON_ONE_PLATFORM = ['<rootDir>/(src|dev/testing)/**/*.test.ts', '<rootDir>/*.test.ts'];

module.exports = {
  globalSetup: '<rootDir>/dev/testing/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/testing/jest/globalTeardown.ts',
  testTimeout: 60_000,
  projects: [
    project('ios', [...ON_BOTH_PLATFORMS, ...ON_ONE_PLATFORM]),
    project('android', ON_BOTH_PLATFORMS),
    imageProject,
  ],
};
