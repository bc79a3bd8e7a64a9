// A project's draft is an item of the outbox, which each change replaces. Saving releases it.
import type { FileKind } from '@makerspace/domain/projects/limits';
import type { Project } from '@makerspace/domain/projects/schemas';
import { ofKind } from '@makerspace/sync/kinds/index';
import type { ProjectItem } from '@makerspace/sync/kinds/project';
import type { FileContent } from '@makerspace/sync/ports';
import { type Failure, idsOf, latestOnly } from '@makerspace/sync/queue-items';
import type { QueueContents } from '@makerspace/sync/queue-records';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

import type { LocalFile } from '@/lib/local-file';
import { type Draft, withFile, withRefusal } from '@/lib/project-draft';

import { device } from './device.service';
import { discardPickedCopy, sizeOfPicked } from './picked-copy.service';
import { refreshQueriesOf, updateReplies } from './queries.service';

const { clock, queue, sync, transfers } = device;

export interface PendingProject {
  item: ProjectItem;
  /** Save was pressed, so it is sent by itself. */
  isQueued: boolean;
  failure?: Failure;
}

/** Plain HTTP has no `randomUUID`. The clock's ids would put a date into a public photo's address. */
const newFileId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });

export function pendingProjects({ items, unsaved, failures }: QueueContents): PendingProject[] {
  const queued = ofKind(items, 'project');
  return latestOnly([...queued, ...ofKind(unsaved, 'project')]).map((item) => ({
    item,
    isQueued: queued.includes(item),
    failure: failures[item.id],
  }));
}

const itemsOf = (all: QueueContents['items'], projectId: string): ProjectItem[] =>
  ofKind(all, 'project').filter((item) => item.projectId === projectId);

let lastChange: Promise<unknown> = Promise.resolve();

/** A change takes several of the queue's turns, and the next must not come between them. */
function inOrder(work: () => Promise<unknown>): Promise<unknown> {
  return (lastChange = lastChange.then(work, work));
}

async function replaceDraft(
  start: Draft,
  change: (draft: Draft) => Draft,
  files?: Record<string, FileContent>,
): Promise<void> {
  const { items, failures } = queue.store.getState();
  const queued = itemsOf(items, start.projectId).at(-1);
  if (queued) await queue.takeBack(start.projectId);
  await queue.edit(({ unsaved }) => {
    const replaces = itemsOf(unsaved, start.projectId);
    const current = replaces.at(-1) ?? start;
    const next = change(
      queued ? { ...withRefusal(current, failures[queued.id]), isRevised: true } : current,
    );
    const item: ProjectItem = {
      ...next,
      ...clock.stamp(),
      isDraft: true,
      files: next.newFiles.map(({ id }) => id),
    };
    return { add: [item], replaces, files };
  });
}

/** Puts a change on the disk, from `start` if there is no draft yet. A queued save is held back. */
export function changeDraft(...change: Parameters<typeof replaceDraft>): Promise<unknown> {
  return inOrder(() => replaceDraft(...change));
}

export type WriteDraft = (
  change: (draft: Draft) => Draft,
  files?: Record<string, FileContent>,
) => Promise<unknown>;

/** Moves a picker's copy of a file into the draft that `write` changes. */
export async function addPickedFile(
  kind: FileKind,
  file: LocalFile,
  write: WriteDraft,
): Promise<void> {
  const id = newFileId();
  try {
    const added = { id, kind, name: file.name, bytes: sizeOfPicked(file) };
    await write((draft) => withFile(draft, added), { [id]: file });
  } finally {
    discardPickedCopy(file);
  }
}

/** Makes a last change, and lets the draft be sent. */
export function saveDraft(start: Draft, change: (draft: Draft) => Draft): Promise<unknown> {
  return inOrder(async () => {
    await replaceDraft(start, change);
    await queue.release(start.projectId);
    void sync.send();
  });
}

/** A project that the trainer has seen stored stays. Only the changes to it go. */
export function discardDraft(projectId: string, isKnownStored = false): Promise<unknown> {
  return inOrder(async () => {
    const contents = queue.store.getState();
    const pending = pendingProjects(contents).find(({ item }) => item.projectId === projectId);
    if (!pending) return;
    const { item, isQueued, failure } = pending;
    await queue.discard(idsOf(itemsOf([...contents.items, ...contents.unsaved], projectId)));
    const mayHaveArrived = isQueued ? !failure?.rejected : item.isRevised;
    if (item.base || isKnownStored || !mayHaveArrived) return;

    const retraction = { kind: 'projectRetraction', projectId, title: item.title } as const;
    await queue.edit(() => ({ add: [{ ...clock.stamp(), ...retraction }] }));
    await queue.save(projectId);
    void sync.send();
  });
}

/** Puts the server's answer on screen at once. A portfolio keeps what is about its own child. */
export function showProject(project: Project): void {
  const { student, studentId, consent, ownConsent, othersAgreed, takesPart, ...shared } = project;
  updateReplies('GET /projects/:id', () => project, { id: project.id });
  updateReplies('GET /students/:id/projects', (portfolio) => {
    const { items, student } = portfolio;
    if (!project.students.some(({ id }) => id === student.id))
      return { ...portfolio, items: items.filter(({ id }) => id !== project.id) };
    const isNewest = items.every(({ createdAt }) => createdAt < project.createdAt);
    return {
      ...portfolio,
      items: isNewest
        ? [{ ...project, student, studentId: student.id }, ...items]
        : items.map((item) => (item.id === project.id ? { ...item, ...shared } : item)),
    };
  });
}

/** Hears each save that reaches the server. Returns the function that stops it. */
export function onProjectSent(listener: (project: Project, item: ProjectItem) => void): () => void {
  return transfers.onSent((item, reply) => {
    if (item.kind === 'project') listener(reply as Project, item);
  });
}

onProjectSent((project) => {
  showProject(project);
  refreshQueriesOf(['projects']);
});
