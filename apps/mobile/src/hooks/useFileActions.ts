import { useEffect, useState } from 'react';

import type { FileAddress, FileSource } from '@/lib/file-source';
import { hasCopy } from '@/services/downloads.service';
import {
  cancelFileAction,
  type FileAction,
  type FileState,
  IDLE,
  runFileAction,
  useDownloadsStore,
  watchFile,
} from '@/store/downloads.store';

export interface FileActions {
  state: FileState;
  /** The file would open without a network, or the action under way needs none. */
  isKept: boolean;
  run(action: FileAction): Promise<void>;
  cancel(): void;
}

function useIsKept(source: FileSource | undefined, step: FileState['step']): boolean {
  const [isKept, setIsKept] = useState(false);
  const { path, version }: Partial<FileAddress> = source && 'path' in source ? source : {};
  useEffect(() => {
    if (path) void hasCopy({ path, version }).then(setIsKept);
  }, [path, version, step]);
  return isKept && path !== undefined;
}

/** Open fetches `light`, a smaller copy, unless the device already has the whole file. */
export function useFileActions(source: FileSource, light?: FileSource): FileActions {
  const key = 'path' in source ? `${source.path} ${source.version}` : source.name;
  const state = useDownloadsStore((states) => states[key] ?? IDLE);
  useEffect(() => watchFile(key), [key]);
  const isWholeKept = useIsKept(source, state.step);
  const isLightKept = useIsKept(light, state.step);
  const isSaving = state.step === 'working' && state.action === 'save';

  return {
    state,
    isKept: isWholeKept || (isLightKept && !isSaving),
    run: (action) =>
      runFileAction(key, action, action === 'open' && light && !isWholeKept ? light : source),
    cancel: () => cancelFileAction(key),
  };
}
