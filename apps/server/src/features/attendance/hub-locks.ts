// A commit holds the batches of many hubs, so it must not wait for one hub's lock. SQLite has one
// writer at a time, and so never finds a hub locked.
import { setTimeout as sleep } from 'node:timers/promises';

import type { SelectQueryBuilder } from 'kysely';

import { anyOf } from '../../platform/db/bulk';
import type { Database } from '../../platform/db/open';
import { isSqlite } from '../../platform/db/sqlite';
import type { Tables } from '../../platform/db/tables';
import type { Sender } from './senders';

const FIRST_PAUSE_MS = 2;
const LONGEST_PAUSE_MS = 50;

export type WhenLocked = 'wait' | 'skip';

export interface Locks {
  /** The hubs whose locks the transaction holds. */
  hubIds: string[];
  /** The senders who need a hub that another writer holds, with that hub's id. */
  skipped: Map<Sender, string>;
}

/** In one order, so that no two writers wait for each other. */
function locking(
  db: Database,
  hubIds: Iterable<string>,
  whenLocked: WhenLocked,
): SelectQueryBuilder<Tables, 'hubs', { id: string }> {
  const hubs = db.selectFrom('hubs').select('id').where('id', 'in', anyOf(db, hubIds));
  if (isSqlite(db)) return hubs;
  const locked = hubs.orderBy('id').forNoKeyUpdate();
  return whenLocked === 'skip' ? locked.skipLocked() : locked;
}

/** The sessions that a batch names, and the courses of its extra classes. */
function idsNamedBy({ items }: Sender): string[] {
  const ids = new Set<string>();
  for (const item of items) {
    if (item) ids.add(item.sessionId);
    if (item?.kind === 'session') ids.add(item.courseId);
  }
  return [...ids];
}

/** Of each sender's hubs, those that its items concern. */
async function hubsNeeded(db: Database, senders: Sender[]): Promise<Map<Sender, string[]>> {
  const named = new Map(senders.map((sender) => [sender, idsNamedBy(sender)]));
  const ids = anyOf(db, [...named.values()].flat());
  const owners = await db
    .selectFrom('sessionAliases as alias')
    .innerJoin('sessions', 'sessions.id', 'alias.sessionId')
    .select(['alias.id', 'hubId'])
    .where('alias.id', 'in', ids)
    .unionAll(db.selectFrom('sessions').select(['id', 'hubId']).where('id', 'in', ids))
    .unionAll(db.selectFrom('courses').select(['id', 'hubId']).where('id', 'in', ids))
    .execute();
  return new Map(
    Array.from(named, ([sender, own]) => {
      const needed = owners.filter(
        ({ id, hubId }) => sender.arrivals.has(hubId) && own.includes(id),
      );
      return [sender, needed.map(({ hubId }) => hubId)];
    }),
  );
}

export async function lockHubs(
  db: Database,
  senders: Sender[],
  whenLocked: WhenLocked,
): Promise<Locks> {
  const needs = await hubsNeeded(db, senders);
  const locked = await db
    .updateTable('hubs')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', 'in', locking(db, new Set([...needs.values()].flat()), whenLocked))
    .returning('id')
    .execute();
  const hubIds = locked.map(({ id }) => id);
  const skipped: Locks['skipped'] = new Map();
  for (const [sender, needed] of needs) {
    const missing = needed.find((hubId) => !hubIds.includes(hubId));
    if (missing) skipped.set(sender, missing);
  }
  return { hubIds, skipped };
}

/**
 * Returns a function that waits until a hub is free. It asks again and again, once for all that
 * hub's batches, because waiting inside the database would take up a connection for each hub.
 */
export function watchHubs(db: Database): (hubId: string) => Promise<void> {
  const watches = new Map<string, Promise<void>>();

  async function watch(hubId: string): Promise<void> {
    const stillLocked = db
      .selectFrom('hubs')
      .select('id')
      .where('id', '=', hubId)
      .where('id', 'not in', locking(db, [hubId], 'skip'));
    let pauseMs = FIRST_PAUSE_MS;
    do {
      await sleep(pauseMs);
      pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
    } while (await stillLocked.executeTakeFirst());
  }

  return (hubId) => {
    const watching = watches.get(hubId) ?? watch(hubId).finally(() => watches.delete(hubId));
    watches.set(hubId, watching);
    return watching;
  };
}
