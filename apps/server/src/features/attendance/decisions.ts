import { outranks } from '@makerspace/domain/attendance/rank';
import type { HeldDecision, HeldDecisionReply } from '@makerspace/domain/attendance/report-schemas';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { problems } from '../../platform/http/problems';
import { writeInHub } from '../../platform/write';
import { type Actor, found } from '../../policy';
import { releaseHeldClasses } from './extra-classes';
import { openRegisters, overrule, settle, tellAuthor } from './registers';
import { saveRegisters } from './saving';

/**
 * Accepting writes a fresh tap of the coordinator's own, which outranks whatever stands. An item
 * that no longer waits keeps what became of it, and the reply says what that was.
 */
export function decideHeld(
  ctx: Context,
  actor: Actor,
  hubId: string,
  { itemIds, decision }: HeldDecision,
): Promise<HeldDecisionReply> {
  return writeInHub(ctx, hubId, ['registers'], async (tx) => {
    const wanted = new Set(itemIds);
    const named = await tx.db
      .selectFrom('attendanceHistory')
      .select('sessionId')
      .where('id', 'in', anyOf(tx.db, wanted))
      .execute();
    const sessionIds = named.map((item) => item.sessionId);
    const registers = await openRegisters(tx, sessionIds, [hubId]);
    const items = [...registers.values()]
      .flatMap((register) => [...register.items.values()].flat())
      .filter((item) => wanted.has(item.id) && item.heldReason);
    if (items.length < wanted.size) throw problems.not_found();

    // Where several are about one child, the highest-ranked is written last, and so stands.
    const waiting = items
      .filter((item) => !item.decision)
      .sort((a, b) => (outranks(a, b) ? 1 : -1));
    for (const item of waiting) item.decision = decision;
    for (const item of waiting) {
      const register = found(registers.get(item.sessionId));
      tellAuthor(register, item);
      if (decision === 'accepted' && !item.act) overrule(tx, actor, register, item, tx.now());
      else settle(register, item.subject);
    }
    if (decision === 'accepted')
      await releaseHeldClasses(
        tx,
        waiting.map((item) => item.sessionId),
      );
    await saveRegisters(tx, registers.values());
    if (waiting.length > 0) {
      const details = { decision, count: waiting.length };
      await audit(tx, { action: 'held_marks_decided', actorId: actor.userId, hubId, details });
    }
    const results = items.map((item) => ({ id: item.id, decision: item.decision ?? decision }));
    return { decided: waiting.length, results };
  });
}
