import type { MissingRegister } from '@makerspace/domain/attendance/report-schemas';
import { MISSING_REGISTER_DAYS } from '@makerspace/domain/attendance/windows';
import { DAY_MS } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { listStaff } from '../hubs/queries';
import { listRegisters } from '../offline/records';

/** Sessions that have started and still have an unmarked child, the latest first. */
export async function listMissingRegisters(
  ctx: Context,
  hubId: string,
): Promise<MissingRegister[]> {
  const staff = await listStaff(ctx, hubId);
  const registers = await listRegisters(ctx, (eb) =>
    eb.and([
      eb('sessions.hubId', '=', hubId),
      eb.between('sessions.startsAt', ctx.now() - MISSING_REGISTER_DAYS * DAY_MS, ctx.now()),
      eb('sessions.status', '!=', 'cancelled'),
      eb('sessions.extra', 'is', null).or('sessions.extra', '=', 'counted'),
    ]),
  );
  return registers
    .map(({ roster, entries, ...session }) => ({
      session,
      trainerPhone: staff.find((member) => member.id === session.trainerId)?.phone ?? null,
      marked: roster.filter((studentId) => entries[studentId]?.value).length,
      rosterSize: roster.length,
    }))
    .filter((register) => register.marked < register.rosterSize)
    .reverse();
}
