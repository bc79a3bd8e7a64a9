// Bundles the program and each worker into dist/. Only the domain package is inlined.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const source = join(root, 'apps/server/src');
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

await build({
  entryPoints: readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith('.worker.ts') || basename(file) === 'makerspace.ts')
    .map((file) => ({ in: join(source, file), out: basename(file, '.ts') })),
  outdir: join(root, 'dist'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
