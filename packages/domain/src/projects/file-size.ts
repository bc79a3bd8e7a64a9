/** 340 kB, 1.2 MB. The units are the binary ones in which the upload limit is stated. */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.max(1, Math.round(bytes / 2 ** 10));
  return kilobytes < 1000 ? `${kilobytes}\u00a0kB` : `${(bytes / 2 ** 20).toFixed(1)}\u00a0MB`;
}
