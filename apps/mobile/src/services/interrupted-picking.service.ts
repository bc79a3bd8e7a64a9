// Android may end the app while the camera or the gallery is in front of it. The photos are then
// handed to the app's next run, which has to know whose they are.
import { bestEffort } from '@makerspace/sync/best-effort';
import { parseJson } from '@makerspace/sync/json';
import { getPendingResultAsync } from 'expo-image-picker';

import type { Draft } from '@/lib/project-draft';

import { device } from './device.service';
import { keepPhotos } from './photos.service';
import { addPickedFile, changeDraft } from './projects.service';
import { storage } from './storage.service';

interface Picking {
  draft: Draft;
  /** How many more photos it can take. */
  room: number;
}

const ownKey = (): string => `cache/picking/${device.account.store.getState().user?.id}`;

/** Keeps a note of the draft for as long as `pick` runs. */
export async function whilePicking<Result>(
  picking: Picking,
  pick: () => Promise<Result>,
): Promise<Result> {
  const key = ownKey();
  await bestEffort(storage.write([[key, JSON.stringify(picking)]]));
  return pick().finally(() => bestEffort(storage.remove([key])));
}

/** Adds the photos that the last run never got to their draft, and resolves with that draft. */
export async function finishPicking(): Promise<Draft | undefined> {
  const key = ownKey();
  const picking = parseJson<Picking>((await storage.read([key]))[0]);
  if (!picking) return undefined;
  const result = await getPendingResultAsync();
  await bestEffort(storage.remove([key]));
  if (!result || !('assets' in result) || !result.assets) return undefined;
  const { draft, room } = picking;
  await keepPhotos(result.assets, room, (file) =>
    addPickedFile('image', file, (change, files) => changeDraft(draft, change, files)),
  );
  return draft;
}
