import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker hands over only what the user chooses, so it needs no wider permission. */
export async function choosePhotos(room: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: room,
    orderedSelection: true,
  });
  return assets ?? [];
}
