// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expo } from './expo.mjs';

const outDir = mkdtempSync(join(tmpdir(), 'makerspace-native-'));
try {
  // The bytecode compiler is not built for every processor that runs this check.
  expo(['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', outDir]);
  console.log('The iOS and Android bundles build.');
} finally {
  rmSync(outDir, { recursive: true });
}
