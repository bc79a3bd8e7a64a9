// What a staff device keeps. A field that is added here and to its schema needs nothing else to
// reach devices when it changes, as long as the same data always gives the same JSON.
import type {
  HubDetails,
  OfflineSession,
  RegisterEntry,
  SessionOutline,
} from '@makerspace/domain/attendance/offline-schemas';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import type { HubRow } from '../../platform/db/tables/people';
import { listStaff, toHub } from '../hubs/queries';
import { listSessionSummaries, type SessionFilter } from '../sessions/queries';
import { rostersOf } from '../sessions/rosters';
import { listHubStudents } from '../students/queries';

export async function readHubDetails(ctx: Context, hub: HubRow): Promise<HubDetails> {
  const [students, staff, courses] = await Promise.all([
    listHubStudents(ctx, hub.id),
    listStaff(ctx, hub.id),
    ctx.db.selectFrom('courses').selectAll().where('hubId', '=', hub.id).execute(),
  ]);
  return { hub: toHub(hub), students, staff, courses };
}

export async function listOutlines(ctx: Context, filter: SessionFilter): Promise<SessionOutline[]> {
  const sessions = await listSessionSummaries(ctx, filter);
  if (sessions.length === 0) return [];
  const rosters = await rostersOf(ctx, sessions);
  return sessions.map((session) => ({
    ...session,
    roster: [...(rosters.get(session.id) ?? [])].sort(),
  }));
}

export async function withEntries(
  { db }: Context,
  outlines: SessionOutline[],
): Promise<OfflineSession[]> {
  const ids = outlines.map(({ id }) => id);
  const rows = await db
    .selectFrom('registerEntries')
    .select(['sessionId', 'subject', 'value', 'stamp', 'fill', 'doubtful'])
    .where('sessionId', 'in', anyOf(db, ids))
    .execute();

  const rowsOf = groupBy(rows, (row) => row.sessionId);
  return outlines.map((outline) => {
    const entries: Record<string, RegisterEntry> = {};
    for (const { subject, value, stamp, fill, doubtful } of rowsOf.get(outline.id) ?? []) {
      entries[subject] = {
        value,
        stamp,
        ...(fill && { fill: true }),
        ...(doubtful && { doubtful: true }),
      };
    }
    return { ...outline, entries };
  });
}

export async function listRegisters(
  ctx: Context,
  filter: SessionFilter,
): Promise<OfflineSession[]> {
  return withEntries(ctx, await listOutlines(ctx, filter));
}
