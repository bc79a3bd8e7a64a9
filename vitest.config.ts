import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const project = (name: string, include: string, testTimeout: number) => ({
  extends: true as const,
  test: { name, include: [include], testTimeout, hookTimeout: testTimeout },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    globalSetup: 'apps/server/test/support/build.ts',
    projects: [
      project('domain', 'packages/domain/src/**/*.test.ts', 30_000),
      project('server', 'apps/server/test/**/*.test.ts', 120_000),
      project('e2e', 'e2e/**/*.test.ts', 240_000),
    ],
  },
});
