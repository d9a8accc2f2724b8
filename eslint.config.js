import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const SOURCE = ['{domain,server,mobile}/src/**/*.{ts,tsx}', 'mobile/{App.tsx,index.ts}'];

const inApp = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);

/** These meet only in services/shopperServices.ts, which wires them together. */
const SEPARATE_SERVICES = inApp('services/shopper', 'services/chat', 'services/push');

/** Imports run one way: screens → hooks → services → domain, and server → domain. */
const IMPORT_ZONES = [
  { target: './domain', from: ['./server', './mobile'] },
  { target: './server/src', from: './mobile' },
  { target: './mobile/src', from: './server' },
  { target: inApp('screens', 'navigation'), from: inApp('services') },
  { target: inApp('hooks'), from: inApp('screens', 'components') },
  { target: inApp('components', 'theme'), from: inApp('screens', 'hooks', 'services') },
  { target: inApp('services'), from: inApp('screens', 'components', 'hooks', 'navigation') },
  { target: inApp('utils', 'types', 'config'), from: inApp('screens', 'components', 'hooks', 'services') },
  ...SEPARATE_SERVICES.map((target) => ({
    target,
    from: SEPARATE_SERVICES.filter((other) => other !== target),
  })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{ios,android}', 'e2e/test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@scanner/**', group: 'external' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['makeStyles'] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  // Services are closures, whose functions are passed around freely.
  { files: ['mobile/src/**/*.ts'], rules: { '@typescript-eslint/method-signature-style': 'error' } },
  { files: ['mobile/**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['mobile/src/services/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { name: 'react', message: 'Services hold no React.' }] },
  },
  {
    files: ['mobile/src/screens/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/hooks/appServices'],
              importNames: ['useAppServices', 'useShopper'],
              message: "A screen reaches services through its subject's hooks.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text belongs in i18n/.' },
        {
          selector: 'JSXElement[openingElement.name.name!="Txt"] > JSXText[value=/^ +$/]',
          message: 'A space between two elements is a string, which a phone allows only in a text.',
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{js,cjs}', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['mobile/test/**', 'mobile/**/*.test.*'], languageOptions: { globals: globals.jest } },
);
