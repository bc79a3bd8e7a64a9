import { closureOn } from '@makerspace/domain/closures/rules';
import type { Question } from '@makerspace/domain/questions';
import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf, toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { sessionProblems } from './problems';
import { closuresOf } from './queries';

/** Who changes the timetable, and what they want to be asked first. Their own act is no news to them. */
export interface Act {
  actorId: string | null;
  ask?: Question[];
  /** Someone who gets another notification of this act. */
  toldApart?: string;
}

/** Undoes the write with a question, if the act wants one about sessions that it has just placed. */
export async function askAbout(tx: Context, { ask }: Act, placed: SessionSummary[]): Promise<void> {
  const held = placed.filter(({ status }) => status !== 'cancelled');
  if (!held[0]) return;
  if (ask?.includes('hub_closed')) {
    const closure = closureOn(await closuresOf(tx, held[0].hubId), dayOf(held[0].startsAt));
    if (closure) throw sessionProblems.hub_closed({ reason: closure.reason });
  }
  if (!ask?.includes('trainer_busy')) return;
  // The other session may be at another hub, so only this one's time is given.
  const clashes = await tx.db
    .selectFrom('sessions as own')
    .innerJoin('staffRoles', 'staffRoles.userId', 'own.trainerId')
    .innerJoin('sessions as other', 'other.hubId', 'staffRoles.hubId')
    .select('own.startsAt')
    .distinct()
    .where(
      'own.id',
      'in',
      anyOf(
        tx.db,
        held.map(({ id }) => id),
      ),
    )
    .whereRef('other.id', '!=', 'own.id')
    .whereRef('other.trainerId', '=', 'own.trainerId')
    .whereRef('other.startsAt', '<', 'own.endsAt')
    .whereRef('other.endsAt', '>', 'own.startsAt')
    .where('other.status', '!=', 'cancelled')
    .orderBy('own.startsAt')
    .execute();
  if (clashes[0]) {
    throw sessionProblems.trainer_busy({
      count: clashes.length,
      startsAt: toIso(clashes[0].startsAt),
    });
  }
}
