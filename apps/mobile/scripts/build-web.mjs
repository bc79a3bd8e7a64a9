// Builds the web app into dist/web. `--quick` skips the slow steps, which only make it smaller.
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { APP_DIR, expo } from './expo.mjs';
import { writeServiceWorker } from './service-worker.mjs';
import { writeFonts } from './web-fonts.mjs';

const OUT_DIR = join(APP_DIR, '../../dist/web');
const OPTIMIZED = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
  // A live default import loads at once, used or not. So no module may reassign what it exports.
  EXPO_UNSTABLE_LIVE_BINDINGS: '0',
};
const quick = process.argv.includes('--quick');

async function declareFonts() {
  const page = join(OUT_DIR, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('/* fonts */', await writeFonts(OUT_DIR)));
}

async function precompress(path) {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await rm(OUT_DIR, { recursive: true, force: true });
expo(['export', '--platform', 'web', '--output-dir', OUT_DIR], { env: quick ? {} : OPTIMIZED });
await rm(join(OUT_DIR, 'metadata.json'));
await declareFonts();
await writeServiceWorker(OUT_DIR);

if (!quick) {
  const paths = await readdir(OUT_DIR, { recursive: true });
  const texts = paths.filter((path) => /\.(html|js|css|wasm|webmanifest)$/.test(path));
  await Promise.all(texts.map((path) => precompress(join(OUT_DIR, path))));
}
