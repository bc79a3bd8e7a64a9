import { ApiError } from '@makerspace/sync/api-error';
import { useEffect, useRef, useState } from 'react';

import type { FileAddress, FileSource, SavedPlace } from '@/lib/file-source';
import { hasCopy } from '@/services/downloads.service';
import { openFile, saveFile } from '@/services/files.service';

const ACTIONS = { open: openFile, save: saveFile };
export type FileAction = keyof typeof ACTIONS;

export type FileState =
  | { step: 'idle' }
  | { step: 'working'; action: FileAction; progress: number }
  | { step: 'saved'; where: SavedPlace }
  | { step: 'failed'; action: FileAction; error: ApiError };

export interface FileActions {
  state: FileState;
  /** The file would open without a network. */
  isKept: boolean;
  run(action: FileAction): Promise<void>;
  cancel(): void;
}

/** One action at a time on one file. Leaving the screen cancels its download. */
export function useFileActions(source: FileSource): FileActions {
  const [state, setState] = useState<FileState>({ step: 'idle' });
  const [isKept, setIsKept] = useState(false);
  const running = useRef<AbortController>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => () => running.current?.abort(), []);

  const { path, version }: Partial<FileAddress> = 'path' in source ? source : {};
  useEffect(() => {
    if (path) void hasCopy({ path, version }).then(setIsKept);
  }, [path, version, state.step]);

  async function run(action: FileAction): Promise<void> {
    if (running.current) return;
    const controller = new AbortController();
    running.current = controller;
    const onProgress = (progress: number): void => {
      if (running.current === controller) setState({ step: 'working', action, progress });
    };
    onProgress(0);
    try {
      const where = await ACTIONS[action](source, { signal: controller.signal, onProgress });
      setState(where ? { step: 'saved', where } : { step: 'idle' });
    } catch (thrown) {
      // Network failures arrive named, so anything else is the device's storage.
      const error = thrown instanceof ApiError ? thrown : new ApiError('file_not_saved');
      setState(error.code === 'cancelled' ? { step: 'idle' } : { step: 'failed', action, error });
    } finally {
      running.current = null;
    }
  }

  return { state, isKept, run, cancel };
}
