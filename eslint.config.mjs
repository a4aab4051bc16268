import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importPlugin from 'eslint-plugin-import-x';
import typescriptEslint from 'typescript-eslint';
import { HERMES_RULES } from './tools/eslint/hermes-rules.mjs';
import { IMPORT_ZONES, NATIVE_LIBRARY_RULE } from './tools/eslint/import-rules.mjs';

const TEST_FILES = ['**/test/**', '**/__tests__/**', 'e2e/**'];

const recommendedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommended.map(config => config.rules),
);

export default [
  { ignores: ['**/build/', 'app/android/', 'app/ios/', 'app/vendor/', 'data/', '.dev-data/'] },
  ...reactNativeConfig,
  {
    languageOptions: { parser: typescriptEslint.parser },
    plugins: { 'import-x': importPlugin },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...recommendedRules,
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // Firebase is loaded only in a build that has its configuration files.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^@react-native-firebase/'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/src/**', 'app/App.tsx', 'app/index.js', 'contract/src/**'],
    rules: HERMES_RULES,
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/infrastructure/native/**'],
    rules: { 'no-restricted-imports': NATIVE_LIBRARY_RULE },
  },
];
