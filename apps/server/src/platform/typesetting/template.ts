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
 * The template finds its data, with `fonts` added, in `/data.json`. Users' text has to pass
 * through `printable` first.
 */
export function loadTemplate(
  asset: string,
  generated: Record<string, string> = {},
): (data: object, createdAt: number) => Uint8Array {
  const mainFilePath = packagePath('apps/server/assets', asset);
  const workspace = dirname(mainFilePath);
  const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontBlobs: readFonts() }] });
  const provide = (name: string, content: string): void =>
    compiler.mapShadow(join(workspace, name), Buffer.from(content));
  for (const [name, content] of Object.entries(generated)) provide(name, content);

  return (data, createdAt) => {
    // As `sys.inputs`, new data would void every cached layout, even of the parts that stay.
    provide('data.json', JSON.stringify({ ...data, fonts: FONT_NAMES }));
    try {
      return compiler.pdf(
        { mainFilePath },
        { pdfStandard: 'a-2a', creationTimestamp: Math.floor(createdAt / 1000) },
      );
    } finally {
      compiler.evictCache(CACHE_AGE);
    }
  };
}
