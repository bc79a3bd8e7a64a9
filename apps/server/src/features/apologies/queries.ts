import { takesApologies } from '@makerspace/domain/absences/rules';
import type { Apology } from '@makerspace/domain/absences/schemas';
import { dayOf } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import type { Child } from '../consent/record';
import { readSession } from '../sessions/queries';
import { expectedAt } from '../sessions/rosters';
import { apologyProblems } from './problems';

/** Who has an apology for each session. One is sent for a day, and does not follow a move to another. */
export async function apologiesAt(
  { db }: Context,
  sessions: { id: string; startsAt: string }[],
): Promise<(sessionId: string) => string[]> {
  const startOf = new Map(sessions.map(({ id, startsAt }) => [id, startsAt]));
  const sent = await db
    .selectFrom('apologies')
    .select(['sessionId', 'studentId', 'day'])
    .where('sessionId', 'in', anyOf(db, startOf.keys()))
    .execute();
  const standing = sent.filter(({ sessionId, day }) => day === dayOf(startOf.get(sessionId) ?? 0));
  const standingAt = groupBy(standing, (it) => it.sessionId);
  return (sessionId) => (standingAt.get(sessionId) ?? []).map((it) => it.studentId).sort();
}

/** A child's guardians share one apology, which any of them can take back. A repeat changes nothing. */
export function setApology(
  ctx: Context,
  sentBy: string,
  hubId: string,
  apology: Apology,
): Promise<Apology> {
  const { sessionId, studentId, hasApology } = apology;
  return writeInHub(ctx, hubId, ['rosters'], async (tx) => {
    const session = await readSession(tx, sessionId);
    const stands = (await apologiesAt(tx, [session]))(sessionId).includes(studentId);
    if (stands === hasApology) return apology;
    if (!takesApologies(session, tx.now())) throw apologyProblems.apologies_closed();
    const expected = (await expectedAt(tx, [session])).get(sessionId);
    if (!expected?.has(studentId)) throw apologyProblems.not_expected();

    await tx.db
      .deleteFrom('apologies')
      .where((eb) => eb.and({ sessionId, studentId }))
      .execute();
    if (hasApology) {
      const row = { sessionId, studentId, sentBy, sentAt: tx.now(), day: dayOf(session.startsAt) };
      await tx.db.insertInto('apologies').values(row).execute();
    }
    announceChange(tx, ['rosters'], { studentIds: [studentId] });
    return apology;
  });
}

/** An unlinked guardian's apologies for coming sessions lapse. Call it under the hub's lock. */
export async function dropApologies(tx: Context, child: Child, sentBy: string): Promise<void> {
  const { db } = tx;
  const dropped = await db
    .deleteFrom('apologies')
    .where((eb) => eb.and({ studentId: child.id, sentBy }))
    .where(
      (eb) => eb.selectFrom('sessions').select('startsAt').whereRef('id', '=', 'sessionId'),
      '>',
      tx.now(),
    )
    .returning('sessionId')
    .execute();
  if (dropped.length > 0)
    announceChange(tx, ['rosters'], { hubId: child.hubId, studentIds: [child.id] });
}

/** For a guardian's archive, so without who sent each. */
export function exportApologies({ db }: Context, studentId: string): Promise<object[]> {
  return db
    .selectFrom('apologies')
    .innerJoin('sessions', 'sessions.id', 'apologies.sessionId')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['title as course', 'day', 'sentAt'])
    .where('studentId', '=', studentId)
    .orderBy('day')
    .execute();
}
