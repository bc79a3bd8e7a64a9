import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor } from '../../policy';
import { changeSettings } from './queries';

export function hubRoutes(api: Api, ctx: Context): void {
  route(api, 'PATCH /hubs/:id', async ({ actor, params, body }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return changeSettings(ctx, actor.userId, hub, body);
  });
}
