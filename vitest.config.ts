import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** The wide and the long tests, which `npm run test:sweeps` runs. */
const SWEEPS = ['e2e/sweeps/**/*.test.ts', 'apps/server/test/sweeps/**/*.test.ts'];

const project = (name: string, include: string[], testTimeout: number, more = {}) => ({
  extends: true as const,
  test: { name, include, testTimeout, hookTimeout: testTimeout, ...more },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    globalSetup: 'apps/server/test/support/build.ts',
    maxWorkers: '100%',
    projects: [
      project('domain', ['packages/*/src/**/*.test.ts'], 30_000),
      // Loading the server afresh for each file would take as long as its tests do.
      project('server', ['apps/server/test/**/*.test.ts'], 180_000, {
        exclude: SWEEPS,
        isolate: false,
      }),
      project('e2e', ['e2e/**/*.test.ts'], 240_000, { exclude: SWEEPS }),
      project('sweeps', SWEEPS, 400_000),
    ],
  },
});
