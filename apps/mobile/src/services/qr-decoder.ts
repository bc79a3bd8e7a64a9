// For browsers only, and a download of its own. It imports nothing of the app's, since Metro puts
// whatever two lazy files share into the first load.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** The text of each QR code in a picture. */
export type Decoder = (picture: ImageData) => Promise<string[]>;

/** Given its WebAssembly, the library does not go to its CDN for it. */
export async function startDecoder(wasmBinary: ArrayBuffer): Promise<Decoder> {
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return async (picture) =>
    (await readBarcodes(picture, { formats: ['QRCode'], tryInvert: false })).map(
      ({ text }) => text,
    );
}
