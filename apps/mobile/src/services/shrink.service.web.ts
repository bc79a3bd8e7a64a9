import { FULL_IMAGE_SIDE } from '@makerspace/domain/projects/limits';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { LocalFile } from '@/lib/local-file';

const JPEG_START = 0xffd8;
const JPEG_END = Uint8Array.of(0xff, 0xd9);

/** A canvas does this in milliseconds, where expo-image-manipulator resamples in JavaScript. */
export async function shrinkPhoto({ file }: ImagePickerAsset): Promise<LocalFile> {
  if (!file) throw new Error('The browser gave no file');
  // Some phones' panoramas lack the marker, and a browser then refuses them. A second does no harm.
  const isJpeg = new DataView(await file.slice(0, 2).arrayBuffer()).getUint16(0) === JPEG_START;
  const photo = await createImageBitmap(isJpeg ? new Blob([file, JPEG_END]) : file);
  const scale = Math.min(1, FULL_IMAGE_SIDE / Math.max(photo.width, photo.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(photo.width * scale);
  canvas.height = Math.ceil(photo.height * scale);

  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, 0, 0, canvas.width, canvas.height);
  photo.close();

  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', 0.82));
  if (!blob) throw new Error('The browser could not encode the photo');
  return { uri: URL.createObjectURL(blob), name: '', blob };
}
