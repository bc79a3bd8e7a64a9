import type {
  HubDetails,
  HubUpdate,
  OfflineSession,
} from '@makerspace/domain/attendance/offline-schemas';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';

/** The server's own words. A record that has not changed stays the same object. */
export interface OfflineCopy {
  hubs: HubDetails[];
  /** Earliest first. */
  sessions: OfflineSession[];
}

export function byStart(a: SessionSummary, b: SessionSummary): number {
  return a.startsAt + a.id < b.startsAt + b.id ? -1 : 1;
}

function merged<Item extends { id: string }>(
  held: Item[],
  changed: Item[],
  removed: string[] = [],
): Item[] {
  const byId = new Map([...held, ...changed].map((item) => [item.id, item]));
  for (const id of removed) byId.delete(id);
  return [...byId.values()];
}

function detailsAfter(held: HubDetails, { changed }: HubUpdate): HubDetails {
  if (!changed) return held;
  const { students, courses, outlines, removed, ...parts } = changed;
  const hasLostCourse = held.courses.some(({ id }) => removed.includes(id));
  if (!hasLostCourse && !(students.length + courses.length + Object.keys(parts).length))
    return held;
  return {
    ...held,
    ...parts,
    students: merged(held.students, students).sort((a, b) =>
      a.publicCode < b.publicCode ? -1 : 1,
    ),
    courses: merged(held.courses, courses, removed),
  };
}

function sessionsAfter(held: OfflineSession[], update: HubUpdate): OfflineSession[] {
  const { hubId, details, sessions, changed } = update;
  if (details) return sessions;
  const own = held.filter((session) => session.hubId === hubId);
  const outlined = (changed?.outlines ?? []).map((outline) => ({
    ...outline,
    entries: own.find(({ id }) => id === outline.id)?.entries ?? {},
  }));
  return merged(own, [...outlined, ...sessions], changed?.removed);
}

export function withUpdates(held: OfflineCopy, updates: HubUpdate[]): OfflineCopy {
  const isQuiet = updates.every((it) => !it.details && !it.changed && !it.sessions.length);
  if (isQuiet && updates.length === held.hubs.length) return held;
  const hubs = updates.flatMap(
    (update) =>
      update.details ??
      held.hubs.filter(({ hub }) => hub.id === update.hubId).map((it) => detailsAfter(it, update)),
  );
  const sessions = updates.flatMap((update) => sessionsAfter(held.sessions, update));
  return { hubs, sessions: sessions.sort(byStart) };
}
