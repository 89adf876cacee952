const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const BROWSER_GLOBALS = ['window', 'document', 'location', 'navigator'];
const NON_HERMES_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder'];
const NON_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  'expo',
  'expo-*',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-notify-kit',
];

const BARREL_IMPORTS = [
  '@fortawesome/free-solid-svg-icons',
  'date-fns',
  'react-native-calendars',
  'zod',
].map(name => ({ name, message: 'Import by path to keep the bundle small.' }));

// A layer may import from its own row and from the rows above it.
const LAYERS = [
  ['constants', 'utils'],
  ['domain'],
  ['stores'],
  ['selectors'],
  ['actions'],
  ['hooks', 'context'],
  ['components'],
  ['screens'],
  ['stacks'],
  ['services'],
].map(names => names.map(name => `./src/${name}`));

const LAYER_ZONES = LAYERS.map((directories, index) => ({
  target: directories,
  from: [...LAYERS.slice(index + 1).flat(), './dev', './test', './bench'],
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'node_modules/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
  },
  rules: {
    'no-undef': 'error',
    'import/named': 'error',
    'import/default': 'error',
    // The resolver does not read `exports`, the only entry field of the Vite packages.
    'import/no-unresolved': ['error', { ignore: ['^vite'] }],
    'import/no-duplicates': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    // A hint is optional when the accessible name already states the action.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
    },
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS,
          ...BROWSER_GLOBALS,
          ...NON_HERMES_GLOBALS,
        ],
        'no-restricted-properties': ['error', ...NON_HERMES_PROPERTIES],
      },
    },
    {
      files: ['src/**', 'App.jsx'],
      excludedFiles: ['src/services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: BARREL_IMPORTS, patterns: DEVICE_PACKAGES },
        ],
      },
    },
    {
      files: ['src/{utils,domain,stores,selectors,actions}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: BARREL_IMPORTS,
            patterns: [...DEVICE_PACKAGES, 'react', 'react-*', '@react-*'],
          },
        ],
      },
    },
    { files: ['dev/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    {
      files: ['./*.js', '*.mjs', 'e2e/**', 'test/**'],
      env: { node: true },
    },
    {
      files: ['test/**'],
      env: { jest: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
