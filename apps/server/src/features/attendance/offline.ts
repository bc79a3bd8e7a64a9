import type {
  HubDetails,
  HubUpdate,
  OfflineReply,
  OfflineSession,
  RegisterEntry,
} from '@makerspace/domain/attendance/offline-schemas';
import { OFFLINE_DAYS } from '@makerspace/domain/attendance/windows';
import { addDays, dayOf, instantOn, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { HubRow } from '../../platform/db/tables/people';
import { listStaff, toHub } from '../hubs/queries';
import { listSessionSummaries, type SessionFilter } from '../sessions/queries';
import { rostersOf } from '../sessions/rosters';
import { isNoteField } from './registers';

export async function readHubDetails(ctx: Context, hub: HubRow): Promise<HubDetails> {
  const [students, staff, courses] = await Promise.all([
    ctx.db
      .selectFrom('students')
      .select(['id', 'publicCode', 'avatarKey'])
      .where('hubId', '=', hub.id)
      .orderBy('publicCode')
      .execute(),
    listStaff(ctx, hub.id),
    ctx.db.selectFrom('courses').selectAll().where('hubId', '=', hub.id).execute(),
  ]);
  return { hub: toHub(hub), students, staff, courses };
}

export async function listRegisters(
  ctx: Context,
  filter: SessionFilter,
): Promise<OfflineSession[]> {
  const sessions = await listSessionSummaries(ctx, filter);
  if (sessions.length === 0) return [];
  const rosters = await rostersOf(ctx, sessions);
  const rows = await ctx.db
    .selectFrom('registerEntries')
    .select(['sessionId', 'subject', 'value', 'stamp', 'fill', 'doubtful'])
    .where('sessionId', 'in', anyOf(ctx.db, rosters.keys()))
    .execute();

  const rowsOf = groupBy(rows, (row) => row.sessionId);
  return sessions.map((session) => {
    const roster = new Set(rosters.get(session.id));
    const entries: Record<string, RegisterEntry> = {};
    for (const { subject, value, stamp, fill, doubtful } of rowsOf.get(session.id) ?? []) {
      entries[subject] = {
        value,
        stamp,
        ...(fill && { fill: true }),
        ...(doubtful && { doubtful: true }),
      };
      // A mark that stands is always shown, even if its child has since left the roster.
      if (value !== null && !isNoteField(subject)) roster.add(subject);
    }
    return { ...session, roster: [...roster], entries };
  });
}

/**
 * A cursor is `<hub>.<day>.<version>`: the window moves each day, and versions rise in commit
 * order. The hub's row is read before its sessions, so a change can be sent twice but not missed.
 */
async function readUpdate(ctx: Context, hub: HubRow, cursors: string[]): Promise<HubUpdate> {
  const today = dayOf(ctx.now());
  const prefix = `${hub.id}.${today}.`;
  const since = Number(cursors.find((cursor) => cursor.startsWith(prefix))?.slice(prefix.length));
  const hasDetails = Number.isInteger(since) && since >= hub.detailsVersion && since <= hub.version;
  const update = { hubId: hub.id, cursor: `${prefix}${hub.version}` };
  if (since === hub.version) return { ...update, sessions: [] };

  const sessions = await listRegisters(ctx, (eb) =>
    eb.and([
      eb('sessions.hubId', '=', hub.id),
      eb('sessions.startsAt', '>=', instantOn(addDays(today, -OFFLINE_DAYS))),
      eb('sessions.startsAt', '<', instantOn(addDays(today, OFFLINE_DAYS + 1))),
      eb('sessions.version', '>', hasDetails ? since : -1),
    ]),
  );
  return { ...update, sessions, details: hasDetails ? undefined : await readHubDetails(ctx, hub) };
}

export async function readOfflineData(
  ctx: Context,
  hubIds: string[],
  cursors: string[],
): Promise<OfflineReply> {
  const rows = await ctx.db
    .selectFrom('hubs')
    .selectAll()
    .where('id', 'in', anyOf(ctx.db, hubIds))
    .orderBy('name')
    .execute();
  const hubs = await Promise.all(rows.map((hub) => readUpdate(ctx, hub, cursors)));
  return { serverTime: toIso(ctx.now()), hubs };
}
