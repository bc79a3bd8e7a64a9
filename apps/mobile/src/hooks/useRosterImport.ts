import { ROSTER_MAX_BYTES } from '@makerspace/domain/roster/limits';
import type { RosterResult } from '@makerspace/domain/roster/schemas';
import { useEffect, useState } from 'react';

import type { LocalFile } from '@/lib/local-file';
import { discardPickedCopy } from '@/services/picked-copy.service';
import { pickFile, uploadFile } from '@/services/upload.service';

import { useApiMutation } from './useApi';

interface Request {
  file: LocalFile;
  sheet: number;
  courseId?: string;
}

export interface Shown {
  request: Request;
  result: RosterResult;
}

export interface RosterImport {
  /** The last answer, with what was asked. Its result has a sheet once it is imported. */
  shown: Shown | null;
  busy: 'previewing' | 'importing' | null;
  error: unknown;
  pick(): Promise<void>;
  preview(change: Partial<Request>): Promise<void>;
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

  async function send(request: Request, dryRun: boolean): Promise<void> {
    if (upload.isPending) return;
    setError(null);
    await upload
      .mutateAsync({ ...request, dryRun })
      .then((result) => setShown({ request, result }), setError);
  }

  async function pick(): Promise<void> {
    // Phones label CSV files with many different types, so the server judges by content.
    const file = await pickFile('*/*', ROSTER_MAX_BYTES).catch(setError);
    if (!file) return;
    setPicked(file);
    setShown(null);
    await send({ file, sheet: 0 }, true);
  }

  return {
    shown,
    busy: upload.isPending ? (upload.variables.dryRun ? 'previewing' : 'importing') : null,
    error,
    pick,
    preview: async (change) => void (shown && (await send({ ...shown.request, ...change }, true))),
    confirm: async () => void (shown && (await send(shown.request, false))),
  };
}
