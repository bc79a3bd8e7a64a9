import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_MS } from '@makerspace/domain/time';

const PREFIX = 'makerspace-upload-';

/** Lends `use` a private folder, outside the data directory, and then removes it. */
export async function withScratchFolder<Result>(
  use: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), PREFIX));
  try {
    return await use(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A killed server leaves its folders behind. Newer ones may be another server's, and in use. */
export async function removeAbandonedScratch(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(PREFIX));
  // A folder may vanish meanwhile, or belong to another user of the machine.
  await Promise.allSettled(
    names.map(async (name) => {
      const folder = join(tmpdir(), name);
      if (Date.now() - (await stat(folder)).mtimeMs > DAY_MS) await rm(folder, { recursive: true });
    }),
  );
}
