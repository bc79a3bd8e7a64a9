import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/lib/local-file';

import { discardPickedCopy } from './picked-copy.service';
import { shrinkPhoto } from './shrink.service';

export interface PickedPhotos {
  files: LocalFile[];
  /** How many this device could not read as pictures. */
  unreadable: number;
  /** How many were chosen beyond the room left, which a browser cannot prevent. */
  surplus: number;
}

/** The system's picker hands over only what the user chooses, so it needs no wider permission. */
export async function pickPhotos(room: number): Promise<PickedPhotos> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: room,
    orderedSelection: true,
  });
  const chosen: ImagePickerAsset[] = assets?.slice(0, room) ?? [];

  // One at a time, because a decoded photo takes 50 MB of a small phone's memory.
  const files: LocalFile[] = [];
  for (const asset of chosen) {
    const file = await shrinkPhoto(asset).catch(() => null);
    if (file) files.push(file);
  }
  // These are full-sized, and still say where they were taken.
  assets?.forEach(discardPickedCopy);
  return {
    files,
    unreadable: chosen.length - files.length,
    surplus: (assets?.length ?? 0) - chosen.length,
  };
}
