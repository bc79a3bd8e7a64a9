// For browsers only, and a download of its own. It imports nothing of the app's, since Metro puts
// whatever two lazy files share into the first load.
import decodeQR from 'qr/decode.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** The text of each QR code in a picture. */
export type Decoder = (picture: ImageData) => Promise<string[]>;

/** Finds one code at most, and throws when there is none. */
const decodeInScript: Decoder = async (picture) => {
  try {
    return [decodeQR(picture)];
  } catch {
    return [];
  }
};

/** Given its WebAssembly, the library does not go to its CDN for it. */
export async function startDecoder(wasmBinary: ArrayBuffer): Promise<Decoder> {
  try {
    await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  } catch {
    // Before Chrome 97 and Safari 16, a page that forbids `eval` cannot run WebAssembly either.
    return decodeInScript;
  }
  return async (picture) =>
    (await readBarcodes(picture, { formats: ['QRCode'], tryInvert: false })).map(
      ({ text }) => text,
    );
}
