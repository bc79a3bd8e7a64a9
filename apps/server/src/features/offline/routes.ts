import type { OpenContext } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { found, hubFor, sessionFor } from '../../policy';
import { listRegisters, readHubDetails } from './records';
import { createOfflineReader } from './updates';

export function offlineRoutes(api: Api, ctx: OpenContext): void {
  const readOfflineData = createOfflineReader(ctx);

  route(api, 'GET /offline', ({ actor, query }) =>
    readOfflineData(actor, query.cursors.split(',')),
  );

  route(api, 'GET /sessions/:id/register', async ({ actor, params }) => {
    const { id, hubId } = await sessionFor(ctx, actor, params.id, 'staff');
    const [session] = await listRegisters(ctx, (eb) => eb('sessions.id', '=', id));
    const hub = await hubFor(ctx, actor, hubId, 'staff');
    return { session: found(session), details: await readHubDetails(ctx, hub) };
  });
}
