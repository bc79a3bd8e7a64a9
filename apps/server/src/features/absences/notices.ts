import { NOTE_FIELDS } from '@makerspace/domain/attendance/marks';
import { DAY_MS, dayOf } from '@makerspace/domain/time';
import { v7 as uuid } from 'uuid';

import type { Context } from '../../platform/context';
import { anyOf, groupBy, insertAll } from '../../platform/db/bulk';
import { isSqlite } from '../../platform/db/sqlite';
import type { ToldAbsenceRow } from '../../platform/db/tables/family';
import { notifyEach } from '../../platform/notify';
import { queueTexts } from '../texts/sending';
import { absenceNotices } from './news';
import { takeBack } from './taking-back';

/** From 7 days back to the end of today, since a register is often taken a little early. */
export function isRecent({ startsAt }: { startsAt: number }, now: number): boolean {
  if (startsAt > now) return dayOf(startsAt) === dayOf(now);
  const weekAgo = now - 7 * DAY_MS;
  return startsAt >= weekAgo || dayOf(startsAt) === dayOf(weekAgo);
}

type Absence = Omit<ToldAbsenceRow, 'refId'>;

function without<Row extends Absence>(rows: Row[], others: Absence[]): Row[] {
  if (others.length === 0) return rows;
  const keys = new Set(others.map((it) => it.sessionId + it.studentId));
  return rows.filter((it) => !keys.has(it.sessionId + it.studentId));
}

/** Waits for the hubs' writers, and leaves their versions alone. Returns those that text absences. */
async function lockHubs({ db, config }: Context, hubIds: Set<string>): Promise<Set<string>> {
  const hubs = await db
    .selectFrom('hubs')
    .select(['id', 'absenceTexts'])
    .where('id', 'in', anyOf(db, hubIds))
    .orderBy('id')
    .$if(!isSqlite(db), (query) => query.forNoKeyUpdate())
    .execute();
  return new Set(hubs.filter((hub) => hub.absenceTexts && config.SMS_URL).map(({ id }) => id));
}

/** Brings what guardians were told of these sessions into line with the marks that stand. */
export async function settleNotices(tx: Context, sessionIds: string[]): Promise<void> {
  const { db } = tx;
  const ids = anyOf(db, new Set(sessionIds));
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'hubId', 'startsAt', 'status'])
    .where('id', 'in', ids)
    .execute();
  const texting = await lockHubs(tx, new Set(sessions.map(({ hubId }) => hubId)));
  const absent = await db
    .selectFrom('registerEntries')
    .select(['sessionId', 'subject as studentId'])
    .where('sessionId', 'in', ids)
    .where('value', '=', 'absent')
    .where('subject', 'not in', NOTE_FIELDS)
    .execute();
  const told = await db
    .selectFrom('toldAbsences')
    .selectAll()
    .where('sessionId', 'in', ids)
    .execute();

  const news = sessions.filter((it) => it.status !== 'cancelled' && isRecent(it, tx.now()));
  const newsIds = new Set(news.map(({ id }) => id));
  const untold = without(absent, told).filter((it) => newsIds.has(it.sessionId));
  const corrected = without(told, absent);

  // A hub pays for its own texts, so each that sends them is taken apart from the rest.
  const payers = new Map(sessions.map(({ id, hubId }) => [id, texting.has(hubId) ? hubId : '']));
  const payerOf = ({ sessionId }: Absence): string => payers.get(sessionId) ?? '';
  const [untoldOf, correctedOf] = [groupBy(untold, payerOf), groupBy(corrected, payerOf)];
  for (const payer of new Set(payers.values())) {
    const refId = uuid();
    const fresh = untoldOf.get(payer)?.map((it) => ({ ...it, refId })) ?? [];
    const corrections = await takeBack(tx, correctedOf.get(payer) ?? []);
    await insertAll(db, 'toldAbsences', fresh);
    const notificationIds = await notifyEach(tx, corrections, await absenceNotices(tx, fresh));
    if (payer) await queueTexts(tx, payer, notificationIds);
  }
}
