import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** The core jobs from end to end in Chromium, and the checks that need no browser. */
const JOURNEYS = [
  'e2e/{offline-attendance,background-sync,ceremony,verification,projects-offline}.test.ts',
  'e2e/{forms-swept,native-config,translations}.test.ts',
];

/** These go through every route, table or kind of file, or through thousands of faults. */
const SERVER_SWEEPS = [
  'apps/server/test/**/{access,backup,cleaning,indexes,kills,simulation}.test.ts',
];

const project = (name: string, include: string[], more = {}) => ({
  extends: true as const,
  test: { name, include, ...more },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    globalSetup: 'apps/server/test/support/build.ts',
    maxWorkers: '100%',
    testTimeout: 480_000,
    hookTimeout: 240_000,
    projects: [
      project('domain', ['packages/*/src/**/*.test.ts']),
      // Loading the server afresh for each file would take as long as its tests do.
      project('server', ['apps/server/test/**/*.test.ts'], {
        exclude: SERVER_SWEEPS,
        isolate: false,
        restoreMocks: true,
      }),
      project('e2e', JOURNEYS),
      project('sweeps', ['e2e/**/*.test.ts', ...SERVER_SWEEPS], { exclude: JOURNEYS }),
    ],
  },
});
