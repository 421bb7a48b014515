const reactNativeConfig = require('@react-native/eslint-config/flat');

const SHIPPED_FILES = ['index.js', 'App.tsx', '{app,domain,functions}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const UNSHIPPED_CODE = {
  regex: '^[./]+/(dev|test)/',
  message: 'Shipped code must not import dev/ or test/.',
};
const NATIVE_MODULES = {
  regex:
    '^(@notifee/|@react-native-(async-storage|clipboard|community)/|react-native-(callkeep|contacts|image-picker|localize|modal-datetime-picker|nitro-sound|permissions|webrtc|webview)$|[./]+/native/)',
  message: 'Only app/native/ imports phone-only modules. Use a port.',
};
const FIREBASE = { regex: '^firebase(/|-|$)', message: 'Reach Firebase through a service.' };
const REACT = {
  regex: '^react(-native|-redux|-i18next)?$',
  message: 'This layer runs outside React.',
};

function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`,
    message: 'Imports run one way: screens, hooks, services, ports, domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [UNSHIPPED_CODE, ...patterns] }] },
  };
}

module.exports = [
  {
    ignores: [
      '.cache',
      '.dev-data',
      'android',
      'ios',
      'dist',
      '**/lib',
      'test-results',
      'coverage',
    ],
  },
  ...reactNativeConfig,
  {
    rules: { curly: 'error', 'no-void': ['error', { allowAsStatement: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'functions/scripts/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'react-native/no-color-literals': 'error',
    },
  },
  restrictImports(SHIPPED_FILES, []),
  restrictImports(
    ['app/{screens,components,navigation,context}/**/*.{ts,tsx}'],
    [NATIVE_MODULES, FIREBASE],
  ),
  restrictImports(
    ['app/hooks/**/*.{ts,tsx}'],
    [NATIVE_MODULES, FIREBASE, forbidDirectories('screens')],
  ),
  restrictImports(
    ['app/services/**/*.ts'],
    [
      NATIVE_MODULES,
      REACT,
      forbidDirectories('screens', 'components', 'hooks', 'navigation', 'context'),
    ],
  ),
  restrictImports(
    ['app/ports/**/*.ts'],
    [NATIVE_MODULES, forbidDirectories('screens', 'components', 'hooks', 'services')],
  ),
  restrictImports(['domain/**/*.ts'], [FIREBASE, REACT, forbidDirectories('app', 'functions')]),
  restrictImports(['functions/**/*.ts'], [forbidDirectories('app')]),
];
