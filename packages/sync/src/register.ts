import { type Mark, type NoteField, subjectOf, valueOf } from '@makerspace/domain/attendance/marks';
import type { RegisterEntry } from '@makerspace/domain/attendance/offline-schemas';
import { outranks, type Ranked } from '@makerspace/domain/attendance/rank';
import type { BatchItem } from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';

import type { Clock } from './clock';
import type { OutboxItem } from './kinds/index';
import { entryOf, isRegisterItem, type RegisterItem } from './kinds/register-item';
import { type Entries, findSession, type OfflineData, storedEntries } from './offline-data';
import type { Edit, Queue } from './queue';
import type { QueueContents } from './queue-records';

/** What a register shows for one subject. `item` is set while that is the user's unsynced word. */
export interface ShownEntry extends RegisterEntry {
  item?: BatchItem;
}

/** Each resolves once the change is on disk, with the items that it made. */
export interface RegisterActions {
  /** Null clears the mark. */
  mark(sessionId: string, studentId: string, mark: Mark | null): Promise<BatchItem[]>;
  markAllPresent(sessionId: string): Promise<BatchItem[]>;
  writeNote(sessionId: string, field: NoteField, text: string): Promise<BatchItem[]>;
}

type Content =
  | { kind: 'mark'; studentId: string; mark: Mark | null; fill?: true }
  | { kind: 'note'; field: NoteField; text: string };

function rankOf({ item, stamp, fill, doubtful }: ShownEntry): Ranked {
  return { id: item?.id ?? '', stamp, fill: !!fill, doubtful: !!doubtful };
}

/** Lays a session's unsynced items over its entries, by the rule that the server will use. */
export function standings(entries: Entries, items: BatchItem[]): Record<string, ShownEntry> {
  const result: Record<string, ShownEntry> = { ...entries };
  for (const item of items) {
    const mine = { ...entryOf(item), item };
    const other = result[subjectOf(item)];
    if (!other || outranks(rankOf(mine), rankOf(other))) result[subjectOf(item)] = mine;
  }
  return result;
}

export function ofSession(items: OutboxItem[], sessionId: string): RegisterItem[] {
  return items.filter(isRegisterItem).filter((item) => item.sessionId === sessionId);
}

export function createRegister(queue: Queue, offline: OfflineData, clock: Clock): RegisterActions {
  function view(
    contents: QueueContents,
    sessionId: string,
  ): Record<'saved' | 'shown', Record<string, ShownEntry>> {
    const entries = storedEntries(offline.store.getState(), sessionId);
    const saved = standings(entries, ofSession(contents.items, sessionId));
    return { saved, shown: standings(saved, ofSession(contents.unsaved, sessionId)) };
  }

  /** The stamp is later than the one that it replaces, unless the server doubted that one. */
  function newItem(sessionId: string, content: Content, replaced?: ShownEntry): BatchItem {
    const floor = replaced && !replaced.doubtful ? replaced.stamp + 1 : -Infinity;
    return {
      id: clock.newId(),
      sessionId,
      ...content,
      clientMarkedAt: toIso(Math.max(clock.now(), floor)),
      clockOffsetMs: clock.store.getState().offsetMs,
    };
  }

  function set(sessionId: string, content: Content): Promise<BatchItem[]> {
    const subject = subjectOf(content);
    return queue.edit((contents): Edit<RegisterItem> => {
      const { saved, shown } = view(contents, sessionId);
      return {
        add: [newItem(sessionId, content, shown[subject])],
        replaces: ofSession(contents.unsaved, sessionId).filter((it) => subjectOf(it) === subject),
        // No mark and an empty note are both the lack of a value.
        isUndo: (saved[subject]?.value || null) === (valueOf(content) || null),
      };
    });
  }

  return {
    mark: (sessionId, studentId, mark) => set(sessionId, { kind: 'mark', studentId, mark }),

    writeNote: (sessionId, field, text) =>
      set(sessionId, { kind: 'note', field, text: text.trim() }),

    markAllPresent: (sessionId) =>
      queue.edit((contents): Edit<RegisterItem> => {
        const { shown } = view(contents, sessionId);
        const roster = findSession(offline.store.getState(), sessionId)?.roster ?? [];
        const unmarked = roster.filter((studentId) => !shown[studentId]?.value);
        const add = unmarked.map((studentId) => {
          const cleared = shown[studentId];
          // Clearing was a tap, which no fill could outrank.
          const fill = cleared ? {} : { fill: true as const };
          return newItem(sessionId, { kind: 'mark', studentId, mark: 'present', ...fill }, cleared);
        });
        const replaces = ofSession(contents.unsaved, sessionId).filter((item) =>
          unmarked.includes(subjectOf(item)),
        );
        return { add, replaces, isUndo: !add.length };
      }),
  };
}
