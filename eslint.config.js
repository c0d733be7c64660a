const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.*', '**/testing/**'];
const APP = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'contract/**/*.ts'];

const FEATURES = [
  'board',
  'compose',
  'department',
  'moderation',
  'notice',
  'pendingSync',
  'scanner',
  'search',
  'settings',
  'signIn',
  'summary',
];

/** navigation → features → shared and store → contract. Nothing that ships imports dev/. */
const importZones = [
  { target: ['./index.ts', './App.tsx', './src', './server', './contract'], from: './dev' },
  { target: './contract', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  {
    target: ['./src/shared', './src/store', './src/phone'],
    from: ['./src/features', './src/navigation'],
  },
  { target: './src/features', from: './src/navigation' },
  {
    target: ['./App.tsx', './src/navigation', './src/features', './src/shared', './src/store'],
    from: './src/phone',
  },
  ...FEATURES.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
];

const missingFromHermes = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'groupBy', 'union', 'intersection', 'difference', 'isSubsetOf', 'toArray'].map(
    (property) => ({ property }),
  ),
].map((api) => ({ ...api, message: "The phone's JavaScript engine lacks this." }));

const NOT_A_TEXT = ':matches(JSXElement[openingElement.name.name!="Text"], JSXFragment)';
const noBareText = {
  selector: `${NOT_A_TEXT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=" "])`,
  message: 'A phone cannot draw text outside a <Text>.',
};
const noAlert = { name: 'react-native', importNames: ['Alert'], message: 'Use the dialog store.' };
const noAxios = { name: 'axios', message: 'Call a service, which uses shared/api/http.' };
const noReactQuery = { name: '@tanstack/react-query', message: 'Put the query in a hook.' };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'dev/.data', 'dev/preview/public']),
  expo,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they make ESLint parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: [...APP, 'server/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-syntax': ['error', noBareText],
      'no-restricted-imports': ['error', noAlert, noAxios],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', noAlert, noAxios, noReactQuery] },
  },
  { files: ['src/shared/api/http.ts'], rules: { 'no-restricted-imports': ['error', noAlert] } },
]);
