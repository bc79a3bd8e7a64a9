import {
  announcementSchema,
  newAnnouncementSchema,
} from '@makerspace/domain/announcements/schemas';
import { listOf } from '@makerspace/domain/fields';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { hubFor, staffHubIds } from '../policy';
import { announce, listAnnouncements } from './queries';

export function announcementRoutes(api: Api, ctx: Context): void {
  api.get(
    '/announcements',
    { schema: { response: { 200: listOf(announcementSchema) } } },
    async ({ actor }) => ({ items: await listAnnouncements(ctx, staffHubIds(actor)) }),
  );

  api.post(
    '/announcements',
    { schema: { body: newAnnouncementSchema, response: { 201: announcementSchema } } },
    async ({ actor, body }, reply) => {
      await hubFor(ctx, actor, body.hubId, 'coordinator');
      return reply.status(201).send(await announce(ctx, actor.userId, body));
    },
  );
}
