import type { FileKind } from '@makerspace/domain/projects/limits';
import type { Project } from '@makerspace/domain/projects/schemas';

import { ApiError } from '../api-error';
import { hasTexts } from '../json';
import { upload } from '../upload';
import type { Envelope, Transfer, TransferHandler } from './handler';

/** A file that is still only on this device. It keeps its id on the server. */
export interface NewFile {
  id: string;
  kind: FileKind;
  bytes: number;
  /** For the screen only. It may hold a child's name, so it is never sent. */
  name: string;
  /** The code with which the server refused it. */
  refusal?: string;
}

export interface ProjectFields {
  title: string;
  description: string;
  studentIds: string[];
}

/** One save of a project, which the server applies wholly or not at all. It never publishes. */
export interface ProjectItem extends Envelope, ProjectFields {
  kind: 'project';
  projectId: string;
  sessionId: string | null;
  /** The project as its editor found it, or null for a new one. */
  base: (ProjectFields & { isPublic: boolean; pdfId: string | null }) | null;
  /** The fields to send. The others are left out, so that they cannot undo a colleague's edit. */
  edited: (keyof ProjectFields)[];
  /** The editor's switch, once it has been moved. */
  isPublic?: boolean;
  newFiles: NewFile[];
  removedIds: string[];
  coverId?: string;
  /** An earlier form of this save was queued, and may have arrived with its reply lost. */
  isRevised: boolean;
}

async function submit(save: ProjectItem, { call }: Transfer): Promise<Project> {
  const {
    projectId: id,
    base,
    title,
    description,
    studentIds,
    sessionId,
    removedIds,
    coverId,
  } = save;
  const [studentId = ''] = studentIds;
  const uploads = save.newFiles
    .map((file) => ({ studentId, id: file.id }))
    .sort((a, b) => Number(b.id === coverId) - Number(a.id === coverId));
  if (!base) {
    const body = { id, studentId, studentIds, title, description, sessionId, uploads };
    const project = await call('POST /projects', { body });
    if (!save.isRevised) return project;
  }
  const hasNewPdf = save.newFiles.some(({ kind }) => kind === 'pdf');
  return call('PATCH /projects/:id', {
    params: { id },
    body: {
      ...Object.fromEntries(save.edited.map((field) => [field, save[field]])),
      ...{ uploads, removedIds, coverId },
      seenPublic: base?.isPublic ?? false,
      keepsPdf: !!base?.pdfId && !removedIds.includes(base.pdfId) && !hasNewPdf,
    },
  });
}

async function sendFiles(save: ProjectItem, ids: string[], transfer: Transfer): Promise<void> {
  const { call, openFile, onProgress } = transfer;
  const [studentId = ''] = save.studentIds;
  const sizeOf = (files: NewFile[]): number => files.reduce((sum, { bytes }) => sum + bytes, 0);
  const missing = save.newFiles.filter(({ id }) => ids.includes(id));
  const total = sizeOf(save.newFiles);
  for (const [index, { id, kind }] of missing.entries()) {
    const done = total - sizeOf(missing.slice(index));
    try {
      const file = await openFile(id);
      await upload({
        studentId,
        id,
        kind,
        file,
        call,
        onProgress: (bytes) => onProgress((done + bytes) / total),
      });
    } catch (error) {
      throw error instanceof ApiError
        ? new ApiError({ ...error.problem, fileId: id }, error.status)
        : error;
    }
  }
}

const idsIn = ({ problem }: ApiError): string[] => (Array.isArray(problem.ids) ? problem.ids : []);

/** The server says which files it lacks, so none is sent twice, or for a save that it would refuse. */
async function submitWithFiles(save: ProjectItem, transfer: Transfer): Promise<Project> {
  for (let round = 0; round < 3; round++) {
    try {
      return await submit(save, transfer);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'uploads_missing')) throw error;
      await sendFiles(save, idsIn(error), transfer);
    }
  }
  throw new ApiError('server_error');
}

/** The save without a child, a session or a cover that has gone meanwhile, if that was the refusal. */
function withoutWhatIsGone(save: ProjectItem, error: ApiError): ProjectItem | undefined {
  if (save.sessionId && error.fields.includes('sessionId')) return { ...save, sessionId: null };
  if (save.coverId && error.fields.includes('coverId')) return { ...save, coverId: undefined };
  const isFirstGone = error.code === 'not_found' && error.problem.fileId;
  const gone = isFirstGone ? save.studentIds.slice(0, 1) : idsIn(error);
  const studentIds = save.studentIds.filter((id) => !gone.includes(id));
  const isMended = studentIds.length > 0 && studentIds.length < save.studentIds.length;
  return isMended ? { ...save, studentIds } : undefined;
}

async function sendSave(save: ProjectItem, transfer: Transfer): Promise<Project> {
  try {
    return await submitWithFiles(save, transfer);
  } catch (error) {
    const rest = error instanceof ApiError && withoutWhatIsGone(save, error);
    if (!rest) throw error;
    return sendSave(rest, transfer);
  }
}

export const project: TransferHandler<ProjectItem> = {
  countsAs: 'uploads',
  group: (item) => item.projectId,
  target: (item) => item.projectId,
  needs: ({ studentIds, sessionId }) => (sessionId ? [...studentIds, sessionId] : studentIds),
  outlivesNeeds: true,
  isWhole: (record) =>
    hasTexts(record, ['projectId', 'title', 'description']) &&
    ['studentIds', 'edited', 'newFiles', 'removedIds'].every((name) => Array.isArray(record[name])),

  async send(item, transfer) {
    // Taking a page down does not wait for the files, which may be slow or be refused.
    if (item.base && item.isPublic === false)
      await transfer.call('PATCH /projects/:id', {
        params: { id: item.projectId },
        body: { isPublic: false },
      });
    const saved = await sendSave(item, transfer);
    // A Wi-Fi sign-in page may answer with a success too, and the files must not go on its word.
    if (saved?.id !== item.projectId) throw new ApiError('offline');
    return saved;
  },
};
