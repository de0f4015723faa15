const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const DEV_IMPORTS = {
  group: ['@anara/dev', '**/dev/**', '**/e2e/**', 'react-dom', 'react-native-web'],
  message: 'The phone app imports nothing from dev/ and no web package.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/adapters/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'expo-calendar',
    'expo-camera',
    'expo-device',
    'expo-document-picker',
    'expo-file-system',
    'expo-image-picker',
    'expo-local-authentication',
    'expo-notifications',
    'expo-print',
    'expo-screen-capture',
    'expo-secure-store',
    'expo-sharing',
    'expo-web-browser',
  ],
  message: 'Use useAdapters() for native capabilities.',
};

const SYSTEM_DIALOG_IMPORTS = {
  regex: '^react-native$',
  importNames: ['ActionSheetIOS', 'Alert', 'Modal'],
  message: 'A system dialog stays above the lock screen. Use ConfirmDialog or BottomSheet.',
};

/** Forbids `patterns` in `files`, in addition to the imports forbidden throughout src/. */
function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, NATIVE_IMPORTS, SYSTEM_DIALOG_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      '.cache',
      '**/.expo',
      '**/dist',
      '**/schema.d.ts',
      'backend',
      'frontend/{android,ios}',
      'playwright-report',
      'test-results',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['frontend/{index.tsx,adapters/**,src/**}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
          message: 'Add an adapter to NativeAdapters instead of testing for the web platform.',
        },
      ],
    },
  },
  restrictImports(['frontend/src/**']),
  restrictImports(['frontend/src/screens/**'], {
    group: ['axios', 'socket.io-client'],
    message: 'Screens reach the server through shared/hooks.',
  }),
  restrictImports(['frontend/src/shared/**'], {
    group: ['**/app/**', '**/screens/**'],
    allowTypeImports: true,
    message: 'shared/ imports neither app/ nor screens/.',
  }),
  restrictImports(['frontend/src/shared/api/**'], {
    group: ['**/app/**', '**/screens/**', '**/components/**', '**/hooks/**'],
    message: 'shared/api is below hooks, components and screens.',
  }),
  restrictImports(['frontend/src/components/**'], {
    group: ['**/app/**', '**/screens/**', '**/shared/api/**', '!**/shared/api/errors'],
    allowTypeImports: true,
    message: 'Components know no feature: pass data in through props.',
  }),
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
