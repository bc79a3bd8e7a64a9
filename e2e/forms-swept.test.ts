import { readdirSync, readFileSync } from 'node:fs';

import { HANDLERS } from '@makerspace/sync/kinds/index';
import { expect, test } from 'vitest';

import { FORMS } from './sweeps/forms';
import { CHANGING_ROUTES, UNPROMPTED_ROUTES } from './sweeps/routes';

const UNSWEPT = [
  ...UNPROMPTED_ROUTES,
  // A code works once, so after a lost reply it takes a new one.
  'POST /auth/verify',
  // These carry a queued project's files. projects-offline.test.ts cuts them short.
  'POST /students/:id/uploads/:uploadId',
  'PUT /students/:id/uploads/:uploadId/:offset',
];

/** The changing routes that the app's source names. A template's gap stands for any text. */
function routesCalled() {
  const source = ['apps/mobile/src/', 'packages/sync/src/'].flatMap((folder) => {
    const root = new URL(`../${folder}`, import.meta.url);
    return readdirSync(root, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file) && !/__tests__|\.test/.test(file))
      .map((file) => readFileSync(new URL(file, root), 'utf8'));
  });
  const named = [
    ...source.join().matchAll(/['`]((?:[A-Z]+|\$\{[^}]*\}) \/(?:\$\{[^}]*\}|[\w/:.-])+)['`]/g),
  ].map(([, name]) => new RegExp(`^${name.replace(/\$\{[^}]*\}/g, '.*')}$`));
  return CHANGING_ROUTES.filter((route) => named.some((name) => name.test(route)));
}

test('every changing route that the app calls has a form in sweeps/forms', () => {
  const covered = new Set([...FORMS.map(({ route }) => route), ...UNSWEPT]);
  expect(routesCalled().sort()).toEqual([...covered].sort());
});

test('every kind of outbox item has a form in sweeps/forms', () => {
  expect(new Set(FORMS.flatMap(({ kind }) => kind ?? []))).toEqual(new Set(Object.keys(HANDLERS)));
});
