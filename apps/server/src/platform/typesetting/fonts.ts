import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** In the order that they are tried. No font of the host is used, so every server prints alike. */
export const FONT_NAMES = ['Noto Sans', 'Noto Sans Sinhala', 'Noto Sans Tamil', 'Noto Emoji'];

export function fontPath(family: string, weight: string): string {
  const name = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const file = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return createRequire(import.meta.url).resolve(`${name}/${weight}/${file}`);
}

export function readFonts(): Buffer[] {
  return FONT_NAMES.flatMap((family) =>
    ['400Regular', '700Bold'].map((weight) => readFileSync(fontPath(family, weight))),
  );
}
