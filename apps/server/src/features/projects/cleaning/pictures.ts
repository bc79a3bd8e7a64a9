import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  FULL_IMAGE_SIDE,
  PICTURE_SIZES,
  type PictureSize,
} from '@makerspace/domain/projects/limits';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';

import type { Measures } from './job';

sharp.cache(false);
sharp.concurrency(1);

/** Bare pixels, from which no metadata can reach a stored picture. */
export interface Pixels {
  data: Uint8Array;
  info: { width: number; height: number; channels: 1 | 2 | 3 | 4 };
}

interface Rendition {
  side: number;
  fit: ResizeOptions['fit'];
  format: 'webp' | 'jpeg';
  budget: number;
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

async function encode(source: Sharp, rendition: Rendition, position: string): Promise<Buffer> {
  const { side, fit, format, budget } = rendition;
  let encoded: Buffer = Buffer.alloc(0);
  for (const { quality, scale } of ATTEMPTS) {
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
  { data, info }: Pixels,
  position: 'centre' | 'top',
): Promise<Measures> {
  const { width, height, channels } = info;
  const source = sharp(data, { raw: { width, height, channels } }).removeAlpha();
  for (const size of PICTURE_SIZES)
    await writeFile(join(folder, size), await encode(source, RENDITIONS[size], position));
  return { width, height };
}
