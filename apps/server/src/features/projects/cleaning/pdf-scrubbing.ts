import { PDFDict, PDFHexString, PDFName, PDFNumber, PDFString } from '@cantoo/pdf-lib';

/**
 * Where an object was found. The keys of a `lookup` are names that the document chose for its
 * fonts, images and the like, so they mean nothing here. A stream there, or at `content`, may
 * hold drawing commands.
 */
export type Place = 'catalog' | 'names' | 'lookup' | 'content' | 'other';

const keys = (names: string): Set<string> => new Set(names.trim().split(/\s+/));

const LOOKUPS = keys(`Font XObject ExtGState ColorSpace Pattern Shading Properties CharProcs
  Colorants Dests RoleMap ClassMap N D R`);

const CATALOG_KEEPS = keys(`Type Version Pages PageLabels PageLayout PageMode ViewerPreferences
  Lang Outlines Dests Names AcroForm OCProperties OutputIntents MarkInfo StructTreeRoot`);

const PAGE_KEEPS = keys(`Type Parent Kids Count Resources Contents Annots Group Rotate UserUnit
  MediaBox CropBox BleedBox TrimBox ArtBox StructParents Tabs`);

/** Metadata, editors' private data, scripts, files, and places on a map. */
const NEVER_KEPT = keys(`Metadata PieceInfo LastModified CreatorInfo User SpiderInfo Thumb OPI
  Alternates AA JS XFA AF EF RF UF FS Ref Measure PtData SigFlags`);

/** Keys such as `PTEX.FileName` and `AAPL:AKExtras`, under which programs store what they like. */
const PRIVATE_KEY = /[.:_]|^XX/;

const NOTE_DROPS = keys(`M CreationDate NM Subj PA ExData Sound Movie RichMediaContent
  RichMediaSettings 3DD 3DV 3DA`);

const MEDIA_NOTES = keys('FileAttachment Sound Movie Screen RichMedia 3D');
const HIDDEN_NOTE = 2;

/** Word processors describe a picture by the path or name of its file, unless told otherwise. */
const FILE_NAME = /^[a-z]:\\|^\\\\|^file:|^\/\w+\/|\.(jpe?g|png|gif|bmp|tiff?|webp|heic|svg)\s*$/im;

const isLookup = (dictionary: PDFDict, place: Place): boolean =>
  place === 'lookup' && !read(dictionary, 'Type');

/** The place of the value at `key` in a dictionary that was itself found at `place`. */
export function placeOf(key: PDFName, dictionary: PDFDict, place: Place): Place {
  if (isLookup(dictionary, place)) return 'content';
  const name = key.decodeText();
  if (place === 'catalog' && name === 'Names') return 'names';
  if (name === 'Contents') return 'content';
  return LOOKUPS.has(name) ? 'lookup' : 'other';
}

function read(dictionary: PDFDict, key: string): string {
  const value = dictionary.lookup(PDFName.of(key));
  const isText =
    value instanceof PDFName || value instanceof PDFString || value instanceof PDFHexString;
  return isText ? value.decodeText() : '';
}

function drop(dictionary: PDFDict, isUnwanted: (key: string) => boolean): void {
  for (const key of dictionary.keys()) if (isUnwanted(key.decodeText())) dictionary.delete(key);
}

/** Removes from one dictionary whatever tells of a person, a place or a file, or could run. */
export function scrubDictionary(dictionary: PDFDict, place: Place): void {
  const has = (key: string): boolean => dictionary.has(PDFName.of(key));
  const type = read(dictionary, 'Type');

  if (place === 'catalog') return drop(dictionary, (key) => !CATALOG_KEEPS.has(key));
  if (place === 'names') return drop(dictionary, (key) => key !== 'Dests');
  if (type === 'Page' || type === 'Pages') return drop(dictionary, (key) => !PAGE_KEEPS.has(key));
  if (isLookup(dictionary, place)) return;

  const isSignature = has('ByteRange');
  if (isSignature || type === 'Filespec') return drop(dictionary, () => true);
  drop(dictionary, (key) => NEVER_KEPT.has(key) || PRIVATE_KEY.test(key));

  const isTag = has('S') && has('P');
  if (isTag) dictionary.delete(PDFName.of('T'));
  if (FILE_NAME.test(read(dictionary, 'Alt'))) dictionary.delete(PDFName.of('Alt'));
  if (read(dictionary, 'FT') === 'Sig') dictionary.delete(PDFName.of('V'));
  if (has('Rect') && has('Subtype')) scrubNote(dictionary);
  if (!isTag) scrubAction(dictionary);
}

function scrubNote(note: PDFDict): void {
  const kind = read(note, 'Subtype');
  // `T` is a note's author, except in a form, where it is the field's name.
  drop(note, (key) => NOTE_DROPS.has(key) || (key === 'T' && kind !== 'Widget'));
  if (kind === 'Link' && FILE_NAME.test(read(note, 'Contents')))
    note.delete(PDFName.of('Contents'));
  if (!MEDIA_NOTES.has(kind)) return;

  // What is left of an attachment or a film is its picture, if it has one.
  note.set(PDFName.of('Subtype'), PDFName.of('Stamp'));
  drop(note, (key) => key === 'Contents' || key === 'RC');
  if (!note.has(PDFName.of('AP'))) note.set(PDFName.of('F'), PDFNumber.of(HIDDEN_NOTE));
}

/** A link may lead to a page of the document, or to the web. */
function scrubAction(owner: PDFDict): void {
  const action = owner.lookup(PDFName.of('A'));
  if (!(action instanceof PDFDict)) return;
  const kind = read(action, 'S');
  if (kind === 'GoTo' || (kind === 'URI' && /^(https?:|mailto:|www\.)/i.test(read(action, 'URI'))))
    drop(action, (key) => !['S', 'D', 'URI'].includes(key));
  else owner.delete(PDFName.of('A'));
}
