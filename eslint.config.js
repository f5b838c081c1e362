const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|e2e|server)/',
  message: 'The app must run without dev/, tests and the server source.',
};
const NATIVE_SERVICES = {
  regex: 'services/native',
  message: 'Only index.ts imports the native services. Use getServices().',
};
const PAPER_COMPONENTS = {
  regex: '^react-native-paper$',
  allowImportNames: [
    'DefaultTheme',
    'Divider',
    'MD3Theme',
    'Switch',
    'Text',
    'ThemeProvider',
    'useTheme',
  ],
  message: "Paper's other exports add its 1.3 MB icon font to the app.",
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictAppImports(directory, ...patterns) {
  return restrictImports(
    [`${directory}/**`],
    DEVELOPMENT_CODE,
    NATIVE_SERVICES,
    PAPER_COMPONENTS,
    ...patterns,
  );
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // TypeScript checks these, and they make ESLint parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'domain/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'alert', message: 'Use ConfirmationSheet or the snackbar.' },
        ...['toSorted', 'toSpliced', 'toReversed'].map((property) => ({
          property,
          message: 'Not every Hermes version has it. Copy the array first.',
        })),
      ],
    },
  },
  restrictImports(['index.ts'], DEVELOPMENT_CODE),
  restrictImports(['domain/**'], { regex: '^(?!\\./)', message: 'domain/ imports nothing.' }),
  restrictAppImports('src'),
  restrictAppImports('src/screens', {
    regex: 'lib/httpClient|^axios$',
    message: 'Screens reach the API through hooks.',
  }),
  restrictAppImports('src/components', {
    regex: '/(hooks|screens)/|lib/httpClient|^axios$',
    message: 'Components know no API and no screen.',
  }),
  ...['src/hooks', 'src/lib', 'src/store'].map((directory) =>
    restrictAppImports(directory, {
      regex: '/(components|screens)/',
      message: 'Data modules import no user interface.',
    }),
  ),
);
