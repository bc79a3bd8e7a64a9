/** Overwrites metadata where it lies, so that the lengths recorded around a photo stay true. */

const APP0_JFIF = 0xe0;
const APP14_ADOBE = 0xee;
const APP15 = 0xef;
const COMMENT = 0xfe;
const END_OF_IMAGE = 0xd9;

/** The parts of these two segments that say how to read the colours. A thumbnail may follow. */
const COLOUR_HEADER_BYTES = 12;

/**
 * Blanks every application segment and comment of a JPEG, between scans too. Returns the length
 * of the image: cameras append further pictures and even video, each with metadata of its own.
 */
export function blankJpeg(photo: Buffer): number {
  let at = photo.indexOf(0xff);
  while (at >= 0 && at + 1 < photo.length) {
    const marker = photo.readUInt8(at + 1);
    if (marker === END_OF_IMAGE) return at + 2;
    // Padding, restarts and the escaped bytes of a scan have no length.
    const isSegment = marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd8);
    if (!isSegment || at + 4 > photo.length) {
      at = photo.indexOf(0xff, at + 1);
      continue;
    }

    const end = Math.min(photo.length, at + 2 + Math.max(2, photo.readUInt16BE(at + 2)));
    const body = photo.subarray(at + 4, end);
    const signature = body.toString('latin1', 0, 5);
    if (
      (marker === APP0_JFIF && signature === 'JFIF\0') ||
      (marker === APP14_ADOBE && signature === 'Adobe')
    )
      body.subarray(COLOUR_HEADER_BYTES).fill(0);
    else if ((marker >= APP0_JFIF && marker <= APP15) || marker === COMMENT) {
      photo[at + 1] = APP15;
      body.fill(0);
    }
    at = photo.indexOf(0xff, end);
  }
  return photo.length;
}

const PICTURE_BOXES = ['jP  ', 'ftyp', 'rreq', 'jp2h', 'jpch', 'jplh', 'jp2c'];
const START_OF_CODESTREAM = 0xff4f;
const CODESTREAM_COMMENT = 0xff64;
const FIRST_TILE = 0xff90;

/** Blanks the boxes of a JPEG 2000 file that are not its picture, and the picture's comments. */
export function blankJpeg2000(photo: Buffer): void {
  if (photo.readUInt16BE(0) === START_OF_CODESTREAM) return blankCodestream(photo);

  for (let at = 0; at + 8 <= photo.length;) {
    const stated = photo.readUInt32BE(at);
    // A length of 1 means that the real one follows the type, and 0 that the box runs to the end.
    const [head, length] =
      stated === 1 ? [16, photo.readUInt32BE(at + 12)] : [8, stated || photo.length - at];
    const type = photo.toString('latin1', at + 4, at + 8);
    const body = photo.subarray(at + head, at + length);
    if (type === 'jp2c') blankCodestream(body);
    if (!PICTURE_BOXES.includes(type)) {
      photo.write('free', at + 4, 'latin1');
      body.fill(0);
    }
    at += Math.max(head, length);
  }
}

function blankCodestream(stream: Buffer): void {
  for (let at = 2; stream.readUInt16BE(at) !== FIRST_TILE;) {
    const end = at + 2 + stream.readUInt16BE(at + 2);
    if (stream.readUInt16BE(at) === CODESTREAM_COMMENT) stream.subarray(at + 6, end).fill(' ');
    at = end;
  }
}
