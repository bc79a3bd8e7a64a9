// The editor's rules. A draft is what is still to be done to a project, and `saved` is that project
// as the server has it, if it does.
import { publicityOf } from '@makerspace/domain/projects/publicity';
import type { Project } from '@makerspace/domain/projects/schemas';
import type { Envelope } from '@makerspace/sync/kinds/handler';
import type { NewFile, ProjectFields, ProjectItem } from '@makerspace/sync/kinds/project';
import type { Failure } from '@makerspace/sync/queue-items';

export type Draft = Omit<ProjectItem, keyof Envelope>;

const FIELDS = ['title', 'description', 'studentIds'] as const;

export function newDraft(projectId: string, studentIds: string[], sessionId: string | null): Draft {
  const nothingToDo = { edited: [], newFiles: [], removedIds: [], isRevised: false };
  const fields = { title: '', description: '', studentIds };
  return { kind: 'project', projectId, sessionId, base: null, ...fields, ...nothingToDo };
}

export function draftFrom({
  id,
  title,
  description,
  students,
  sessionId,
  isPublic,
  pdf,
}: Project): Draft {
  const fields = { title, description, studentIds: students.map((student) => student.id) };
  return {
    ...newDraft(id, [], sessionId),
    ...fields,
    base: { ...fields, isPublic, pdfId: pdf?.id ?? null },
  };
}

/** A field that an earlier save carried stays among them, even if it has been changed back. */
export function editedFields(draft: Draft): (keyof ProjectFields)[] {
  const { base, edited } = draft;
  return FIELDS.filter(
    (field) => edited.includes(field) || !base || `${draft[field]}` !== `${base[field]}`,
  );
}

export function newPdfOf({ newFiles }: Draft): NewFile | undefined {
  return newFiles.find(({ kind }) => kind === 'pdf');
}

/** The images as they will be once saved, the cover first. */
export function imagesOf(
  { newFiles, removedIds, coverId }: Draft,
  saved?: Project,
): (Partial<NewFile> & { id: string })[] {
  const added = newFiles.filter(({ kind }) => kind === 'image');
  const kept = (saved?.images ?? []).filter(
    ({ id }) => !removedIds.includes(id) && !added.some((image) => image.id === id),
  );
  return [...kept, ...added].sort((a, b) => Number(b.id === coverId) - Number(a.id === coverId));
}

/** The stored PDF, unless it is to be removed. A new one replaces it only once it is accepted. */
export function keptPdf(draft: Draft, saved?: Project): Project['pdf'] {
  const leftOut = [...draft.removedIds, newPdfOf(draft)?.id];
  return saved?.pdf && !leftOut.includes(saved.pdf.id) ? saved.pdf : null;
}

/** Whether a PDF was taken back only after it had replaced the earlier one. */
export function hasLostPdf(draft: Draft, saved?: Project, failure?: Failure): boolean {
  const { base, removedIds } = draft;
  if (!base?.pdfId || removedIds.includes(base.pdfId) || newPdfOf(draft)) return false;
  return failure?.lastError === 'pdf_replaced' || removedIds.includes(saved?.pdf?.id ?? '');
}

/** A new file is removed from the server too if a save whose reply was lost may have put it there. */
export function withoutFile(draft: Draft, id: string): Draft {
  const newFiles = draft.newFiles.filter((file) => file.id !== id);
  const mayBeStored = draft.isRevised || newFiles.length === draft.newFiles.length;
  return {
    ...draft,
    newFiles,
    removedIds: mayBeStored ? [...draft.removedIds, id] : draft.removedIds,
    coverId: draft.coverId === id ? undefined : draft.coverId,
  };
}

export function withFile(draft: Draft, file: NewFile): Draft {
  const replaced = file.kind === 'pdf' && newPdfOf(draft);
  const rest = replaced ? withoutFile(draft, replaced.id) : draft;
  return { ...rest, newFiles: [...rest.newFiles, file] };
}

/** Marks the file that a failure names, so that the mark outlasts further edits. */
export function withRefusal(draft: Draft, failure?: Failure): Draft {
  const mark = (file: NewFile): NewFile =>
    file.id === failure?.problem?.fileId ? { ...file, refusal: failure.lastError } : file;
  return { ...draft, newFiles: draft.newFiles.map(mark) };
}

/** Words or files that nobody has yet checked for names and faces. */
export function hasNewContent(draft: Draft): boolean {
  const { title = '', description = '' } = draft.base ?? {};
  return draft.title !== title || draft.description !== description || draft.newFiles.length > 0;
}

export function isToBePublic(draft: Draft, saved?: Project): boolean {
  return draft.isPublic ?? saved?.isPublic ?? draft.base?.isPublic ?? false;
}

/** Whether it leaves out a child whose family may be the one that keeps the page down. */
function mayBringPageUp({ studentIds }: Draft, saved: Project): boolean {
  return publicityOf(saved) !== 'live' && saved.students.some(({ id }) => !studentIds.includes(id));
}

export function needsPreview(draft: Draft, saved?: Project): boolean {
  if (!isToBePublic(draft, saved)) return false;
  return !saved?.isPublic || hasNewContent(draft) || mayBringPageUp(draft, saved);
}
