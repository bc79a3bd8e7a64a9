import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor } from '../../policy';
import { listActs } from '../acts/reading';
import { takeReport } from './reports';

export function recoveryRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /hubs/:id/acts', async ({ actor, params, query }) => {
    const hub = await hubFor(ctx, actor, params.id, 'staff');
    return listActs(ctx, hub.id, query.after);
  });

  route(api, 'POST /hubs/:id/acts', ({ actor, params, body }) =>
    takeReport(ctx, actor, params.id, body),
  );
}
