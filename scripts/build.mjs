// Builds the server, and the web app if anything that it is made from has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import './build-server.mjs';

const STAMP = 'dist/web/.sources';
const NOT_SOURCES = /^(\..*|node_modules|__tests__|android|ios|dist|.*\.tsbuildinfo)$/;

function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : path;
    });
}

const hash = createHash('sha256');
for (const path of ['package-lock.json', ...filesIn('apps/mobile'), ...filesIn('packages')]) {
  hash.update(path).update(readFileSync(path));
}
const sources = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the web app.');
  execFileSync(process.execPath, ['apps/mobile/scripts/build-web.mjs'], { stdio: 'inherit' });
  writeFileSync(STAMP, sources);
}
