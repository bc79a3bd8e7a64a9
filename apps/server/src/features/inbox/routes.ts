import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { markRead, readInbox } from './queries';

export function inboxRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /notifications', ({ actor, query }) => readInbox(ctx, actor, query.before));

  route(api, 'POST /notifications/read', async ({ actor, body }) => {
    await markRead(ctx, actor.userId, body);
  });
}
