import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'playwright.config.ts'];
const featureNames = readdirSync(new URL('src/features', import.meta.url));

// `target` must not import `from`.
const importZones = [
  { target: ['./index.ts', './src', './functions', './packages'], from: ['./dev', './e2e', './bench', './scripts'] },
  { target: './packages', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  { target: './src/services', from: './src/stores' },
  { target: ['./src/services', './src/stores'], from: ['./src/components', './src/hooks', './src/navigation'] },
  { target: ['./src/services', './src/stores', './src/components', './src/hooks'], from: './src/features' },
  ...featureNames.map((name) => ({ target: `./src/features/${name}`, from: './src/features', except: [`./${name}`] })),
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '**/.expo',
    'dev/.generated',
    'dev/.data',
    'dev/public',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: './tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      // The `@/` alias resolves to the root package, and `expo` pins the version of expo-modules-core.
      'import-x/no-extraneous-dependencies': ['error', { whitelist: ['gallwise', 'expo-modules-core'] }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**', 'packages/**', 'functions/**'],
    rules: { 'import-x/no-default-export': 'error', 'no-console': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; Metro does not tree-shake.',
            },
            { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<name>; Metro does not tree-shake.' },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: [{ regex: '^(react|expo|firebase|node:)' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the clock as a parameter.' },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'import-x/no-restricted-paths': 'off',
      'no-console': 'off',
    },
  },
);
