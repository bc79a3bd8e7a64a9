import type { Mark } from '@makerspace/domain/attendance/marks';

import type { Context } from '../../platform/context';
import { aboutStudent } from '../attendance/history';
import { itemsAbout, openRegisters, overrule, settle, standingFor } from '../attendance/registers';
import { saveRegisters } from '../attendance/saving';
import type { Merge } from './move';

const BEST_FIRST: Mark[] = ['present', 'late', 'excused', 'absent'];

/**
 * Joins the two histories. A child who was present under one ID was often taken for absent under
 * the other, so where both have a mark the better one stands, whichever came later.
 */
export async function moveMarks(tx: Context, { from, to, actor }: Merge): Promise<void> {
  const subject = to.id;
  const moved = await tx.db
    .updateTable('attendanceHistory')
    .set({ subject })
    .where(aboutStudent(from))
    .returning('sessionId')
    .execute();
  const registers = await openRegisters(tx, new Set(moved.map((it) => it.sessionId)), [to.hubId]);
  for (const register of registers.values()) {
    const stood = itemsAbout(register, subject).filter((item) => item.stands);
    const value = BEST_FIRST.find((mark) => stood.some((item) => item.value === mark));
    settle(register, subject);
    if (value && standingFor(register, subject)?.value !== value) {
      overrule(
        tx,
        actor,
        register,
        { subject, value },
        Math.min(register.session.startsAt, tx.now()),
      );
    }
    register.overturned.add(subject);
  }
  await saveRegisters(tx, registers.values());
}
