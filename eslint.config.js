import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/__tests__/**', '**/test/**', 'e2e/**', 'bench/**'];

const BARRELS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need: the whole package is too large for the app.',
}));

/** Keeps imports running one way, by naming what a layer may not reach. */
const layer = (files, forbidden) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: BARRELS, patterns: [{ group: forbidden, message: 'Imports run one way.' }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios']),
  { files: ['apps/mobile/**'], extends: [expo] },
  { ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['apps/mobile/**'],
    // tsc resolves imports, platform twins included, and parsing every dependency again is slow.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'export', 'named']
        .concat('no-named-as-default', 'no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: [`${APP}/{app,components}/**/*.tsx`],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // A literal that is passed to any function but these is a key or an option.
          callees: { include: ['toast\\.\\w+'] },
          'object-properties': { exclude: ['role'] },
          'jsx-attributes': {
            include: [
              ...['title', 'subtitle', 'label', 'message', 'hint', 'placeholder', 'alt'],
              ...['aria-label', 'accessibilityLabel', 'accessibilityHint'],
            ],
          },
        },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  layer([`${APP}/app/**`], ['**/server/**']),
  layer([`${APP}/components/**`], ['@/app/*']),
  layer([`${APP}/hooks/**`], ['@/app/*', '@/components/*']),
  layer([`${APP}/{services,store,lib}/**`], ['@/app/*', '@/components/*', '@/hooks/*']),
  layer(['packages/domain/src/**'], ['**/apps/**', '@/*', 'node:*', 'react*']),
  layer(['apps/server/src/**'], ['**/mobile/**', '@/*']),
  layer(['apps/server/src/{db/**,policy.ts}'], ['**/routes', '**/queries', '**/mobile/**']),
);
