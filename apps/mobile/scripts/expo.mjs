import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));

/** Runs Expo's command line with no call to Expo's servers. Its output shows only on failure. */
export function expo(args, { cwd = APP_DIR, env = {} } = {}) {
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd,
      // A test runner's NODE_ENV would otherwise make this a development build.
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
      stdio: 'pipe',
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
}
