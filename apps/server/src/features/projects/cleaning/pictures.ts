import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  FULL_IMAGE_SIDE,
  PICTURE_SIZES,
  type PictureSize,
} from '@makerspace/domain/projects/limits';
import sharp, { type ResizeOptions } from 'sharp';

import type { Measures } from './job';

sharp.cache(false);
sharp.concurrency(1);

/** Bare pixels, from which no metadata can reach a stored picture. */
export interface Pixels {
  data: Uint8Array;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

export interface Rendition {
  side: number;
  fit: ResizeOptions['fit'];
  format: 'webp' | 'jpeg';
  budget: number;
  /** It stays at least this part of `side`, even if it is then over its budget. */
  minScale?: number;
}

/**
 * The budgets keep a public page light on a metered connection however busy its photos are.
 * The largest is a JPEG under 300 kB, because that is what chat apps take as a link's preview.
 */
const RENDITIONS: Record<PictureSize, Rendition> = {
  thumb: { side: 280, fit: 'cover', format: 'webp', budget: 8_500 },
  medium: { side: 840, fit: 'inside', format: 'webp', budget: 50_000 },
  full: { side: FULL_IMAGE_SIDE, fit: 'inside', format: 'jpeg', budget: 290_000 },
};

/** Gives up quality first and then size, until the picture is within its budget. */
const ATTEMPTS = [
  { quality: 80, scale: 1 },
  { quality: 62, scale: 1 },
  { quality: 50, scale: 0.85 },
  { quality: 45, scale: 0.7 },
  { quality: 40, scale: 0.5 },
  { quality: 30, scale: 0.35 },
];

export async function encode(
  { data, info }: Pixels,
  rendition: Rendition,
  position = 'centre',
): Promise<Buffer> {
  const { side, fit, format, budget, minScale = 0 } = rendition;
  const { width, height, channels } = info;
  const source = sharp(data, { raw: { width, height, channels } }).removeAlpha();
  let encoded: Buffer = Buffer.alloc(0);
  for (const { quality, scale } of ATTEMPTS.filter((it) => it.scale >= minScale)) {
    const length = Math.round(side * scale);
    encoded = await source
      .clone()
      .resize(length, length, { fit, position, withoutEnlargement: true })
      .toFormat(format, { quality, progressive: true })
      .toBuffer();
    if (encoded.length <= budget) break;
  }
  return encoded;
}

/** `position` is the part of the picture that its square thumbnail keeps. */
export async function writePictures(
  folder: string,
  pixels: Pixels,
  position: 'centre' | 'top',
): Promise<Measures> {
  const { width, height } = pixels.info;
  for (const size of PICTURE_SIZES)
    await writeFile(join(folder, size), await encode(pixels, RENDITIONS[size], position));
  return { width, height };
}
