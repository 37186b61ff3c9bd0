const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const UI_FILES = ['App.tsx', '{screens,components,context,utils}/**'];
const APP_FILES = [...UI_FILES, 'index.ts', '{domain,services,storage,adapters,modules}/**'];
const UI_DIRECTORIES = ['screens', 'components', 'context'];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'App code must not use network APIs: all data stays on the device.';

const NETWORK_PACKAGES = {
  regex: '^(expo/fetch|expo-updates|expo-web-browser|react-native-webview|axios|node:.*)$',
  message: NETWORK_MESSAGE,
};
const DEVICE_PACKAGES = {
  regex:
    '^(expo-(?!font$|status-bar$).*|react-native-(audio-api|ble-plx)|@react-native-async-storage/.*)$',
  message: 'Only adapters/ imports device packages.',
};
const FRAMEWORK_PACKAGES = {
  regex: '^@?(react|expo)',
  message: 'This layer must not depend on React or Expo.',
};

function restrictImports(files, directories, packagePatterns = []) {
  const layerPattern = {
    regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
    message: 'Imports run one way: screens, context, services, storage, domain.',
  };
  const patterns = [layerPattern, NETWORK_PACKAGES, ...packagePatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const ABOVE_UI = ['adapters', 'modules', 'dev', 'scripts', 'test'];
const ABOVE_SERVICES = [...ABOVE_UI, ...UI_DIRECTORIES];
const ABOVE_STORAGE = [...ABOVE_SERVICES, 'services', 'utils'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'coverage']),
  expoConfig,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: '__DEV__', message: 'Development-only behaviour belongs in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${NETWORK_APIS.join('|')})$/]`,
          message: NETWORK_MESSAGE,
        },
        {
          selector: 'Identifier[name=/^(create(Down|Up)load.*|(down|up)load(File)?(Async)?)$/]',
          message: NETWORK_MESSAGE,
        },
      ],
    },
  },
  restrictImports(UI_FILES, ABOVE_UI, [DEVICE_PACKAGES]),
  restrictImports(['services/**'], ABOVE_SERVICES, [FRAMEWORK_PACKAGES]),
  restrictImports(['storage/**'], ABOVE_STORAGE, [FRAMEWORK_PACKAGES]),
  restrictImports(['domain/**'], [...ABOVE_STORAGE, 'storage'], [FRAMEWORK_PACKAGES]),
  restrictImports(
    ['adapters/**', 'modules/**'],
    [...UI_DIRECTORIES, 'services', 'storage', 'utils', 'dev', 'test'],
  ),
  restrictImports(['index.ts'], ['dev', 'test']),
]);
