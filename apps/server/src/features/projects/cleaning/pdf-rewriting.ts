import {
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHeader,
  PDFHexString,
  PDFInvalidObject,
  type PDFObject,
  PDFPageLeaf,
  PDFRawStream,
  PDFRef,
  PDFStreamWriter,
  PDFString,
} from '@cantoo/pdf-lib';

import { Refusal } from './job';
import { blankEmbeddedPhotos } from './pdf-photos';
import { type Place, placeOf, scrubDictionary } from './pdf-scrubbing';

/**
 * Writes a document afresh from its pages. Only what can still be reached from the scrubbed
 * catalog is written, so earlier revisions and everything unlinked leave the file altogether.
 * The caller's bytes are overwritten.
 */
export async function rewritePdf(bytes: Uint8Array): Promise<Uint8Array> {
  try {
    const document = await load(bytes);
    const { context } = document;
    context.trailerInfo = { Root: context.trailerInfo.Root };
    const reached = scrubReachable(document);
    for (const [ref, object] of context.enumerateIndirectObjects())
      if (!reached.has(ref) || object instanceof PDFInvalidObject) context.delete(ref);

    // The object streams that keep the file small need version 1.5.
    if (context.header.getVersionString() < '1.5') context.header = PDFHeader.forVersion(1, 5);
    return await PDFStreamWriter.forContext(context, Infinity).serializeToBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('pdf_unsupported');
  }
}

function scrubReachable({ context, catalog }: PDFDocument): Set<PDFObject | undefined> {
  const pages = new Set<PDFObject>();
  catalog.Pages().traverse((node) => pages.add(node));

  const reached = new Set<PDFObject | undefined>();
  const pending: [PDFObject | undefined, Place][] = [[context.trailerInfo.Root, 'catalog']];
  for (let next = pending.pop(); next; next = pending.pop()) {
    const [object, place] = next;
    if (reached.has(object)) continue;
    reached.add(object);

    if (object instanceof PDFRef) pending.push([context.lookup(object), place]);
    else if (object instanceof PDFArray)
      for (const item of object.asArray()) pending.push([item, place]);
    else if (object instanceof PDFRawStream) {
      blankEmbeddedPhotos(object, place !== 'other');
      pending.push([object.dict, 'other']);
    } else if (object instanceof PDFDict) {
      // A page that was deleted can still be linked from a bookmark.
      if (object instanceof PDFPageLeaf && !pages.has(object))
        for (const key of object.keys()) object.delete(key);
      scrubDictionary(object, place);
      for (const [key, value] of object.entries())
        pending.push([value, placeOf(key, object, place)]);
    }
  }
  return reached;
}

/** A file may be encrypted and yet open without a password, to forbid printing or copying. */
async function load(bytes: Uint8Array): Promise<PDFDocument> {
  const options = { updateMetadata: false, parseSpeed: ParseSpeeds.Fastest };
  const stored = await PDFDocument.load(bytes, { ...options, ignoreEncryption: true });
  if (!stored.isEncrypted) return stored;

  const decrypted = await PDFDocument.load(bytes, { ...options, password: '' });
  // pdf-lib leaves the strings that it decrypts unescaped. Those are the strings of the objects
  // outside object streams, which are the only objects that it can read without decrypting.
  const { context } = decrypted;
  for (const [ref] of stored.context.enumerateIndirectObjects()) {
    const object = context.lookup(ref);
    if (object) context.assign(ref, withHexStrings(object));
  }
  return decrypted;
}

function withHexStrings(object: PDFObject): PDFObject {
  if (object instanceof PDFString)
    return PDFHexString.of(Buffer.from(object.asString(), 'latin1').toString('hex'));
  if (object instanceof PDFRawStream) withHexStrings(object.dict);
  if (object instanceof PDFArray)
    object.asArray().forEach((item, index) => object.set(index, withHexStrings(item)));
  if (object instanceof PDFDict)
    for (const [key, value] of object.entries()) object.set(key, withHexStrings(value));
  return object;
}
