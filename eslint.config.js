const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The layers of src/, from the top. None imports from a layer above it. */
const APP_LAYERS = [
  ['routes'],
  ['screens'],
  ['hooks'],
  ['services', 'storage', 'device'],
  ['audio', 'text'],
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, layerIndex) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(APP_LAYERS.slice(0, layerIndex + 1).flat()),
    message: `Imports go downwards: ${APP_LAYERS.map(names => names.join('/')).join(' → ')}.`,
  })),
  {
    target: './src/components',
    from: toSourcePaths(['routes', 'screens', 'hooks', 'services', 'storage']),
    message: 'Components are presentational: pass data and callbacks as props.',
  },
  {
    target: ['./index.ts', './src', './server', './contract'],
    from: './dev',
    message: 'An entry point hands stand-ins in through AppServices.',
  },
  {
    target: ['./src', './contract'],
    from: './server',
    message: 'Share code with the server through @tolka/contract.',
  },
  {
    target: ['./server', './contract'],
    from: './src',
    message: 'Share code with the app through @tolka/contract.',
  },
];

const noProcessEnv = {
  object: 'process',
  property: 'env',
  message: 'Read variables in src/config/ or server/src/config.ts.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript resolves imports and knows which names a package exports.
    rules: {
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{src,server/src,contract}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/config/**', 'server/src/config.ts'],
    rules: { 'no-restricted-properties': ['error', noProcessEnv] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'fetch', message: 'Call the backend through TranslationApi.' },
        { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'phosphor-react-native',
              allowTypeImports: true,
              message: 'It bundles every icon: use @/components/icons.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use Dialog or useToast.',
            },
          ],
          patterns: [
            { group: ['@react-navigation/*'], message: 'Use expo-router.' },
            {
              group: ['expo-file-system/legacy'],
              message: 'Use File and Directory from expo-file-system.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              'accessibilityHint',
              'message',
              'placeholder',
              'text',
              'title',
            ],
          },
        },
      ],
    },
  },
  {
    // Metro resolves assets and lazily evaluated bundles through require.
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(json|png)$'] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly' } },
  },
]);
