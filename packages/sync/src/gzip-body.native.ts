/** React Native gzips a string that is labelled so, and on Android drops the label from bytes. */
export function gzipBody(text: string): Uint8Array | string {
  return text;
}
