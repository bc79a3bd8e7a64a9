import { ROSTER_MAX_BYTES } from '@makerspace/domain/roster/limits';

import type { Context } from '../../platform/context';
import { receiveBytes } from '../../platform/files/receive';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor } from '../../policy';
import { importRoster } from './import';

export function rosterRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /hubs/:id/roster', async (request) => {
    const { actor, params, query } = request;
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    // Held in memory only, since it has children's names.
    const bytes = await receiveBytes(request, ROSTER_MAX_BYTES);
    return importRoster(ctx, actor.userId, hub.id, bytes, query);
  });
}
