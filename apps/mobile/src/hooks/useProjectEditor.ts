import { MAX_IMAGES } from '@makerspace/domain/projects/limits';
import {
  type Project,
  type ProjectForm,
  projectFormSchema,
} from '@makerspace/domain/projects/schemas';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  type Draft,
  draftFrom,
  editedFields,
  hasLostPdf,
  hasNewContent,
  imagesOf,
  withoutFile,
  withRefusal,
} from '@/lib/project-draft';
import { whilePicking } from '@/services/interrupted-picking.service';
import { type LeftOut, type PhotoSource, pickPhotos } from '@/services/photos.service';
import {
  addPickedFile,
  changeDraft,
  discardDraft,
  type PendingProject,
  saveDraft,
  type WriteDraft,
} from '@/services/projects.service';
import { pickFile } from '@/services/upload.service';
import { confirm } from '@/store/confirm.store';
import { showFailure } from '@/store/show-failure';

import { type Form, useForm } from './useForm';

/** Typing reaches the disk once it pauses for this long. */
const TYPING_MS = 300;

type FileSource = PhotoSource | 'pdf';

export interface EditorSubject {
  /** What the editor opened with. */
  start: Draft;
  saved: Project | undefined;
  pending: PendingProject | undefined;
  /** A save has been in the outbox while the editor was open. */
  wasQueued: boolean;
}

export interface ProjectEditor extends Pick<EditorSubject, 'saved' | 'pending'> {
  form: Form<ProjectForm, ProjectForm>;
  draft: Draft;
  /** The pickers whose files are not yet on the disk. */
  adding: FileSource[];
  /** With no changes it only holds a queued save back. */
  change(changes?: Pick<Draft, 'isPublic' | 'coverId'>): void;
  addPhotos(source: PhotoSource): Promise<LeftOut>;
  choosePdf(): Promise<void>;
  removeFile(id: string): void;
  /** Calls `onQueued` once the save is on the disk, to be sent by itself. */
  save(onQueued: () => void): Promise<void>;
  discard(): Promise<unknown>;
}

export function useProjectEditor({
  saved,
  pending,
  wasQueued,
  ...subject
}: EditorSubject): ProjectEditor {
  const { t } = useTranslation();
  const [opened] = useState(pending?.item ?? subject.start);
  const { title, description, studentIds } = opened;
  const form = useForm(
    projectFormSchema,
    { title, description, studentIds },
    { studentIds: t('projects.makers.tooMany') },
  );
  // Once a save has been sent, the next change starts from what the server made of it.
  const start = !wasQueued ? opened : saved ? draftFrom(saved) : { ...opened, isRevised: true };
  const draft = { ...withRefusal(pending?.item ?? start, pending?.failure), ...form.values };

  const typed = useRef(form.values);
  const written = useRef(form.values);
  const write: WriteDraft = (change, files) =>
    changeDraft(
      start,
      (current) => change({ ...current, ...(written.current = typed.current) }),
      files,
    );
  const writeTyped = useEffectEvent(() => {
    if (typed.current !== written.current) write((current) => current).catch(showFailure);
  });
  useEffect(() => {
    typed.current = form.values;
    const timer = setTimeout(() => writeTyped(), TYPING_MS);
    return () => clearTimeout(timer);
  }, [form.values]);
  useEffect(() => () => writeTyped(), []);

  const [adding, setAdding] = useState<FileSource[]>([]);
  /** A browser may never say that its picker was closed, so there only its answer starts the wait. */
  function whileAdding<Result>(
    source: FileSource,
    work: (begin: () => void) => Promise<Result>,
  ): Promise<Result> {
    const begin = (): void => setAdding((all) => [...new Set([...all, source])]);
    if (Platform.OS !== 'web') begin();
    return work(begin).finally(() => setAdding((all) => all.filter((other) => other !== source)));
  }

  function agreesToChangePublicPage(): Promise<boolean> {
    return confirm({
      title: t('projects.meanwhile.title'),
      message: t(
        hasNewContent(draft) ? 'projects.editor.takesPageDown' : 'projects.meanwhile.shows',
      ),
      confirmLabel: t('projects.meanwhile.confirm'),
    });
  }

  return {
    form,
    draft,
    saved,
    pending,
    adding,
    change: (changes) => void write((current) => ({ ...current, ...changes })).catch(showFailure),
    removeFile: (id) => void write((current) => withoutFile(current, id)).catch(showFailure),

    addPhotos(source) {
      const room = MAX_IMAGES - imagesOf(draft, saved).length;
      // A queued save may arrive before the photos do.
      const picking = { draft: pending?.isQueued ? { ...draft, isRevised: true } : draft, room };
      return whileAdding(source, (begin) =>
        whilePicking(picking, () =>
          pickPhotos(source, room, (file) => addPickedFile('image', file, write), begin),
        ),
      );
    },

    choosePdf: () =>
      whileAdding('pdf', async (begin) => {
        const file = await pickFile('application/pdf');
        if (!file) return;
        begin();
        await addPickedFile('pdf', file, write);
      }),

    save: (onQueued) =>
      form.submit(async (fields) => {
        if (draft.newFiles.some((file) => file.refusal)) return;
        const isPublic = !!saved?.isPublic || pending?.failure?.lastError === 'published_meanwhile';
        const isNews = isPublic && !draft.base?.isPublic && draft.isPublic !== false;
        if (isNews && !(await agreesToChangePublicPage())) return;

        const found = draft.base ?? (saved ? draftFrom(saved).base : null);
        const base = found && {
          ...found,
          isPublic: found.isPublic || isPublic,
          pdfId: hasLostPdf(draft, saved, pending?.failure) ? null : found.pdfId,
        };
        written.current = form.values;
        await saveDraft(start, (current) => {
          const last = { ...current, ...fields, base };
          return { ...last, edited: editedFields(last) };
        });
        onQueued();
      }),

    discard() {
      written.current = form.values;
      return discardDraft(draft.projectId, !!saved);
    },
  };
}
