import { ROSTER_MAX_BYTES } from '@makerspace/domain/roster/limits';
import type { RosterQuery, RosterResult } from '@makerspace/domain/roster/schemas';
import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '@/lib/local-file';
import { discardPickedCopy } from '@/services/picked-copy.service';
import { pickFile, uploadFile } from '@/services/upload.service';

import { useApiMutation } from './useApi';

interface Request extends Omit<RosterQuery, 'dryRun'> {
  file: LocalFile;
}

export interface Shown {
  request: Request;
  result: RosterResult;
}

/** What each part of the preview is given. */
export interface Preview extends Shown {
  onChange: RosterImport['preview'];
}

export interface RosterImport {
  /** The last answer, with what was asked. Its result has a sheet once it is imported. */
  shown: Shown | null;
  busy: 'previewing' | 'importing' | null;
  error: unknown;
  pick(): Promise<void>;
  preview(change: (request: Request) => Request): Promise<void>;
  confirm(): Promise<void>;
}

/** Import always sends exactly the file and choices whose preview is on screen. */
export function useRosterImport(hubId: string): RosterImport {
  const [shown, setShown] = useState<Shown | null>(null);
  const [error, setError] = useState<unknown>(null);
  const upload = useApiMutation(({ file, ...query }: Request & { dryRun: boolean }) =>
    uploadFile('POST /hubs/:id/roster', { params: { id: hubId }, query, file }),
  );

  // The file holds children's names, so no copy of it outlives the screen or the next choice.
  const [picked, setPicked] = useState<LocalFile>();
  useEffect(() => picked && (() => discardPickedCopy(picked)), [picked]);

  // An answer that is given while the last one is on its way builds on it.
  const latest = useRef<Request>(undefined);

  async function send(request: Request, dryRun: boolean): Promise<void> {
    latest.current = request;
    setError(null);
    try {
      const result = await upload.mutateAsync({ ...request, dryRun });
      if (latest.current === request) setShown({ request, result });
    } catch (failure) {
      if (latest.current !== request) return;
      latest.current = undefined;
      setError(failure);
    }
  }

  async function pick(): Promise<void> {
    // Phones label CSV files with many different types, so the server judges by content.
    const file = await pickFile('*/*', ROSTER_MAX_BYTES).catch(setError);
    if (!file) return;
    setPicked(file);
    setShown(null);
    await send({ file, sheet: 0 }, true);
  }

  const busy = upload.isPending ? (upload.variables.dryRun ? 'previewing' : 'importing') : null;
  return {
    shown,
    busy,
    error,
    pick,
    async preview(change) {
      if (shown && busy !== 'importing') await send(change(latest.current ?? shown.request), true);
    },
    async confirm() {
      if (shown && !busy) await send(shown.request, false);
    },
  };
}
