import type { Announcement, NewAnnouncement } from '@makerspace/domain/announcements/schemas';
import { DAY_MS, toIso } from '@makerspace/domain/time';
import { v7 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { notify } from '../../platform/notify';
import { write } from '../../platform/write';
import { listStaff } from '../hubs/queries';

const CURRENT_FOR_MS = 14 * DAY_MS;

/** Newest first. Older ones stay in each reader's inbox. */
export async function listAnnouncements(ctx: Context, hubIds: string[]): Promise<Announcement[]> {
  const rows = await ctx.db
    .selectFrom('announcements')
    .selectAll()
    .where('hubId', 'in', anyOf(ctx.db, hubIds))
    .where('createdAt', '>', ctx.now() - CURRENT_FOR_MS)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));
}

export function announce(
  ctx: Context,
  authorId: string,
  fields: NewAnnouncement,
): Promise<Announcement> {
  return write(ctx, async (tx) => {
    const row = { ...fields, id: uuid(), authorId, createdAt: tx.now() };
    await tx.db.insertInto('announcements').values(row).execute();
    const staffIds = (await listStaff(tx, row.hubId)).map((member) => member.id);
    const audience = staffIds.filter((id) => id !== authorId);
    await notify(tx, audience, { kind: 'announcement', refId: row.id, values: fields });
    announceChange(tx, ['announcements'], { hubId: row.hubId });
    return { ...row, createdAt: toIso(row.createdAt) };
  });
}
