const COPYING = ['toReversed', 'toSorted', 'toSpliced', 'with'];
const SEARCHING = ['at', 'findLast', 'findLastIndex'];

/** The language's own methods that Chrome 85 or Safari 15 lacks, by where they are found. */
export const NEWER_METHODS = {
  'Array.prototype': [...SEARCHING, ...COPYING],
  'String.prototype': ['at', 'isWellFormed', 'toWellFormed'],
  'Set.prototype': ['difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf'],
  'AbortSignal.prototype': ['throwIfAborted'],
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['hasOwn', 'groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

/** The rest: code may test for these, or their names are too common to search for. */
const NEWER_FEATURES = {
  'Object.getPrototypeOf(Uint8Array.prototype)': [...SEARCHING, ...COPYING],
  'Uint8Array.prototype': ['toBase64', 'toHex'],
  'Set.prototype': ['union', 'intersection'],
  'Iterator.prototype': 'drop every filter find flatMap forEach map reduce some take toArray'.split(
    ' ',
  ),
  'Object.getPrototypeOf(navigator)': ['locks', 'pdfViewerEnabled', 'userAgentData'],
  'AbortSignal.prototype': ['reason'],
  'Blob.prototype': ['bytes'],
  'Crypto.prototype': ['randomUUID'],
  'Response.prototype': ['bytes'],
  'URLSearchParams.prototype': ['size'],
  Intl: ['DurationFormat', 'Segmenter', 'supportedValuesOf'],
  URL: ['canParse', 'parse'],
  globalThis: [
    ...['BroadcastChannel', 'CompressionStream', 'Iterator', 'OffscreenCanvas', 'navigation'],
    ...['reportError', 'requestIdleCallback', 'scheduler', 'structuredClone'],
  ],
};

/** A script that takes all of those away, except the `kept` names. */
export function removalScript(kept: string[] = []) {
  return [...Object.entries(NEWER_METHODS), ...Object.entries(NEWER_FEATURES)]
    .flatMap(([owner, names]) =>
      names.filter((name) => !kept.includes(name)).map((name) => `delete ${owner}.${name};`),
    )
    .join('');
}

export const WITHOUT_ASPECT_RATIO = `{
  const supports = CSS.supports;
  CSS.supports = (name, ...rest) => !name.includes('aspect-ratio') && supports(name, ...rest);
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('div { aspect-ratio: auto !important }');
  document.adoptedStyleSheets = [sheet];
}`;

export const WITHOUT_CANCEL_EVENT = `addEventListener('cancel', (event) => event.stopPropagation(), true);`;
