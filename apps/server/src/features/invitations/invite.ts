import type { Invitation } from '@makerspace/domain/invitations/schemas';
import { isOpen } from '@makerspace/domain/invitations/status';
import { sessionName } from '@makerspace/domain/sessions/name';
import type { Session } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';
import { v4 as uuid } from 'uuid';

import { audit } from '../../platform/audit';
import type { Context } from '../../platform/context';
import { anyOf, insertAll } from '../../platform/db/bulk';
import { announceChange } from '../../platform/events/changes';
import { problems } from '../../platform/http/problems';
import { familyNotices, notifyEach } from '../../platform/notify';
import { isRepeat } from '../../platform/repeats';
import { writeInHub } from '../../platform/write';
import { readSession } from '../sessions/queries';
import { invitationProblems } from './problems';
import { listInvitations, readInvitation } from './queries';

type InHub = { id: string; hubId: string };

async function openSession(tx: Context, id: string): Promise<Session> {
  const session = await readSession(tx, id);
  if (!session.isSpecial) throw invitationProblems.not_special();
  if (!isOpen(session, tx.now())) throw invitationProblems.invitations_closed();
  return session;
}

async function tellGuardians(
  tx: Context,
  session: Session,
  invitations: Pick<Invitation, 'id' | 'studentId'>[],
  news: { withdrawn: true } | { description?: string } = { description: session.description },
): Promise<void> {
  const about = { ...news, courseTitle: sessionName(session), startsAt: session.startsAt };
  const notices = await familyNotices(tx, invitations, ([{ id }], publicCode) => ({
    kind: 'invitation',
    refId: id,
    values: { ...about, publicCode },
  }));
  await notifyEach(tx, notices);
  announceChange(tx, ['invitations', 'rosters'], {
    studentIds: invitations.map((it) => it.studentId),
  });
}

/**
 * Invites all of the students or none, and tells their guardians. Inviting a child again changes
 * nothing and tells nobody. `id` is the client's, for a lone invitation. Returns all of the session's.
 */
export function invite(
  ctx: Context,
  { id: sessionId, hubId }: InHub,
  studentIds: string[],
  id?: string,
): Promise<Invitation[]> {
  return writeInHub(ctx, hubId, ['invitations', 'rosters'], async (tx) => {
    const standing = await listInvitations(tx, { sessionId });
    const [earlier] = id ? await listInvitations(tx, { 'invitations.id': id }) : [];
    if (isRepeat(earlier, { sessionId, studentId: studentIds[0] })) return standing;

    const session = await openSession(tx, sessionId);
    const students = await tx.db
      .selectFrom('students')
      .select('id')
      .where('hubId', '=', hubId)
      .where('id', 'in', anyOf(tx.db, studentIds))
      .execute();
    if (students.length < new Set(studentIds).size) throw problems.not_found();

    const invited = new Set(standing.map(({ studentId }) => studentId));
    const rows = students
      .filter((student) => !invited.has(student.id))
      .map((student) => ({
        id: id ?? uuid(),
        sessionId,
        studentId: student.id,
        status: 'pending' as const,
      }));
    await insertAll(tx.db, 'invitations', rows);
    await tellGuardians(tx, session, rows);
    return listInvitations(tx, { sessionId });
  });
}

/** Asks again, in place of the earlier notice. An acceptance stands, since it may have just come. */
export function renewInvitation(ctx: Context, { id, hubId }: InHub): Promise<Invitation> {
  return writeInHub(ctx, hubId, ['invitations', 'rosters'], async (tx) => {
    const invitation = await readInvitation(tx, { 'invitations.id': id });
    const session = await openSession(tx, invitation.sessionId);
    if (invitation.status === 'accepted') return invitation;
    const open = { status: 'pending', respondedBy: null, respondedAt: null } as const;
    await tx.db.updateTable('invitations').set(open).where('id', '=', id).execute();
    await tx.db
      .deleteFrom('notifications')
      .where((eb) => eb.and({ studentId: invitation.studentId, refId: id }))
      .execute();
    await tellGuardians(tx, session, [invitation]);
    return { ...invitation, ...open };
  });
}

export function withdrawInvitation(
  ctx: Context,
  actorId: string,
  { id, hubId }: InHub,
): Promise<void> {
  return writeInHub(ctx, hubId, ['invitations', 'rosters'], async (tx) => {
    const invitation = await readInvitation(tx, { 'invitations.id': id });
    const session = await openSession(tx, invitation.sessionId);
    // Without its row, a child of the course who declined would be back on the register.
    if (invitation.status === 'declined') throw invitationProblems.invitation_declined();
    await tx.db.deleteFrom('invitations').where('id', '=', id).execute();
    await tellGuardians(tx, session, [invitation], { withdrawn: true });
    const details = { course: sessionName(session), from: dayOf(session.startsAt) };
    await audit(tx, {
      action: 'invitation_withdrawn',
      actorId,
      hubId,
      subjectId: invitation.studentId,
      details,
    });
  });
}
