import type { Announcement, NewAnnouncement } from '@makerspace/domain/announcements/schemas';
import type { Told } from '@makerspace/domain/texts/schemas';
import { DAY_MS, dayOf, toIso } from '@makerspace/domain/time';
import { v7 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import type { AnnouncementRow } from '../../platform/db/tables/staff';
import { familyNotices, notifyEach, sameNotice } from '../../platform/notify';
import { partId } from '../../platform/part-id';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { listStaff } from '../hubs/queries';
import { publishBulletin } from '../texts/bulletins';

const CURRENT_FOR_MS = 14 * DAY_MS;

/** A family hears from the hub for this long after its child joined it or was last in a course. */
const IN_TOUCH_MS = 180 * DAY_MS;

function toAnnouncement(row: AnnouncementRow): Announcement {
  return { ...row, toFamilies: Boolean(row.toFamilies), createdAt: toIso(row.createdAt) };
}

/** Newest first. Older ones stay in each reader's inbox. */
export async function listAnnouncements(ctx: Context, hubIds: string[]): Promise<Announcement[]> {
  const rows = await ctx.db
    .selectFrom('announcements')
    .selectAll()
    .where('hubId', 'in', anyOf(ctx.db, hubIds))
    .where('createdAt', '>', ctx.now() - CURRENT_FOR_MS)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(toAnnouncement);
}

function childrenInTouch({ db, now }: Context, hubId: string): Promise<{ studentId: string }[]> {
  const since = now() - IN_TOUCH_MS;
  const enrolled = db
    .selectFrom('enrollments')
    .innerJoin('courses', 'courses.id', 'enrollments.courseId')
    .select('studentId')
    .where('courses.hubId', '=', hubId)
    .where((eb) => eb.fn.coalesce('enrollments.endDate', 'courses.endDate'), '>=', dayOf(since));
  return db
    .selectFrom('students')
    .select('id as studentId')
    .where('hubId', '=', hubId)
    .where((eb) => eb('createdAt', '>=', since).or('id', 'in', enrolled))
    .execute();
}

export function announce(
  ctx: Context,
  authorId: string,
  { id = uuid(), toFamilies = false, ...values }: NewAnnouncement,
): Promise<Announcement & Told> {
  const { hubId } = values;
  const bulletinId = partId(id, 'bulletin');
  const reply = (row: AnnouncementRow): Announcement & Told => ({
    ...toAnnouncement(row),
    bulletinId: row.toFamilies ? bulletinId : undefined,
  });
  return writeInHub(ctx, hubId, ['announcements'], async (tx) => {
    const earlier = await tx.db
      .selectFrom('announcements')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (isRepeat(earlier, { hubId })) return reply(earlier);
    const row = { ...values, id, authorId, toFamilies: Number(toFamilies), createdAt: tx.now() };
    await tx.db.insertInto('announcements').values(row).execute();

    const general = { kind: 'announcement', values } as const;
    const notice = { ...general, refId: id };
    const staff = sameNotice(
      (await listStaff(tx, hubId)).map((member) => member.id),
      notice,
    );
    staff.delete(authorId);
    if (toFamilies) {
      const families = await familyNotices(tx, await childrenInTouch(tx, hubId), () => notice);
      families.delete(authorId);
      const expiresAt = tx.now() + CURRENT_FOR_MS;
      await publishBulletin(tx, { id: bulletinId, hubId, expiresAt }, { general, families, staff });
    } else await notifyEach(tx, staff);
    return reply(row);
  });
}
