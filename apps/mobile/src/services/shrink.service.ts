import { FULL_IMAGE_SIDE } from '@makerspace/domain/projects/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { LocalFile } from '@/lib/local-file';

/** Encodes a photo afresh, which also turns HEIC into JPEG and leaves its location behind. */
export async function shrinkPhoto(photo: ImagePickerAsset): Promise<LocalFile> {
  const { uri, width, height, mimeType } = photo;
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > FULL_IMAGE_SIDE)
    editor.resize(width > height ? { width: FULL_IMAGE_SIDE } : { height: FULL_IMAGE_SIDE });

  const image = await editor.renderAsync().finally(() => editor.release());
  // As a JPEG, a drawing's transparent background would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.82 }).finally(() => image.release());
  return { uri: saved.uri, name: '' };
}
