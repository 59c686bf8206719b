import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { noFolderCycles } from './dev/no-folder-cycles.mjs';
import { noStrayText } from './dev/no-stray-text.mjs';

const tooling = ['**/dev/**', '**/tests/**', '**/bench/**'];
const api = ['@keystand/api', '**/apps/api/**'];
const mobile = ['@keystand/mobile', '**/apps/mobile/**'];
const phoneCode = ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];

/** Imports run one way; docs/architecture.md draws the layers. */
const mayNotImport = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message: 'Imports run one way.' }] }],
  },
});

const noCyclesAmong = (folders) => ({
  files: [`${folders}/**/*.{ts,tsx}`],
  rules: { 'keystand/no-folder-cycles': ['error', fileURLToPath(new URL(folders, import.meta.url))] },
});

/** Node and browsers have these, so only a phone would find them missing. */
const missingFromHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
].map((restriction) => ({ ...restriction, message: 'Hermes, the phones’ engine, lacks it.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', '.data/', 'test-results/']),
  { extends: [js.configs.recommended], ignores: phoneCode, languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: phoneCode,
    extends: [expo],
    // tsc resolves and checks imports, platform twins included.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { keystand: { rules: { 'no-folder-cycles': noFolderCycles, 'no-stray-text': noStrayText } } },
    rules: {
      'keystand/no-stray-text': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: [...phoneCode, 'packages/shared/src/**/*.ts'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  mayNotImport(['packages/shared/**'], [...tooling, ...api, ...mobile, 'node:*']),
  mayNotImport(['dev/**'], ['**/tests/**', '**/bench/**']),
  mayNotImport(['apps/api/**'], [...tooling, ...mobile]),
  mayNotImport(['apps/api/**/*.controller.ts'], [...tooling, ...mobile, '**/*.routes', '**/*.entity']),
  mayNotImport(['apps/api/**/*.service.ts'], [...tooling, ...mobile, '**/*.routes', '**/*.controller']),
  mayNotImport(['apps/mobile/**'], [...tooling, ...api]),
  mayNotImport(['apps/mobile/src/features/**'], [...tooling, ...api, '@/app/**']),
  mayNotImport(['apps/mobile/src/components/**'], [...tooling, ...api, '@/app/**', '**/features/**']),
  mayNotImport(
    ['apps/mobile/src/{lib,theme}/**'],
    [...tooling, ...api, '@/app/**', '**/features/**', '**/components/**'],
  ),
  noCyclesAmong('apps/mobile/src/features'),
  noCyclesAmong('apps/api/src/modules'),
  {
    files: ['apps/api/src/**/*.{service,controller}.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression:matches([callee.property.name='query'], [callee.name='queryPrepared'])",
          message: 'SQL belongs in a named repository function.',
        },
      ],
    },
  },
);
