// Redraws the app's icons from the logo: `npx tsx apps/mobile/scripts/draw-icons.ts`.
import { fileURLToPath } from 'node:url';

import { brand, LOGO_SHAPES, LOGO_SVG } from '@makerspace/domain/brand';
import sharp from 'sharp';

/** The logo with a margin, which launchers need because they crop icons to their own shape. */
function framed(margin: number, fill = 'none', shapes = LOGO_SHAPES): string {
  const side = 64 + 2 * margin;
  const square = `x="${-margin}" y="${-margin}" width="${side}" height="${side}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}"><rect ${square} fill="${fill}"/>${shapes}</svg>`;
}

const ICONS: [path: string, size: number, svg: string][] = [
  ['assets/icon.png', 1024, framed(10, brand.teal[500])],
  ['assets/adaptive-icon.png', 1024, framed(28)],
  ['assets/splash.png', 512, framed(8)],
  ['assets/notification-icon.png', 96, framed(0, 'none', LOGO_SHAPES.replace(/#\w+/g, '#fff'))],
  ['public/icons/favicon.png', 64, LOGO_SVG],
  ['public/icons/icon-192.png', 192, framed(12, brand.teal[500])],
  ['public/icons/icon-512.png', 512, framed(12, brand.teal[500])],
];

for (const [path, size, svg] of ICONS) {
  void sharp(Buffer.from(svg), { density: (72 * size) / 64 })
    .resize(size)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${path}`, import.meta.url)));
}
