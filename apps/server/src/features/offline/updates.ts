import type { HubUpdate, OfflineReply } from '@makerspace/domain/attendance/offline-schemas';
import { OFFLINE_DAYS } from '@makerspace/domain/attendance/windows';
import { addDays, dayOf, instantOn, MINUTE_MS, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { HubRow } from '../../platform/db/tables/people';
import { type Actor, staffHubIds } from '../../policy';
import { readLastAct } from '../acts/reading';
import type { SessionFilter } from '../sessions/queries';
import {
  childKey,
  compare,
  type HubCopy,
  isListed,
  type Manifest,
  readManifest,
  storeManifest,
} from './manifest';
import { listOutlines, readHubDetails, readLastOutcome, withEntries } from './records';

/**
 * How often a hub is compared even if nobody took its lock, which finds what time changes, and
 * what was written without the lock. One of these periods starts at Colombo's midnight.
 */
const PERIOD_MS = 5 * MINUTE_MS;

/** What a device holds: the manifest's serial, and the hub's version, which rises in commit order. */
interface Position {
  serial: number;
  version: number;
}

function cursorOf(hub: HubRow, { id, serial }: Manifest): string {
  return [hub.id, id, serial, hub.version].join('.');
}

/** Undefined unless one of the cursors was given under this manifest, and recently enough. */
function positionOf(hub: HubRow, manifest: Manifest, cursors: string[]): Position | undefined {
  const prefix = `${hub.id}.${manifest.id}.`;
  const rest = cursors.find((cursor) => cursor.startsWith(prefix))?.slice(prefix.length) ?? '';
  const [, serial = NaN, version = NaN] = /^(\d+)\.(\d+)$/.exec(rest)?.map(Number) ?? [];
  const fits = serial >= manifest.oldest && serial <= manifest.serial && version <= hub.version;
  return fits ? { serial, version } : undefined;
}

/** The sessions of the window, or those of them whose register has changed since a version. */
function inWindow(ctx: Context, hub: HubRow, since = -1): SessionFilter {
  const today = dayOf(ctx.now());
  return (eb) =>
    eb.and([
      eb('sessions.hubId', '=', hub.id),
      eb('sessions.startsAt', '>=', instantOn(addDays(today, -OFFLINE_DAYS))),
      eb('sessions.startsAt', '<', instantOn(addDays(today, OFFLINE_DAYS + 1))),
      eb('sessions.version', '>', since),
    ]);
}

/** The usual update, when only marks and notes can have changed. Undefined if there may be more. */
async function readNewEntries(
  ctx: Context,
  hub: HubRow,
  cursors: string[],
): Promise<HubUpdate | undefined> {
  const manifest = await readManifest(ctx, hub.id);
  const held = manifest && positionOf(hub, manifest, cursors);
  if (!held || held.serial < manifest.serial || held.version < hub.detailsVersion) return undefined;
  const update = { hubId: hub.id, cursor: cursorOf(hub, manifest) };
  if (held.version === hub.version) return { ...update, sessions: [] };
  const marked = await listOutlines(ctx, inWindow(ctx, hub, held.version));
  if (!marked.every((outline) => isListed(manifest, outline))) return undefined;
  return { ...update, sessions: await withEntries(ctx, marked) };
}

/** The manifest is read before the records, so an older copy can never replace a newer one's. */
async function readCompared(ctx: Context, hub: HubRow): Promise<[HubCopy, Manifest]> {
  const previous = await readManifest(ctx, hub.id);
  const sessions = await listOutlines(ctx, inWindow(ctx, hub));
  const copy = { sessions, details: await readHubDetails(ctx, hub) };
  const manifest = compare(previous, copy);
  try {
    if (manifest === previous || (await storeManifest(ctx, hub.id, manifest)))
      return [copy, manifest];
  } catch (err) {
    // On a full disk, staff still get their rosters: whole, with a cursor that fits nothing.
    ctx.log.warn({ err }, 'An offline manifest could not be stored');
    return [copy, compare(undefined, copy)];
  }
  return readCompared(ctx, hub);
}

async function readChanges(ctx: Context, hub: HubRow, cursors: string[]): Promise<HubUpdate> {
  const [{ details, sessions }, manifest] = await readCompared(ctx, hub);
  const update = { hubId: hub.id, cursor: cursorOf(hub, manifest) };
  const held = positionOf(hub, manifest, cursors);
  if (!held) return { ...update, details, sessions: await withEntries(ctx, sessions) };

  const marked = await ctx.db
    .selectFrom('sessions')
    .select('id')
    .where(inWindow(ctx, hub, held.version))
    .execute();
  const markedIds = new Set(marked.map(({ id }) => id));
  const isNew = (key: string): boolean => Number(manifest.records[key]?.[1]) > held.serial;
  const differs = (key: string): boolean => Number(manifest.records[key]?.[2]) > held.serial;
  const whole = sessions.filter(({ id }) => isNew(id) || markedIds.has(id));
  const { students, courses, ...parts } = details;
  const changed = {
    ...Object.fromEntries(Object.entries(parts).filter(([name]) => differs(name))),
    students: students.filter(({ id }) => differs(childKey(id))),
    courses: courses.filter(({ id }) => differs(id)),
    outlines: sessions.filter((session) => differs(session.id) && !whole.includes(session)),
    removed: manifest.removals.filter(([, serial]) => serial > held.serial).map(([id]) => id),
  };
  return {
    ...update,
    sessions: await withEntries(ctx, whole),
    changed: held.serial < manifest.serial ? changed : undefined,
  };
}

type OfflineReader = (actor: Actor, cursors: string[]) => Promise<OfflineReply>;

export function createOfflineReader(ctx: Context): OfflineReader {
  /** By hub: the period in which this process last compared it. */
  const comparedIn = new Map<string, number>();

  async function readUpdate(hub: HubRow, cursors: string[]): Promise<HubUpdate> {
    const period = Math.floor(ctx.now() / PERIOD_MS);
    const quick = comparedIn.get(hub.id) === period && (await readNewEntries(ctx, hub, cursors));
    const update = quick || (await readChanges(ctx, hub, cursors));
    comparedIn.set(hub.id, period);
    return update;
  }

  return async (actor, cursors) => {
    // A hub's version is read before its records, so a change can be sent twice but not missed.
    const rows = await ctx.db
      .selectFrom('hubs')
      .selectAll()
      .where('id', 'in', anyOf(ctx.db, staffHubIds(actor)))
      .orderBy('name')
      .execute();
    const hubs = await Promise.all(
      rows.map(async (hub) => ({
        ...(await readUpdate(hub, cursors)),
        lastOutcome: await readLastOutcome(ctx, actor.userId, hub.id),
        lastAct: await readLastAct(ctx, hub.id),
      })),
    );
    return { serverTime: toIso(ctx.now()), epoch: ctx.epoch, hubs };
  };
}
