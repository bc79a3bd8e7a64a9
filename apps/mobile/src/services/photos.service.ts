import { ApiError } from '@makerspace/sync/api-error';
import {
  CameraType,
  type ImagePickerAsset,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { LocalFile } from '@/lib/local-file';

import { choosePhotos } from './photo-picker.service';
import { discardPickedCopy } from './picked-copy.service';
import { shrinkPhoto } from './shrink.service';

export type PhotoSource = 'camera' | 'library';

export interface LeftOut {
  /** The names of the files that this device could not read as pictures. */
  unreadable: string[];
  /** How many were chosen beyond the room left, which a browser cannot prevent. */
  surplus: number;
}

type Keep = (file: LocalFile) => Promise<unknown>;

async function takePhoto(): Promise<ImagePickerAsset[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new ApiError('camera_not_allowed');
  const { assets } = await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back });
  return (assets ?? []).map((asset) => ({ ...asset, fileName: null }));
}

export async function pickPhotos(
  source: PhotoSource,
  room: number,
  keep: Keep,
  onClosed?: () => void,
): Promise<LeftOut> {
  const assets = await (source === 'camera' ? takePhoto() : choosePhotos(room)).catch(
    (error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('photos_unavailable');
    },
  );
  onClosed?.();
  return keepPhotos(assets, room, keep);
}

/** Hands each photo to `keep` as soon as it has been shrunk. */
export async function keepPhotos(
  assets: ImagePickerAsset[],
  room: number,
  keep: Keep,
): Promise<LeftOut> {
  const leftOut: LeftOut = { unreadable: [], surplus: 0 };
  try {
    // One at a time, because a decoded photo takes 50 MB of a small phone's memory.
    for (const [index, asset] of assets.entries()) {
      if (index - leftOut.unreadable.length === room)
        return { ...leftOut, surplus: assets.length - index };
      const file = await shrinkPhoto(asset).catch(() => null);
      if (file) await keep({ ...file, name: asset.fileName ?? '' });
      else leftOut.unreadable.push(asset.fileName ?? `#${index + 1}`);
    }
    return leftOut;
  } finally {
    // These are full-sized, and still say where they were taken.
    assets.forEach(discardPickedCopy);
  }
}
