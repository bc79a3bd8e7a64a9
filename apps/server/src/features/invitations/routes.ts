import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { found, sessionFor, studentFor } from '../../policy';
import { invite } from './invite';
import { readGuestList, readInvitation } from './queries';
import { respond } from './respond';

export function invitationRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /invitations', async ({ actor, body }) => {
    const session = await sessionFor(ctx, actor, body.sessionId, 'coordinator');
    const all = await invite(ctx, session.id, [body.studentId]);
    return found(all.find((it) => it.studentId === body.studentId));
  });

  route(api, 'POST /sessions/:id/invitations', async ({ actor, params, body }) => {
    const session = await sessionFor(ctx, actor, params.id, 'coordinator');
    return { items: await invite(ctx, session.id, body.studentIds) };
  });

  route(api, 'GET /sessions/:id/invitations', async ({ actor, params }) => {
    const session = await sessionFor(ctx, actor, params.id, 'staff');
    return readGuestList(ctx, session);
  });

  route(api, 'POST /invitations/:id/response', async ({ actor, params, body }) => {
    const { id, studentId } = await readInvitation(ctx, { 'invitations.id': params.id });
    const { hubId } = await studentFor(ctx, actor, studentId, 'guardian');
    return respond(ctx, actor.userId, { id, hubId }, body.status);
  });
}
