import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**'];

/** Each layer of the app may import only from the layers after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services', 'rules', 'types'];
const inApp = (folder) => `./frontend/src/${folder}`;
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inApp(layer),
    from: LAYERS.slice(0, index + 1).map(inApp),
  })),
  {
    target: ['components', 'theme', 'config', 'utils'].map(inApp),
    from: ['navigation', 'screens', 'hooks', 'store', 'services'].map(inApp),
  },
  {
    target: ['store', 'services', 'rules', 'types', 'theme', 'config', 'utils'].map(inApp),
    from: inApp('components'),
  },
  { target: ['rules', 'types'].map(inApp), from: ['theme', 'config', 'utils'].map(inApp) },
  { target: './frontend/src', from: ['./frontend/adapters', './frontend/widget'] },
  { target: ['./frontend', './backend', './common'], from: ['./dev', './test'] },
  { target: ['./common', './backend'], from: './frontend' },
  { target: ['./common', './frontend'], from: './backend' },
];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.cache', '*/ios', '*/android', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(tumwell)?/' },
    rules: {
      eqeqeq: 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'frontend/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in the theme.',
        },
      ],
    },
  },
  {
    files: ['frontend/src/rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo-*', 'zustand'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Rules give the same answer each time.' },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } }
);
