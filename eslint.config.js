const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** For each directory, what its source must not import. */
const FORBIDDEN_IMPORTS = {
  app: ['store', 'domain', 'services', 'data'],
  components: ['app'],
  store: ['app', 'components'],
  services: ['app', 'components', 'store'],
  data: ['app', 'components', 'store', 'services'],
  constants: ['app', 'components', 'store', 'services'],
  domain: ['app', 'components', 'store', 'services', 'constants'],
  'index.tsx': [],
  'AppRoot.tsx': [],
};

const zones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target,
  from: [...directories, 'dev', 'test'],
}));

const serviceImplementations = {
  regex: 'services/(.+/)?device',
  message: 'Only an entry point imports a service implementation.',
};
const packageRoots = {
  regex: '^(lodash|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  message: 'Import one file; the package root adds all of them to the bundle.',
};
const frameworks = {
  regex: '^(react|expo|@expo|@reduxjs|redux)',
  message: 'domain/ has no framework dependencies.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'android', 'ios', 'services/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript checks namespace members, and this rule misreads re-exported defaults.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { ignores: TEST_FILES, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: ['{app,components,constants,data,store}/**/*.{ts,tsx}', 'AppRoot.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [serviceImplementations, packageRoots] }],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [frameworks, packageRoots] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
      ],
    },
  },
]);
