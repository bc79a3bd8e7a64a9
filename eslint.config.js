import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';
const TESTS = ['**/__tests__/**', '**/test/**', 'e2e/**', 'bench/**'];

/** In both lists, a folder may import only those before it. */
const APP_LAYERS = ['theme', 'locales', 'lib', 'services', 'store', 'hooks', 'components', 'app'];
const FEATURES = [
  'acts',
  'auth',
  'realtime',
  'cache',
  'inbox',
  'consent',
  'hubs',
  'texts',
  'sessions',
  'closures',
  'network',
  'staff',
  'covers',
  'announcements',
  'courses',
  'invitations',
  'apologies',
  'feedback',
  'students',
  'offline',
  'absences',
  'attendance',
  'reports',
  'certificates',
  'projects',
  'family',
  'roster',
  'account',
  'privacy',
  'directory',
  'merging',
  'recovery',
  'backup',
];
for (const name of readdirSync(new URL(`${SERVER}/features`, import.meta.url))) {
  if (!name.includes('.') && !FEATURES.includes(name)) throw new Error(`Add ${name} to FEATURES.`);
}

const PLATFORM_CODE = ['**/apps/**', '@/*', 'node:*', 'react*', 'expo*'];
const CLIENT_CODE = ['**/mobile/**', '@/*', '@makerspace/sync/*'];
const ABOVE_FEATURES = [...CLIENT_CODE, '**/cli', '**/demo', '../**/app', '../**/server'];

const BARRELS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need: the whole package is too large for the app.',
}));

/** Keeps imports running one way, by naming what a layer may not reach. */
const layer = (files, forbidden, paths = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [...BARRELS, ...paths],
        patterns: [{ group: forbidden, message: 'Imports run one way.' }],
      },
    ],
  },
});

const inOrder = (names, configure) =>
  names.map((name, index) => configure(name, names.slice(index + 1)));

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
  ...inOrder(APP_LAYERS, (name, later) =>
    layer([`${APP}/${name}/**`], ['**/server/**', ...later.map((it) => `@/${it}/*`)]),
  ),
  layer(['packages/domain/src/**'], [...PLATFORM_CODE, '@makerspace/sync/*']),
  layer(['packages/sync/src/**'], PLATFORM_CODE, [
    { name: 'zustand', message: 'This needs React. Import zustand/vanilla.' },
  ]),
  layer([`${SERVER}/**`], CLIENT_CODE),
  layer([`${SERVER}/demo/**`], [...CLIENT_CODE, '../cli']),
  ...inOrder(FEATURES, (name, later) =>
    layer(
      [`${SERVER}/features/${name}/**`],
      [...ABOVE_FEATURES, ...later.flatMap((it) => [`../${it}/*`, `../../${it}/*`])],
    ),
  ),
  layer([`${SERVER}/policy.ts`], [...ABOVE_FEATURES, '**/features']),
  layer([`${SERVER}/platform/**`], [...ABOVE_FEATURES, '**/features', '**/policy']),
);
