// No writer says what it changed in the offline copy. A hub's manifest holds a digest of each
// record, and comparing the records with it finds every change and removal, whoever made it.
import { hash, randomBytes } from 'node:crypto';

import type { HubDetails, SessionOutline } from '@makerspace/domain/attendance/offline-schemas';

import type { Context } from '../../platform/context';

/** A device that has missed more removals than this is sent the whole copy. */
const REMOVALS_KEPT = 300;
const CHILD = 'child:';

export interface Manifest {
  /** Random, so that no cursor from another manifest fits this one. */
  id: string;
  /** Rises with each comparison that finds a difference. */
  serial: number;
  /** The oldest serial since which every removal is still listed. */
  oldest: number;
  records: Record<string, [digest: string, addedIn: number, changedIn: number] | undefined>;
  removals: [id: string, removedIn: number][];
}

export interface HubCopy {
  details: HubDetails;
  sessions: SessionOutline[];
}

function digestOf(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url').slice(0, 12);
}

/** A child's id is not stored, so that an erasure leaves no trace here. */
export function childKey(id: string): string {
  return CHILD + digestOf(id);
}

/** `updatedAt` moves with every mark, and marks are found by the session's version. */
function outlineDigest({ updatedAt, ...outline }: SessionOutline): string {
  return digestOf(outline);
}

function digestsOf({ details, sessions }: HubCopy): [key: string, digest: string][] {
  const { students, courses, ...parts } = details;
  const entry = (key: string, digest: string): [string, string] => [key, digest];
  return [
    ...Object.entries(parts).map(([name, part]) => entry(name, digestOf(part))),
    ...students.map((student) => entry(childKey(student.id), digestOf(student))),
    ...courses.map((course) => entry(course.id, digestOf(course))),
    ...sessions.map((session) => entry(session.id, outlineDigest(session))),
  ];
}

export function isListed(manifest: Manifest, outline: SessionOutline): boolean {
  return manifest.records[outline.id]?.[0] === outlineDigest(outline);
}

/**
 * The manifest of `copy`, which is `previous` itself if nothing differs. When a child has gone, by
 * erasure or a merge, it starts afresh, so that every device replaces all that it holds.
 */
export function compare(previous: Manifest | undefined, copy: HubCopy): Manifest {
  const serial = (previous?.serial ?? 0) + 1;
  const records: Manifest['records'] = {};
  let hasChanged = false;
  for (const [key, digest] of digestsOf(copy)) {
    const held = previous?.records[key];
    records[key] = held?.[0] === digest ? held : [digest, held?.[1] ?? serial, serial];
    hasChanged ||= records[key] !== held;
  }
  const gone = Object.keys(previous?.records ?? {}).filter((key) => !records[key]);
  if (!previous || gone.some((key) => key.startsWith(CHILD)))
    return { id: randomBytes(6).toString('hex'), serial, oldest: serial, records, removals: [] };
  if (!hasChanged && !gone.length) return previous;

  const removals = [
    ...previous.removals.filter(([id]) => !records[id]),
    ...gone.map((id): [string, number] => [id, serial]),
  ];
  const oldest = removals.at(-REMOVALS_KEPT - 1)?.[1] ?? previous.oldest;
  return { id: previous.id, serial, oldest, records, removals: removals.slice(-REMOVALS_KEPT) };
}

export async function readManifest({ db }: Context, hubId: string): Promise<Manifest | undefined> {
  const row = await db
    .selectFrom('offlineManifests')
    .select('manifest')
    .where('hubId', '=', hubId)
    .executeTakeFirst();
  return row && JSON.parse(row.manifest);
}

/** False if another request has stored a successor first. */
export async function storeManifest(
  { db }: Context,
  hubId: string,
  manifest: Manifest,
): Promise<boolean> {
  const row = { serial: manifest.serial, manifest: JSON.stringify(manifest) };
  const stored = await db
    .insertInto('offlineManifests')
    .values({ hubId, ...row })
    .onConflict((conflict) =>
      conflict
        .column('hubId')
        .doUpdateSet(row)
        .where('offlineManifests.serial', '=', manifest.serial - 1),
    )
    .returning('hubId')
    .execute();
  return stored.length > 0;
}
