const { availableParallelism } = require('node:os');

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
  // Compiles as for the phone's engine. The preset's default is an older one, and much slower.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // The phone's build of axios needs XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
  // Real sockets and streams stall without these, so fake timers leave them alone.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  // Looking a global up through Jest's sandbox is slow, in pixel loops and in React alike.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/dev/testing/jest/mocks.ts',
    '<rootDir>/dev/testing/jest/quickRendering.ts',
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
};

const ON_BOTH_PLATFORMS = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/phone/**/*.test.ts'];
const ON_ONE_PLATFORM = ['<rootDir>/(src|dev/testing)/**/*.test.ts', '<rootDir>/*.test.ts'];

/** These go further into screens whose main tests run on both, and meet no difference between them. */
const IN_DETAIL = [
  'board/{liveBoard,offlineReading,waitingActions}',
  'compose/editing',
  'department/{useMembershipNews,join/joinLinks,join/joiningAsMember}',
  'hooks/push/*',
  'menus/{noticeMenu,commentMenu}',
  'notice/{ReactionBar,comments/reading,attachment/downloading,attachment/playing}',
  'scanner/capture/capture',
  'testing/app',
];

module.exports = {
  globalSetup: '<rootDir>/dev/testing/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/testing/jest/globalTeardown.ts',
  // Left alone, Jest uses only one of two cores, and a gigabyte for each of many.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    project('ios', [...ON_BOTH_PLATFORMS, ...ON_ONE_PLATFORM]),
    project('android', [...ON_BOTH_PLATFORMS, ...IN_DETAIL.map((name) => `!**/${name}.test.tsx`)]),
    imageProject,
  ],
};
