import { randomUUID } from 'node:crypto';

import { editedFields } from '../../../mobile/src/lib/project-draft';

/** Queues a draft on a test phone, as the editor's Save does. `files` are [kind, content] pairs. */
export async function queueSave({ app: { queue, clock } }, draft, files = []) {
  const added = files.map(([kind, content]) => ({
    id: randomUUID(),
    kind,
    bytes: content.length,
    name: 'CANARYKID',
  }));
  const newFiles = [...draft.newFiles, ...added];
  const item = {
    ...draft,
    ...clock.stamp(),
    newFiles,
    edited: editedFields(draft),
    isDraft: true,
    files: newFiles.map(({ id }) => id),
  };
  await queue.takeBack(draft.projectId);
  await queue.edit(({ unsaved }) => ({
    add: [item],
    replaces: unsaved.filter(({ projectId }) => projectId === draft.projectId),
    files: Object.fromEntries(added.map(({ id }, at) => [id, { blob: new Blob([files[at][1]]) }])),
  }));
  await queue.release(draft.projectId);
  return item;
}
