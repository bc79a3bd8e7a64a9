import { mayArrangeCover } from '@makerspace/domain/covers/rules';
import {
  type CoverRequest,
  coverRequestSchema,
  newCoverRequestSchema,
} from '@makerspace/domain/covers/schemas';
import { byId, listOf } from '@makerspace/domain/fields';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { problems } from '../http/problems';
import { type Actor, isCoordinator, isStaff, sessionFor, staffHubIds } from '../policy';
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
  const onOne = { schema: { params: byId, response: { 200: coverRequestSchema } } };

  api.get(
    '/cover-requests',
    { schema: { response: { 200: listOf(coverRequestSchema) } } },
    async ({ actor }) => ({ items: await listOpenCovers(ctx, staffHubIds(actor)) }),
  );

  api.post(
    '/cover-requests',
    { schema: { body: newCoverRequestSchema, response: { 201: coverRequestSchema } } },
    async ({ actor, body }, reply) => {
      const session = await sessionFor(ctx, actor, body.sessionId, 'staff');
      checkArranger(actor, session);
      return reply.status(201).send(await askForCover(ctx, actor.userId, session));
    },
  );

  api.post('/cover-requests/:id/accept', onOne, async ({ actor, params }) =>
    acceptCover(ctx, actor.userId, await coverFor(ctx, actor, params.id)),
  );

  api.post('/cover-requests/:id/withdraw', onOne, async ({ actor, params }) => {
    const cover = await coverFor(ctx, actor, params.id);
    // A requester whose session was just taken is told so, rather than that it is not theirs.
    if (cover.requestedBy !== actor.userId) checkArranger(actor, cover.session);
    return withdrawCover(ctx, cover);
  });
}
