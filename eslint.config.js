const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEVELOPMENT_IMPORTS = [
  '@testing/*',
  '**/dev/**',
  'react-dom',
  'react-native-web',
];
const ADAPTER_IMPORTS = ['@adapters', '@adapters/*'];
const COMPOSITION_IMPORTS = [
  '@providers/*',
  '@navigation/*',
  '!@navigation/routeNames',
];
const SCREEN_IMPORTS = [...COMPOSITION_IMPORTS, '@screens/*'];
const COMPONENT_IMPORTS = [...SCREEN_IMPORTS, '@components/*'];
const STATE_IMPORTS = [
  ...COMPONENT_IMPORTS,
  '@api/*',
  '@hooks/*',
  '@offline/*',
  '@redux/*',
];

const restrictImports = (files, group) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'moment-timezone',
            message:
              'The package root bundles all zone data; import moment from @utils/dates.',
          },
          {
            name: 'lucide-react-native',
            message:
              'The package root bundles every icon; import from lucide-react-native/icons/.',
          },
        ],
        patterns: [
          {
            group: [...DEVELOPMENT_IMPORTS, ...group],
            message: 'See the import directions in docs/architecture.md.',
          },
        ],
      },
    ],
    'no-restricted-globals': [
      'error',
      'document',
      'localStorage',
      'navigator',
      'window',
    ],
  },
});

const declareGlobals = names => ({
  globals: Object.fromEntries(names.map(name => [name, 'readonly'])),
});

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'src/api/generated/',
      '**/build/',
      '**/dist/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  restrictImports(['index.js', 'src/adapters/**'], SCREEN_IMPORTS),
  restrictImports(['App.js', 'src/{navigation,providers}/**'], ADAPTER_IMPORTS),
  restrictImports(
    ['src/screens/**'],
    [...ADAPTER_IMPORTS, ...COMPOSITION_IMPORTS],
  ),
  restrictImports(
    ['src/components/**'],
    [...ADAPTER_IMPORTS, ...SCREEN_IMPORTS],
  ),
  restrictImports(
    ['src/{api,hooks,offline,redux}/**'],
    [...ADAPTER_IMPORTS, ...COMPONENT_IMPORTS],
  ),
  restrictImports(
    ['src/{constants,theme,translations,utils}/**'],
    [...ADAPTER_IMPORTS, ...STATE_IMPORTS],
  ),
  {
    files: ['dev/**', 'e2e/**', '**/*.test.js'],
    languageOptions: declareGlobals([
      'AbortSignal',
      'Blob',
      'Buffer',
      'Response',
    ]),
  },
  {
    files: ['dev/testing/**'],
    languageOptions: declareGlobals(['afterEach', 'beforeEach', 'jest']),
  },
  {
    files: ['dev/preview/**', 'e2e/**'],
    languageOptions: declareGlobals([
      '__API_URL__',
      'caches',
      'createImageBitmap',
      'crypto',
      'Event',
      'Image',
      'indexedDB',
      'localStorage',
      'location',
      'OffscreenCanvas',
    ]),
  },
];
