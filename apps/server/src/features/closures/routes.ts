import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor } from '../../policy';
import { closeHub, listClosures, readClosure, reopenHub } from './queries';

export function closureRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/closures', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'staff');
    return { items: await listClosures(ctx, hub.id) };
  });

  route(api, 'POST /hubs/:id/closures', async ({ actor, params, body }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return closeHub(ctx, actor.userId, hub.id, body);
  });

  route(api, 'DELETE /closures/:id', async ({ actor, params }) => {
    const closure = await readClosure(ctx, params.id);
    await hubFor(ctx, actor, closure.hubId, 'coordinator');
    return reopenHub(ctx, actor.userId, closure);
  });
}
