import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import unusedImports from 'eslint-plugin-unused-imports';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'mobile/src/api/generated.ts', 'test-results/']),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': simpleImportSort, 'unused-imports': unusedImports },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{mobile,server}/{src,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['mobile/tsconfig.json', 'server/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowAny: false, allowNullish: false },
      ],
    },
  },
  // Node loads all of the barrel's modules in each thread. Import `date-fns/<function>`.
  { files: ['server/src/**'], rules: { 'no-restricted-imports': ['error', 'date-fns'] } },
  // The browser's stand-ins implement asynchronous interfaces with synchronous calls.
  { files: ['mobile/dev/browser/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  { files: ['mobile/{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
);
