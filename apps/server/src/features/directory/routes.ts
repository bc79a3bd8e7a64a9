import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor, isCoordinator } from '../../policy';
import { readDirectory, recordPaperForms } from './queries';

export function directoryRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/directory', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'staff');
    return { items: await readDirectory(ctx, hub.id, isCoordinator(actor, hub.id)) };
  });

  route(api, 'PUT /hubs/:id/paper-consents', async ({ actor, params, body }) => {
    const hub = await hubFor(ctx, actor, params.id, 'staff');
    return recordPaperForms(ctx, actor.userId, hub.id, body);
  });
}
