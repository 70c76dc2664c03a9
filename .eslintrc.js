// A module imports only the modules listed before it.
const MODULE_ORDER = [
  'scoring',
  'preferences',
  'auth',
  'permissions',
  'vehicles',
  'feedback',
  'locations',
  'trips',
  'history',
  'storage',
  'sync',
  'live',
  'recording',
  'reports',
  'home',
  'settings',
];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-community/*',
  '@sayem314/*',
  '@sentry/*',
  'react-native-background-geolocation',
  'react-native-blob-util',
  'react-native-config',
  'react-native-device-info',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-video',
  'react-native-vision-camera*',
];

const boundaryZones = [
  {
    target: ['./src/core', './src/shared'],
    from: ['./src/modules', './src/store'],
  },
  { target: './src/!(bootstrap)/**/*', from: './src/bootstrap' },
  ...MODULE_ORDER.slice(0, -1).map((name, index) => ({
    target: `./src/modules/${name}`,
    from: MODULE_ORDER.slice(index + 1).map(later => `./src/modules/${later}`),
  })),
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'simple-import-sort'],
  ignorePatterns: ['android', 'ios', '/server', '*.generated.*'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: boundaryZones }],
        'no-console': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['src/core/adapters/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: NATIVE_ONLY_PACKAGES,
                message: 'Only src/core/adapters imports native-only packages.',
              },
            ],
          },
        ],
      },
    },
  ],
};
