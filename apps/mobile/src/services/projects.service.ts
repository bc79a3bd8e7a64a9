import { ApiError } from '@makerspace/sync/api-error';

import {
  type Draft,
  hasNewContent,
  newFiles,
  withoutNewFile,
  withRefusal,
} from '@/lib/project-draft';

import { api } from './api.service';
import { uploadFile } from './upload.service';

export interface UploadProgress {
  fileId: string;
  /** Which file this is, from 1, and of how many. */
  number: number;
  count: number;
  fraction: number;
}

interface Watchers {
  signal: AbortSignal;
  /** Called after each step, with what is then left to do. */
  onDraft: (draft: Draft) => void;
  onProgress: (progress: UploadProgress) => void;
}

/** Statuses that fault one file, and say nothing of the next. */
const REFUSALS = [409, 413, 415, 422];

/**
 * Sends a draft step by step, and resolves with what is left of it: the files that were refused.
 * It never makes anything public. New content takes a public project off its page, until the
 * trainer has confirmed the preview.
 */
export async function sendDraft(start: Draft, watchers: Watchers): Promise<Draft> {
  const { signal, onDraft, onProgress } = watchers;
  const { id, studentId, title, description } = start;
  const params = { id };
  let draft = start;
  const advance = (next: Draft): void => onDraft((draft = next));

  const staysPublic = start.isPublic && !hasNewContent(start);
  const saved = await (start.saved
    ? // What is unchanged is left out, so that it cannot undo a colleague's edit.
      api.call('PATCH /projects/:id', {
        params,
        body: {
          ...(title !== start.saved.title && { title }),
          ...(description !== start.saved.description && { description }),
          ...(!staysPublic && { isPublic: false }),
        },
      })
    : api.call('POST /projects', { body: { id, studentId, title, description, isPublic: false } }));
  advance({ ...draft, saved });

  for (const fileId of start.removedIds) {
    const saved = await api.call('DELETE /projects/:id/files/:fileId', { params: { id, fileId } });
    advance({ ...draft, saved, removedIds: draft.removedIds.slice(1) });
  }

  const files = newFiles(start);
  for (const [index, { id: fileId, file }] of files.entries()) {
    const report = (fraction: number): void =>
      onProgress({ fileId, number: index + 1, count: files.length, fraction });
    report(0);
    try {
      const route =
        fileId === start.newPdf?.id ? 'PUT /projects/:id/pdf' : 'PUT /projects/:id/images/:fileId';
      const upload = { params: { id, fileId }, file, signal, onProgress: report };
      const saved = await uploadFile(route, upload);
      advance({ ...withoutNewFile(draft, fileId), saved });
    } catch (error) {
      if (!(error instanceof ApiError && REFUSALS.includes(error.status))) throw error;
      advance(withRefusal(draft, fileId, error));
    }
  }

  const { coverId } = draft;
  if (coverId && draft.saved?.images.some((image) => image.id === coverId))
    advance({
      ...draft,
      saved: await api.call('PATCH /projects/:id', { params, body: { coverId } }),
      coverId: null,
    });
  return draft;
}
