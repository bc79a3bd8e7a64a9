import { byId } from '@makerspace/domain/fields';
import { ROSTER_MAX_BYTES } from '@makerspace/domain/roster/limits';
import { rosterQuerySchema, rosterResultSchema } from '@makerspace/domain/roster/schemas';

import type { Context } from '../context';
import { receiveBytes } from '../files/receive';
import type { Api } from '../http/api';
import { hubFor } from '../policy';
import { importRoster } from './import';

export function rosterRoutes(api: Api, ctx: Context): void {
  api.post(
    '/hubs/:id/roster',
    {
      config: { upload: true },
      schema: {
        params: byId,
        querystring: rosterQuerySchema,
        response: { 200: rosterResultSchema },
      },
    },
    async (request) => {
      const { actor, params, query } = request;
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      // Held in memory only, since it has children's names.
      const bytes = await receiveBytes(request, ROSTER_MAX_BYTES);
      return importRoster(ctx, actor.userId, hub.id, bytes, query);
    },
  );
}
