import type { Invitation } from '@makerspace/domain/invitations/schemas';
import type { Answer } from '@makerspace/domain/invitations/status';

import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import { writeInHub } from '../../platform/write';
import { readInvitation } from './queries';

/**
 * Records an answer unless the invitation has one or has expired, and returns it as it then stands.
 * The hub's lock puts two guardians' answers, and any change to the session, in one order.
 */
export function respond(
  ctx: Context,
  guardianId: string,
  { id, hubId }: { id: string; hubId: string },
  status: Answer,
): Promise<Invitation> {
  return writeInHub(ctx, hubId, ['invitations', 'rosters'], async (tx) => {
    const current = await readInvitation(tx, { 'invitations.id': id });
    if (current.status !== 'pending') return current;
    await tx.db
      .updateTable('invitations')
      .set({ status, respondedBy: guardianId, respondedAt: tx.now() })
      .where('id', '=', id)
      .execute();
    announceChange(tx, ['invitations', 'rosters'], { studentIds: [current.studentId] });
    return readInvitation(tx, { 'invitations.id': id });
  });
}
