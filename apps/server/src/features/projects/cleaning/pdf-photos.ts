import { deflateSync } from 'node:zlib';

import {
  decodePDFRawStream,
  PDFArray,
  PDFName,
  type PDFObject,
  PDFRawStream,
} from '@cantoo/pdf-lib';

import { Refusal } from './job';
import { blankJpeg, blankJpeg2000 } from './photo-metadata';

const FILTER = PDFName.of('Filter');
const PARAMETERS = PDFName.of('DecodeParms');
const JPEG = [PDFName.of('DCTDecode'), PDFName.of('DCT')];
const JPEG_2000 = PDFName.of('JPXDecode');

/** The head of a JPEG that is written out among a page's drawing commands. */
const INLINE_JPEG = /\bBI\s*\/[^]{0,300}?\/DCT(?:Decode)?\b[^]{0,300}?\bID\s/g;

const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

function listAt(stream: PDFRawStream, key: PDFName): PDFObject[] {
  const value = stream.dict.lookup(key);
  const items = value instanceof PDFArray ? value.asArray() : [value];
  return items.flatMap((item) => stream.dict.context.lookup(item) ?? []);
}

/** A PDF holds photos as the camera wrote them, EXIF and all. Their pixels are not touched. */
export function blankEmbeddedPhotos(stream: PDFRawStream, mayDraw: boolean): void {
  const filters = listAt(stream, FILTER);
  const format = filters.at(-1);
  const kind = stream.dict.lookup(PDFName.of('Subtype'));

  if (format === JPEG_2000 || JPEG.some((name) => name === format)) {
    const photo = unwrap(stream, filters);
    if (format === JPEG_2000) blankJpeg2000(photo);
    else stream.updateContents(photo.subarray(0, blankJpeg(photo)));
  } else if (kind ? kind === PDFName.of('Form') : mayDraw) blankInlinePhotos(stream);
}

/** Takes off the encodings, such as ASCII85, that some programs put around a photo. */
function unwrap(stream: PDFRawStream, filters: PDFObject[]): Buffer {
  if (filters.length > 1) {
    const { dict } = stream;
    const outer = dict.clone();
    outer.set(FILTER, dict.context.obj(filters.slice(0, -1)));
    stream.updateContents(decodePDFRawStream(PDFRawStream.of(outer, stream.contents)).decode());
    const last = filters.length - 1;
    dict.set(PARAMETERS, dict.context.obj(listAt(stream, PARAMETERS).slice(last)));
    dict.set(FILTER, dict.context.obj(filters.slice(last)));
  }
  return asBuffer(stream.contents);
}

function blankInlinePhotos(stream: PDFRawStream): void {
  if (stream.contents.length === 0) return;
  const commands = asBuffer(decodePDFRawStream(stream).decode());
  if (!commands.includes('/DCT')) return;

  const heads = [...commands.toString('latin1').matchAll(INLINE_JPEG)];
  if (heads.length === 0) return;
  for (const head of heads) {
    const photo = commands.subarray(head.index + head[0].length);
    // A further encoding would hide the photo's metadata from us, but not from a reader.
    if (!photo.subarray(0, 4).includes(Buffer.of(0xff, 0xd8))) throw new Refusal('pdf_unsupported');
    blankJpeg(photo);
  }
  stream.updateContents(deflateSync(commands));
  stream.dict.set(FILTER, PDFName.of('FlateDecode'));
  stream.dict.delete(PARAMETERS);
}
