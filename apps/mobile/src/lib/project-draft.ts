import type { Project, ProjectForm } from '@makerspace/domain/projects/schemas';
import type { ApiError } from '@makerspace/sync/api-error';

import type { LocalFile } from './local-file';

/** A file that is still only on this device. An image keeps its id on the server. */
export interface NewFile {
  id: string;
  file: LocalFile;
  /** Why the server refused it. */
  refusal?: ApiError;
}

/**
 * The editor's state: the project as the server last returned it, and what is still to be done to
 * it. Each finished step leaves the draft, so saving again repeats none of them.
 */
export interface Draft extends ProjectForm {
  id: string;
  studentId: string;
  isPublic: boolean;
  saved: Project | null;
  newImages: NewFile[];
  newPdf: NewFile | null;
  removedIds: string[];
  coverId: string | null;
}

export function startDraft(id: string, studentId: string, saved: Project | null): Draft {
  const { title = '', description = '', isPublic = false } = saved ?? {};
  const nothingToDo = { newImages: [], newPdf: null, removedIds: [], coverId: null };
  return { id, studentId, title, description, isPublic, saved, ...nothingToDo };
}

export function newFiles({ newImages, newPdf }: Draft): NewFile[] {
  return newPdf ? [...newImages, newPdf] : newImages;
}

/** The images as they will be once saved, the cover first. */
export function imagesOf(draft: Draft): (Partial<NewFile> & { id: string })[] {
  const { saved, newImages, removedIds, coverId } = draft;
  const kept = (saved?.images ?? []).filter(
    ({ id }) => !removedIds.includes(id) && !newImages.some((image) => image.id === id),
  );
  return [...kept, ...newImages].sort(
    (a, b) => Number(b.id === coverId) - Number(a.id === coverId),
  );
}

/** The stored PDF, unless it is to be removed. A new one replaces it only once it is accepted. */
export function keptPdf({ saved, removedIds }: Draft): Project['pdf'] {
  return saved?.pdf && !removedIds.includes(saved.pdf.id) ? saved.pdf : null;
}

export function withoutNewFile(draft: Draft, id: string): Draft {
  return {
    ...draft,
    newImages: draft.newImages.filter((image) => image.id !== id),
    newPdf: draft.newPdf?.id === id ? null : draft.newPdf,
  };
}

/** A new image is removed from the server too, since an upload whose reply was lost may be there. */
export function withoutFile(draft: Draft, id: string): Draft {
  return {
    ...withoutNewFile(draft, id),
    removedIds:
      draft.saved && id !== draft.newPdf?.id ? [...draft.removedIds, id] : draft.removedIds,
    coverId: draft.coverId === id ? null : draft.coverId,
  };
}

export function withRefusal(draft: Draft, id: string, refusal: ApiError): Draft {
  const mark = (file: NewFile): NewFile => (file.id === id ? { ...file, refusal } : file);
  return {
    ...draft,
    newImages: draft.newImages.map(mark),
    newPdf: draft.newPdf && mark(draft.newPdf),
  };
}

/** Words or files that nobody has yet checked for names and faces. */
export function hasNewContent(draft: Draft): boolean {
  const { title = '', description = '' } = draft.saved ?? {};
  return draft.title !== title || draft.description !== description || newFiles(draft).length > 0;
}

export function hasChanges(draft: Draft): boolean {
  return (
    hasNewContent(draft) ||
    draft.isPublic !== (draft.saved?.isPublic ?? false) ||
    draft.removedIds.length > 0 ||
    draft.coverId !== null
  );
}
