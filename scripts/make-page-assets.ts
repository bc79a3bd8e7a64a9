// Writes the public pages' fonts and pictures. Run it with tsx after changing the brand or a font.
import { readFile, writeFile } from 'node:fs/promises';

import { LOGO_SVG } from '@makerspace/domain/brand';
import sharp from 'sharp';
import subsetFont from 'subset-font';

import { previewSvg } from '../apps/server/src/features/certificates/artwork';
import { packagePath } from '../apps/server/src/platform/paths';
import { fontPath } from '../apps/server/src/platform/typesetting/fonts';

const asset = (name: string): string => packagePath('apps/server/assets/pages', name);

/** A script's Unicode block, with the joiners and the dotted circle that shaping uses. */
const block = (first: number): string =>
  String.fromCodePoint(...Array.from({ length: 128 }, (_, index) => first + index)) +
  '\u200c\u200d\u25cc';

for (const [script, family, characters] of [
  ['sinhala', 'Noto Sans Sinhala', block(0xd80)],
  ['tamil', 'Noto Sans Tamil', block(0xb80)],
] as const) {
  for (const weight of ['400Regular', '700Bold']) {
    const font = await readFile(fontPath(family, weight));
    const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
    await writeFile(asset(`${script}-${parseInt(weight)}.woff2`), subset);
  }
}

await writeFile(asset('logo.svg'), LOGO_SVG);
await sharp(Buffer.from(previewSvg())).png({ palette: true }).toFile(asset('certificate.png'));
