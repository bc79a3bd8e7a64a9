import { outranks } from '@makerspace/domain/attendance/rank';
import type { HeldDecision, HeldSession } from '@makerspace/domain/attendance/report-schemas';
import { v7 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf, groupBy } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { write } from '../../platform/write';
import type { Actor } from '../../policy';
import { listSessionSummaries } from '../sessions/queries';
import { type HistoryFilter, listHistory } from './history';
import { add, deviceKey, openRegisters, saveRegisters, toStanding } from './registers';

function heldIn(hubId: string): HistoryFilter {
  return (eb) =>
    eb('heldReason', 'is not', null).and(
      'sessionId',
      'in',
      eb.selectFrom('sessions').select('sessions.id').where('hubId', '=', hubId),
    );
}

/** The items that wait for a coordinator, by session, the latest session first. */
export async function listHeld(ctx: Context, hubId: string): Promise<HeldSession[]> {
  const held = await listHistory(ctx, (eb) =>
    eb.and([heldIn(hubId)(eb), eb('decision', 'is', null)]),
  );
  const heldOf = groupBy(held, (item) => item.sessionId);
  const sessions = await listSessionSummaries(ctx, (eb) =>
    eb('sessions.id', 'in', anyOf(ctx.db, heldOf.keys())),
  );
  const students = await ctx.db
    .selectFrom('students')
    .select(['id', 'publicCode', 'avatarKey'])
    .where(
      'id',
      'in',
      anyOf(
        ctx.db,
        held.flatMap((item) => item.studentId ?? []),
      ),
    )
    .execute();
  const studentOf = new Map(students.map((student) => [student.id, student]));
  return sessions.reverse().map((session) => ({
    session,
    held: (heldOf.get(session.id) ?? []).map((item) => ({
      ...item,
      student: studentOf.get(item.studentId ?? '') ?? null,
    })),
  }));
}

/**
 * Accepting writes a fresh tap of the coordinator's own, which outranks whatever stands. An item
 * that has been decided already keeps that decision. Returns how many were decided now.
 */
export function decideHeld(
  ctx: Context,
  actor: Actor,
  hubId: string,
  { itemIds, decision }: HeldDecision,
): Promise<number> {
  return write(ctx, async (tx) => {
    const named = await tx.db
      .selectFrom('attendanceHistory')
      .select('sessionId')
      .where('id', 'in', anyOf(tx.db, itemIds))
      .where(heldIn(hubId))
      .execute();
    if (named.length < new Set(itemIds).size) throw problems.not_found();
    const registers = await openRegisters(
      tx,
      named.map((item) => item.sessionId),
      new Set([hubId]),
    );
    const decided = await tx.db
      .updateTable('attendanceHistory')
      .set({ decision })
      .where('id', 'in', anyOf(tx.db, itemIds))
      .where('decision', 'is', null)
      .returningAll()
      .execute();

    // Where several are about one child, the highest-ranked is written last, and so stands.
    decided.sort((a, b) => (outranks(toStanding(a), toStanding(b)) ? 1 : -1));
    for (const { sessionId, subject, value } of decision === 'accepted' ? decided : []) {
      const register = registers.get(sessionId);
      if (!register) continue;
      const current = register.entries.get(subject);
      add(register, {
        id: uuid(),
        sessionId,
        subject,
        value,
        stamp: Math.max(tx.now(), current && !current.doubtful ? current.stamp + 1 : 0),
        fill: 0,
        doubtful: 0,
        device: deviceKey(tx, actor),
        stands: 1,
        markedBy: actor.userId,
        syncedAt: tx.now(),
        heldReason: null,
        decision: null,
        act: null,
        walkIn: 0,
        lost: 0,
        outcomeVersion: null,
      });
    }
    await saveRegisters(tx, registers.values());
    if (decided.length > 0) {
      const details = { decision, count: decided.length };
      await audit(tx, { action: 'held_marks_decided', actorId: actor.userId, hubId, details });
    }
    announceChange(tx, ['registers'], { hubId });
    return decided.length;
  });
}
