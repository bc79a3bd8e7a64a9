import { getDocumentAsync } from 'expo-document-picker';
import type { ImagePickerAsset } from 'expo-image-picker';

/** expo-image-picker drops every file if the browser gives one of them no type, as with HEIC. */
export async function choosePhotos(): Promise<ImagePickerAsset[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, file }) => ({
    uri,
    file,
    fileName: name,
    width: 0,
    height: 0,
  }));
}
