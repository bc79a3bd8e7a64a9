import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor } from '../../policy';
import { addStaff } from '../hubs/queries';
import { listDuties, readUserInHub, removeStaff } from './queries';

export function staffRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/staff', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return { items: await listDuties(ctx, hub.id) };
  });

  route(api, 'DELETE /hubs/:id/staff/:userId/:role', async ({ actor, params, query }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    await removeStaff(ctx, actor.userId, hub.id, params.userId, params.role, query);
  });

  route(api, 'POST /hubs/:id/staff', async ({ actor, params, body }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    const userId = await addStaff(ctx, actor.userId, hub.id, body);
    return readUserInHub(ctx, userId, hub.id);
  });
}
