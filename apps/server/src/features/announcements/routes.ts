import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor, staffHubIds } from '../../policy';
import { announce, listAnnouncements } from './queries';

export function announcementRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /announcements', async ({ actor }) => ({
    items: await listAnnouncements(ctx, staffHubIds(actor)),
  }));

  route(api, 'POST /announcements', async ({ actor, body }) => {
    await hubFor(ctx, actor, body.hubId, 'coordinator');
    return announce(ctx, actor.userId, body);
  });
}
