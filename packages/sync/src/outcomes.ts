import type { HubDetails, OfflineReply } from '@makerspace/domain/attendance/offline-schemas';
import type { ItemOutcome } from '@makerspace/domain/attendance/outcome-schemas';

import type { Client } from './client';
import { parseJson } from './json';
import type { Storage } from './ports';
import type { Queue } from './queue';
import type { Outcome } from './queue-items';

/** By hub: how far its outcomes have been read, and its `lastOutcome` at that time. */
type Progress = Record<string, { after: string; lastOutcome?: number } | undefined>;

interface Parts {
  storage: Storage;
  client: Client;
  queue: Queue;
}

function toOutcome({ status, reason, current, item, session }: ItemOutcome): Outcome[] {
  if (status === 'lost') return [{ item, session, result: { status: 'superseded', current } }];
  if (status === 'closed' || !reason) return [];
  const decision = status === 'held' ? undefined : status;
  return [{ item, session, result: { status: 'held', reason, decision } }];
}

/**
 * Learns what became of the user's items after their batch was answered: a colleague's later word,
 * or a coordinator's decision. The refresh says when there is any, so it usually costs no request.
 */
export async function fetchOutcomes(
  { storage, client, queue }: Parts,
  userId: string,
  { hubs: updates, epoch }: OfflineReply,
  isWanted: () => boolean,
): Promise<void> {
  const key = `queue/${userId}/outcomes-read`;
  const [text] = await storage.read([key]);
  const saved = parseJson<{ epoch?: string; progress: Progress }>(text);
  const progress = (saved?.epoch === epoch && saved?.progress) || {};
  const save = (): Promise<void> => storage.write([[key, JSON.stringify({ epoch, progress })]]);
  if (saved?.epoch !== epoch && isWanted()) {
    // A restore may have undone any of them. Those that still hold are told again.
    await queue.dismiss(queue.store.getState().outcomes.map(({ item }) => item.id));
    await save();
  }
  for (const { hubId: id, lastOutcome } of updates) {
    while (isWanted() && progress[id]?.lastOutcome !== lastOutcome) {
      const { items, cursor, next } = await client.call('GET /hubs/:id/outcomes', {
        params: { id },
        query: { after: progress[id]?.after },
      });
      if (!isWanted()) return;
      const closed = items.flatMap(({ status, item }) => (status === 'closed' ? item.id : []));
      if (items.length)
        await Promise.all([queue.noteOutcomes(items.flatMap(toOutcome)), queue.dismiss(closed)]);
      progress[id] = { after: cursor, lastOutcome: next ? undefined : lastOutcome };
      await save();
    }
  }
}

/**
 * An erased child's items are gone from the server, so no outcome can say so. Call it after a
 * refresh. Someone who has left a hub still learns that what they then sent waits for approval.
 */
export async function dropOutcomesOfLostChildren(queue: Queue, hubs: HubDetails[]): Promise<void> {
  const { outcomes } = queue.store.getState();
  if (!outcomes.length) return;
  const students = hubs.flatMap((hub) => hub.students);
  const known = new Set(students.flatMap((it) => [it, ...(it.formerly ?? [])]).map(({ id }) => id));
  const lost = outcomes
    .filter(({ item }) => 'studentId' in item && !known.has(item.studentId))
    .filter(({ result }) => result.status !== 'held' || result.reason !== 'former_staff');
  if (lost.length) await queue.dismiss(lost.map(({ item }) => item.id));
}
