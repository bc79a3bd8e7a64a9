import type { ChildInvitation } from '@makerspace/domain/family/schemas';
import type { GuestList, Invitation } from '@makerspace/domain/invitations/schemas';
import { statusAt } from '@makerspace/domain/invitations/status';
import { toIso } from '@makerspace/domain/time';

import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/bulk';
import { found } from '../../policy';
import { listSessionSummaries, readSession } from '../sessions/queries';

type Filter = Partial<Record<'invitations.id' | 'sessionId' | 'studentId', string>>;

/** Each with its status as of now. */
export async function listInvitations(ctx: Context, filter: Filter): Promise<Invitation[]> {
  const rows = await ctx.db
    .selectFrom('invitations')
    .innerJoin('sessions', 'sessions.id', 'invitations.sessionId')
    .selectAll('invitations')
    .select(['startsAt', 'sessions.status as sessionStatus'])
    .where((eb) => eb.and(filter))
    .execute();
  return rows.map(({ startsAt, sessionStatus, ...row }) => ({
    ...row,
    status: statusAt(row.status, { startsAt, status: sessionStatus }, ctx.now()),
    respondedAt: row.respondedAt === null ? null : toIso(row.respondedAt),
  }));
}

export async function readInvitation(ctx: Context, filter: Filter): Promise<Invitation> {
  const [invitation] = await listInvitations(ctx, filter);
  return found(invitation);
}

export async function readGuestList(
  ctx: Context,
  { id, hubId }: { id: string; hubId: string },
): Promise<GuestList> {
  return {
    session: await readSession(ctx, id),
    invitations: await listInvitations(ctx, { sessionId: id }),
    students: await ctx.db
      .selectFrom('students')
      .select(['id', 'publicCode', 'avatarKey'])
      .where('hubId', '=', hubId)
      .orderBy('publicCode')
      .execute(),
  };
}

/** A child's invitations to sessions that are not over, earliest first. */
export async function listChildInvitations(
  ctx: Context,
  studentId: string,
): Promise<ChildInvitation[]> {
  const invitations = await listInvitations(ctx, { studentId });
  const invitationTo = new Map(invitations.map((it) => [it.sessionId, it]));
  const sessions = await listSessionSummaries(ctx, (eb) =>
    eb('sessions.id', 'in', anyOf(ctx.db, invitationTo.keys())).and('endsAt', '>', ctx.now()),
  );
  return sessions.map((session) => ({ ...found(invitationTo.get(session.id)), session }));
}
