import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { APP_DIR } from './expo.mjs';

const require = createRequire(import.meta.url);

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_SOURCES = ['src', '../../packages/domain/src/notifications/kinds'];
const JOINERS = [0x200c, 0x200d];
const SCRIPTS = { Sinhala: [0x0d80, 0x0dff], Tamil: [0x0b80, 0x0bff] };
const WEIGHTS = { '400Regular': '100 500', '700Bold': '600 900' };

/** The characters of every icon whose name is a quoted string somewhere in the app. */
async function usedIcons() {
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
  const sources = [];
  for (const folder of ICON_SOURCES) {
    for (const path of await readdir(join(APP_DIR, folder), { recursive: true })) {
      if (/\.tsx?$/.test(path)) sources.push(await readFile(join(APP_DIR, folder, path)));
    }
  }
  const words = new Set(sources.join('').match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.keys(glyphs).flatMap((name) => (words.has(name) ? [glyphs[name]] : []));
}

async function writeFace(outDir, family, source, codePoints, rules) {
  const font = await readFile(require.resolve(source));
  const woff2 = await subsetFont(font, String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
  });
  const path = `assets/${family}.${createHash('md5').update(woff2).digest('hex')}.woff2`;
  await writeFile(join(outDir, path), woff2);
  return `@font-face{font-family:${family};src:url(/${path});${rules}}`;
}

/** Writes the icon, Sinhala and Tamil fonts, cut down to what is used, and returns their CSS. */
export async function writeFonts(outDir) {
  await mkdir(join(outDir, 'assets'), { recursive: true });
  const icons = `${ICONS}/Fonts/Ionicons.ttf`;
  const faces = [
    await writeFace(outDir, 'ionicons', icons, await usedIcons(), 'font-display:block'),
  ];
  for (const [script, [first, last]] of Object.entries(SCRIPTS)) {
    const name = script.toLowerCase();
    const letters = Array.from({ length: last - first + 1 }, (_, index) => first + index);
    const range = `unicode-range:U+${first.toString(16)}-${last.toString(16)},U+200c-200d`;
    for (const [style, weights] of Object.entries(WEIGHTS)) {
      const source = `@expo-google-fonts/noto-sans-${name}/${style}/NotoSans${script}_${style}.ttf`;
      const rules = `font-weight:${weights};font-display:swap;${range}`;
      faces.push(await writeFace(outDir, `app-${name}`, source, [...letters, ...JOINERS], rules));
    }
  }
  return faces.join('');
}
