import { join } from 'node:path';

import { FULL_IMAGE_SIDE } from '@makerspace/domain/projects/limits';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import { serveJobs } from '../../../platform/workers/serve';
import { asResult, Refusal } from './job';
import { type Pixels, writePictures } from './pictures';

const MAX_PIXELS = 65_000_000;

/** Only these reach the decoder. SVG, which it could also read, may refer to other files. */
const FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];

async function decode(path: string): Promise<Pixels> {
  const format = (await fileTypeFromFile(path))?.ext ?? '';
  if (format === 'heic') throw new Refusal('image_heic');
  if (!FORMATS.includes(format)) throw new Refusal('not_an_image');

  try {
    // Phone cameras write JPEGs that draw harmless warnings, so only errors refuse a file.
    const image = sharp(path, { failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_PIXELS) throw new Refusal('image_too_many_pixels');
    return await image
      .rotate()
      .resize(FULL_IMAGE_SIDE, FULL_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('image_damaged');
  }
}

serveJobs((folder: string) =>
  decode(join(folder, 'upload'))
    .then((pixels) => writePictures(folder, pixels, 'centre'))
    .catch(asResult),
);
