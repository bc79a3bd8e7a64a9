import { mayArrangeCover } from '@makerspace/domain/covers/rules';
import type { CoverRequest } from '@makerspace/domain/covers/schemas';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { problems } from '../../platform/http/problems';
import { route } from '../../platform/http/route';
import { type Actor, isCoordinator, isStaff, sessionFor, staffHubIds } from '../../policy';
import { acceptCover, askForCover, withdrawCover } from './changes';
import { listOpenCovers, readCover } from './queries';

async function coverFor(ctx: Context, actor: Actor, id: string): Promise<CoverRequest> {
  const cover = await readCover(ctx, id);
  if (!isStaff(actor, cover.session.hubId)) throw problems.not_found();
  return cover;
}

function checkArranger(actor: Actor, session: { hubId: string; trainerId: string }): void {
  const member = { id: actor.userId, isCoordinator: isCoordinator(actor, session.hubId) };
  if (!mayArrangeCover(session, member)) throw problems.forbidden();
}

export function coverRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /cover-requests', async ({ actor }) => ({
    items: await listOpenCovers(ctx, staffHubIds(actor)),
  }));

  route(api, 'POST /cover-requests', async ({ actor, body }) => {
    const session = await sessionFor(ctx, actor, body.sessionId, 'staff');
    checkArranger(actor, session);
    return askForCover(ctx, actor.userId, session, body.id);
  });

  route(api, 'POST /cover-requests/:id/accept', async ({ actor, params, query }) =>
    acceptCover(ctx, { actorId: actor.userId, ...query }, await coverFor(ctx, actor, params.id)),
  );

  route(api, 'POST /cover-requests/:id/withdraw', async ({ actor, params }) => {
    const cover = await coverFor(ctx, actor, params.id);
    // A requester whose session was just taken is told so, rather than that it is not theirs.
    if (cover.requestedBy !== actor.userId) checkArranger(actor, cover.session);
    return withdrawCover(ctx, actor.userId, cover);
  });
}
