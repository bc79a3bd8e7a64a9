import { MAX_IMAGES } from '@makerspace/domain/projects/limits';
import {
  type Project,
  type ProjectForm,
  projectFormSchema,
} from '@makerspace/domain/projects/schemas';
import { ApiError } from '@makerspace/sync/api-error';
import { getRandomValues } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { v4 } from 'uuid';

import type { LocalFile } from '@/lib/local-file';
import {
  type Draft,
  hasChanges,
  imagesOf,
  type NewFile,
  newFiles,
  startDraft,
  withoutFile,
} from '@/lib/project-draft';
import { type PickedPhotos, pickPhotos } from '@/services/photos.service';
import { discardPickedCopy } from '@/services/picked-copy.service';
import { sendDraft, type UploadProgress } from '@/services/projects.service';
import { refreshQueries } from '@/services/queries.service';
import { pickFile } from '@/services/upload.service';

import { useApiMutation } from './useApi';
import { type Form, useForm } from './useForm';

export interface ProjectEditor {
  form: Form<ProjectForm, ProjectForm>;
  draft: Draft;
  isDirty: boolean;
  /** The file that is being sent. */
  progress: UploadProgress | null;
  change(changes: Partial<Pick<Draft, 'isPublic' | 'coverId'>>): void;
  addPhotos(): Promise<PickedPhotos>;
  choosePdf(): Promise<void>;
  removeFile(id: string): void;
  /** Calls `onSaved` only when nothing is left to send. */
  save(onSaved: (project: Project) => void): Promise<void>;
  cancel(): void;
}

/** Plain HTTP has no `randomUUID`. The clock's ids would put a date into a public photo's address. */
const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });

/** Leaving the screen cancels the upload. Whatever had been sent by then stays in the project. */
export function useProjectEditor(studentId: string, project: Project | null): ProjectEditor {
  const [rest, setDraft] = useState(() => startDraft(project?.id ?? newId(), studentId, project));
  const form = useForm(projectFormSchema, { title: rest.title, description: rest.description });
  const draft = { ...rest, ...form.values };

  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const transfer = useRef<AbortController>(null);
  useEffect(() => () => transfer.current?.abort(), []);

  const copies = useRef<LocalFile[]>([]);
  useEffect(() => () => copies.current.forEach(discardPickedCopy), []);
  function adopt(file: LocalFile): NewFile {
    copies.current.push(file);
    return { id: newId(), file };
  }

  const sending = useApiMutation(
    (start: Draft) => {
      transfer.current = new AbortController();
      const { signal } = transfer.current;
      return sendDraft(start, { signal, onDraft: setDraft, onProgress: setProgress });
    },
    // A failed save may have got part of the way.
    { onError: refreshQueries },
  );

  return {
    form,
    draft,
    isDirty: hasChanges(draft),
    progress: form.busy ? progress : null,
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),

    async addPhotos() {
      const picked = await pickPhotos(MAX_IMAGES - imagesOf(draft).length);
      const added = picked.files.map(adopt);
      setDraft((current) => ({ ...current, newImages: [...current.newImages, ...added] }));
      return picked;
    },

    async choosePdf() {
      const file = await pickFile('application/pdf');
      if (!file) return;
      const newPdf = adopt(file);
      setDraft((current) => ({ ...current, newPdf }));
      form.set({});
    },

    removeFile(id) {
      setDraft((current) => withoutFile(current, id));
      form.set({});
    },

    save: (onSaved) =>
      form.submit(async (fields) => {
        setProgress(null);
        const left = await sending.mutateAsync({ ...draft, ...fields });
        if (!left.saved || newFiles(left).length > 0) throw new ApiError('files_refused');
        form.reset(fields);
        onSaved(left.saved);
      }),

    cancel: () => transfer.current?.abort(),
  };
}
