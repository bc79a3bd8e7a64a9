import { dirname, join } from 'node:path';

import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

import { packagePath } from '../paths';
import { FONT_NAMES, readFonts } from './fonts';

/** How many renders a cached layout outlives. Without eviction the cache grows with each one. */
const CACHE_AGE = 2;

/**
 * Loads a Typst template from the server's assets, with any generated files that it reads. The
 * result makes a tagged PDF/A-2a, and blocks its thread, so call it from a worker.
 *
 * The template finds its data, with `fonts` added, as JSON in `sys.inputs.data`. Users' text has
 * to pass through `printable` first.
 */
export function loadTemplate(
  asset: string,
  generated: Record<string, string> = {},
): (data: object, createdAt: number) => Uint8Array {
  const mainFilePath = packagePath('apps/server/assets', asset);
  const workspace = dirname(mainFilePath);
  const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontBlobs: readFonts() }] });
  for (const [name, content] of Object.entries(generated)) {
    compiler.mapShadow(join(workspace, name), Buffer.from(content));
  }

  return (data, createdAt) => {
    try {
      return compiler.pdf(
        { mainFilePath, inputs: { data: JSON.stringify({ ...data, fonts: FONT_NAMES }) } },
        { pdfStandard: 'a-2a', creationTimestamp: Math.floor(createdAt / 1000) },
      );
    } finally {
      compiler.evictCache(CACHE_AGE);
    }
  };
}
