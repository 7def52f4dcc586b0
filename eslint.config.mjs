import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx,js}'];
const PRODUCTION_FILES = ['index.ts', 'src/**', 'packages/**', 'functions/src/**', 'modules/**'];

const STAND_INS = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Production code never imports dev/, test/ or bench/.',
};
const SERVER_CODE = {
  regex: '(^|/)functions/src/|^firebase-(admin|functions)',
  message: 'The app shares only packages/ with the functions.',
};
const APP_CODE = {
  regex: '^(\\.\\./)+src/|^react-native|^expo',
  message: 'The functions share only packages/ with the app.',
};
const PLATFORM_APIS = {
  regex: '^firebase/|async-storage|netinfo|^expo-(sharing|clipboard|file-system)',
  message: 'Only src/services/ touches Firebase, storage, the network state or sharing.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports point one way; see docs/architecture.md.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
  };
}

const MISSING_IN_HERMES = [
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this.' }));

export default defineConfig(
  globalIgnores([
    '**/lib/',
    '**/dist/',
    '**/.expo/',
    'ios/',
    'android/',
    'dev/ios/',
    'dev/android/',
    'coverage/',
  ]),
  { linterOptions: { noInlineConfig: true } },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/ban-ts-comment': ['error', { 'ts-expect-error': true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TSAsExpression > TSAsExpression',
          message: 'Validate the value instead of casting it twice.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: PRODUCTION_FILES.map((glob) => glob.replace('**', '**/*.{ts,tsx}')),
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['{src,packages,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },

  restrictImports(['index.ts', '{src,modules}/**/*.{ts,tsx}'], SERVER_CODE),
  restrictImports(['functions/src/**/*.{ts,tsx}'], APP_CODE),
  restrictImports(['packages/**/*.ts'], SERVER_CODE, APP_CODE, PLATFORM_APIS),
  restrictImports(
    ['src/screens/**/*.tsx'],
    SERVER_CODE,
    PLATFORM_APIS,
    forbidLayers('store', 'services'),
  ),
  restrictImports(
    ['src/hooks/**/*.{ts,tsx}'],
    SERVER_CODE,
    PLATFORM_APIS,
    forbidLayers('screens', 'components'),
  ),
  restrictImports(
    ['src/store/**/*.ts'],
    SERVER_CODE,
    PLATFORM_APIS,
    forbidLayers('screens', 'components', 'hooks', 'navigation'),
  ),
  restrictImports(
    ['src/services/**/*.ts'],
    SERVER_CODE,
    forbidLayers('screens', 'components', 'hooks', 'navigation', 'store'),
  ),
  restrictImports(
    ['src/{components,theme,wording}/**/*.{ts,tsx}'],
    SERVER_CODE,
    PLATFORM_APIS,
    forbidLayers('screens', 'hooks', 'navigation', 'store', 'services'),
  ),
);
