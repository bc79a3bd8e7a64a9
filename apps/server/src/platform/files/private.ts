import { chmodSync, statSync } from 'node:fs';

const STICKY = 0o1000;

/**
 * Takes every right from the group and from others, on those of `paths` that exist. A folder that
 * is someone else's, or shared as /tmp is, stays as it is, and what it holds must be listed too.
 */
export function makePrivate(...paths: string[]): void {
  for (const path of paths) {
    const found = statSync(path, { throwIfNoEntry: false });
    if (!found || found.uid !== process.getuid?.() || found.mode & STICKY) continue;
    if (found.mode & 0o077) chmodSync(path, found.mode & 0o700);
  }
}
