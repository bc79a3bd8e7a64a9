import { ApiError } from '@makerspace/sync/api-error';
import { t } from 'i18next';
import { create } from 'zustand';

import { errorText } from '@/lib/error-text';
import type { FileSource, SavedPlace, Transfer } from '@/lib/file-source';
import { device } from '@/services/device.service';
import { openFile, saveFile } from '@/services/files.service';

import { toast } from './toast.store';

export type FileAction = 'open' | 'save';

export type FileState =
  | { step: 'idle' }
  | { step: 'working'; action: FileAction; progress: number }
  | { step: 'saved'; where: SavedPlace }
  | { step: 'failed'; action: FileAction; error: ApiError };

export const IDLE: FileState = { step: 'idle' };

/** What is being done with each file, by its key. It outlasts the screen that started it. */
export const useDownloadsStore = create<Record<string, FileState>>(() => ({}));

const running = new Map<string, AbortController>();
const watched: string[] = [];

const show = (key: string, state: FileState): void => useDownloadsStore.setState({ [key]: state });

/** Says that a screen shows this file's state, until the function returned is called. */
export function watchFile(key: string): () => void {
  watched.push(key);
  return () => {
    watched.splice(watched.indexOf(key), 1);
    if (!watched.includes(key) && !running.has(key)) show(key, IDLE);
  };
}

export function cancelFileAction(key: string): void {
  running.get(key)?.abort();
}

/** Whoever has left the file's screen is told in passing, and no viewer opens over their work. */
async function act(
  key: string,
  action: FileAction,
  source: FileSource,
  transfer: Transfer,
): Promise<FileState> {
  const { name } = source;
  const isWatched = (): boolean => watched.includes(key);
  try {
    if (action === 'open') {
      if (!(await openFile(source, transfer, isWatched))) toast.success(t('files.ready', { name }));
      return IDLE;
    }
    const where = await saveFile(source, transfer);
    if (!isWatched())
      toast.success(
        `${t('files.savedNamed', { name })} ${t(`files.saved.${where.place}`, { ...where })}`,
      );
    return { step: 'saved', where };
  } catch (thrown) {
    // Network failures arrive named, so anything else is the device's storage.
    const error = thrown instanceof ApiError ? thrown : new ApiError('file_not_saved');
    if (error.code === 'cancelled') return IDLE;
    if (!isWatched()) toast.error(`${t('files.failedNamed', { name })} ${errorText(error)}`);
    return { step: 'failed', action, error };
  }
}

/** One action at a time on one file. */
export async function runFileAction(
  key: string,
  action: FileAction,
  source: FileSource,
): Promise<void> {
  if (running.has(key)) return;
  const controller = new AbortController();
  running.set(key, controller);
  let shownPercent = -1;
  function onProgress(progress: number): void {
    const percent = Math.floor(progress * 100);
    if (running.get(key) !== controller || percent === shownPercent) return;
    shownPercent = percent;
    show(key, { step: 'working', action, progress });
  }
  onProgress(0);
  const outcome = await act(key, action, source, { signal: controller.signal, onProgress });
  running.delete(key);
  show(key, watched.includes(key) ? outcome : IDLE);
}

device.account.store.subscribe(({ user }, previous) => {
  if (user?.id !== previous.user?.id) running.forEach((controller) => controller.abort());
});
