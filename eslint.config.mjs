import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { hermesRestrictions } from './scripts/eslint/hermesRestrictions.mjs';
import { importBoundaries } from './scripts/eslint/importBoundaries.mjs';

const TEST_FILES = ['**/__tests__/**', '**/*.spec.ts'];

export default defineConfig(
  globalIgnores([
    '.dev-data',
    'dev/dist',
    'services/functions/lib',
    'apps/mobile/android',
    'e2e/test-results',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/**/*.{ts,tsx}', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  { files: [...TEST_FILES, '**/jest.setup.js'], languageOptions: { globals: globals.jest } },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  importBoundaries,
  hermesRestrictions,
);
