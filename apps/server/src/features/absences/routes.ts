import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor, isCoordinator } from '../../policy';
import { listAbsentees } from './absentees';

export function absenceRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/absentees', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'staff');
    return { items: await listAbsentees(ctx, hub.id, isCoordinator(actor, hub.id)) };
  });
}
