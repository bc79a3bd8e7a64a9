import type { Context } from '../../platform/context';
import type { BulletinRow } from '../../platform/db/tables/texts';
import type { Api } from '../../platform/http/api';
import { problems } from '../../platform/http/problems';
import { route } from '../../platform/http/route';
import { type Actor, hubFor, isCoordinator } from '../../policy';
import { readBulletin, reportOn, textBulletin } from './bulletins';
import { chooseTexts, readHubTexts, readTextSetting } from './queries';

async function bulletinFor(ctx: Context, actor: Actor, id: string): Promise<BulletinRow> {
  const bulletin = await readBulletin(ctx, id);
  if (!isCoordinator(actor, bulletin.hubId)) throw problems.not_found();
  return bulletin;
}

export function textRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /bulletins/:id', async ({ actor, params }) =>
    reportOn(ctx, (await bulletinFor(ctx, actor, params.id)).id),
  );

  route(api, 'POST /bulletins/:id/texts', async ({ actor, params }) =>
    textBulletin(ctx, actor.userId, await bulletinFor(ctx, actor, params.id)),
  );

  route(api, 'GET /hubs/:id/texts', async ({ actor, params }) =>
    readHubTexts(ctx, (await hubFor(ctx, actor, params.id, 'coordinator')).id),
  );

  route(api, 'GET /me/texts', ({ actor }) => readTextSetting(ctx, actor.userId));

  route(api, 'PUT /me/texts', async ({ actor, body }) => {
    await chooseTexts(ctx, actor.userId, body.wanted);
    return readTextSetting(ctx, actor.userId);
  });
}
