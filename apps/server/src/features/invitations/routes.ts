import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { type Actor, found, type Need, sessionFor, studentFor } from '../../policy';
import { invite, renewInvitation, withdrawInvitation } from './invite';
import { readGuestList, readInvitation } from './queries';
import { respond } from './respond';

async function invitationFor(
  ctx: Context,
  actor: Actor,
  id: string,
  need: Need,
): Promise<{ id: string; hubId: string }> {
  const { studentId } = await readInvitation(ctx, { 'invitations.id': id });
  return { id, hubId: (await studentFor(ctx, actor, studentId, need)).hubId };
}

export function invitationRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /invitations', async ({ actor, body }) => {
    const session = await sessionFor(ctx, actor, body.sessionId, 'coordinator');
    const all = await invite(ctx, session, [body.studentId], body.id);
    return found(all.find((it) => it.studentId === body.studentId));
  });

  route(api, 'POST /sessions/:id/invitations', async ({ actor, params, body }) => {
    const session = await sessionFor(ctx, actor, params.id, 'coordinator');
    return { items: await invite(ctx, session, body.studentIds) };
  });

  route(api, 'GET /sessions/:id/invitations', async ({ actor, params }) => {
    const session = await sessionFor(ctx, actor, params.id, 'staff');
    return readGuestList(ctx, session);
  });

  route(api, 'POST /invitations/:id/response', async ({ actor, params, body }) =>
    respond(ctx, actor.userId, await invitationFor(ctx, actor, params.id, 'guardian'), body.status),
  );

  route(api, 'POST /invitations/:id/renewal', async ({ actor, params }) =>
    renewInvitation(ctx, await invitationFor(ctx, actor, params.id, 'coordinator')),
  );

  route(api, 'DELETE /invitations/:id', async ({ actor, params }) => {
    await withdrawInvitation(
      ctx,
      actor.userId,
      await invitationFor(ctx, actor, params.id, 'coordinator'),
    );
  });
}
