import { FULL_IMAGE_SIDE } from '@makerspace/domain/projects/limits';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { LocalFile } from '@/lib/local-file';

/** A canvas does this in milliseconds, where expo-image-manipulator resamples in JavaScript. */
export async function shrinkPhoto({ file }: ImagePickerAsset): Promise<LocalFile> {
  if (!file) throw new Error('The browser gave no file');
  const photo = await createImageBitmap(file);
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
