import type { Unlinking } from '@makerspace/domain/students/schemas';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { found } from '../../policy';
import { logActs } from '../acts/log';
import { dropApologies } from '../apologies/queries';
import { recordLoss } from '../auth/holders';
import { announceToTeammates, type Child, undoConsents, writeAboutChild } from '../consent/record';
import { keepHubNews } from '../inbox/siblings';

/** Ends a guardianship, and leaves whatever the guardian asked for or answered. */
export function removeGuardian(
  ctx: Context,
  actorId: string,
  child: Child,
  userId: string,
  details: { wrongNumber?: true } = {},
): Promise<void> {
  const { id: studentId, hubId } = child;
  const link = { studentId, userId };
  return writeAboutChild(ctx, child, async (tx) => {
    const { db } = tx;
    const removal = db.deleteFrom('guardianships').where((eb) => eb.and(link));
    found(await removal.returning('userId').executeTakeFirst());
    await db
      .insertInto('formerGuardians')
      .values(link)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await keepHubNews(tx, child, userId);
    // The inbox would otherwise go on showing where the child is invited, and when.
    await db
      .deleteFrom('notifications')
      .where((eb) => eb.and(link))
      .execute();
    const entry = { actorId, hubId, subjectId: studentId, details: { userId, ...details } };
    await audit(tx, { action: 'guardian_unlinked', ...entry });
    await logActs(tx, actorId, hubId, [{ kind: 'guardian_unlinked', ...link, ...details }]);
    await announceToTeammates(tx, [studentId]);
  });
}

async function reopenInvitations(tx: Context, { id, hubId }: Child, userId: string): Promise<void> {
  const answered = await tx.db
    .selectFrom('invitations')
    .innerJoin('sessions', 'sessions.id', 'invitations.sessionId')
    .select('invitations.id')
    .where((eb) => eb.and({ studentId: id, respondedBy: userId }))
    .where('startsAt', '>', tx.now())
    .execute();
  if (answered.length === 0) return;
  const ids = answered.map((invitation) => invitation.id);
  await writeInHub(tx, hubId, ['invitations', 'rosters'], () =>
    tx.db
      .updateTable('invitations')
      .set({ status: 'pending', respondedBy: null, respondedAt: null })
      .where('id', 'in', anyOf(tx.db, ids))
      .execute(),
  );
  announceChange(tx, ['invitations', 'rosters'], { studentIds: [id] });
}

async function undoStranger(tx: Context, { id, hubId }: Child, userId: string): Promise<void> {
  for (const table of ['sessionFeedback', 'courseFeedback'] as const) {
    await tx.db
      .deleteFrom(table)
      .where((eb) => eb.and({ studentId: id, parentId: userId }))
      .execute();
  }
  await undoConsents(tx, id, userId);
  announceChange(tx, ['feedback'], { hubId });
}

/** Their open requests and their answers to coming invitations lapse. A stranger's say goes whole. */
export function unlinkGuardian(
  ctx: Context,
  actorId: string,
  child: Child,
  userId: string,
  { wrongNumber }: Unlinking,
): Promise<void> {
  return writeInHub(ctx, child.hubId, ['guardians'], async (tx) => {
    await removeGuardian(tx, actorId, child, userId, wrongNumber ? { wrongNumber } : {});
    await tx.db
      .updateTable('dataRequests')
      .set({ status: 'lapsed', answeredAt: tx.now() })
      .where((eb) => eb.and({ studentId: child.id, userId, status: 'open' }))
      .execute();
    await reopenInvitations(tx, child, userId);
    await dropApologies(tx, child, userId);
    if (wrongNumber) await undoStranger(tx, child, userId);
    await recordLoss(tx, [userId]);
  });
}
