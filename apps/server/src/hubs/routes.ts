import { userSchema } from '@makerspace/domain/auth/schemas';
import { byId, listOf } from '@makerspace/domain/fields';
import {
  hubSchema,
  hubSettingsSchema,
  newStaffSchema,
  staffDutySchema,
  staffRemovalSchema,
  staffRoleParamsSchema,
} from '@makerspace/domain/hubs/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { hubFor } from '../policy';
import { addStaff, changeSettings } from './queries';
import { listDuties, readUserInHub, removeStaff } from './staff';

export function hubRoutes(api: Api, ctx: Context): void {
  api.patch(
    '/hubs/:id',
    { schema: { params: byId, body: hubSettingsSchema, response: { 200: hubSchema } } },
    async ({ actor, params, body }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return changeSettings(ctx, actor.userId, hub, body);
    },
  );

  api.get(
    '/hubs/:id/staff',
    { schema: { params: byId, response: { 200: listOf(staffDutySchema) } } },
    async ({ actor, params }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return { items: await listDuties(ctx, hub.id) };
    },
  );

  api.delete(
    '/hubs/:id/staff/:userId/:role',
    { schema: { params: staffRoleParamsSchema, querystring: staffRemovalSchema } },
    async ({ actor, params, query }, reply) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      await removeStaff(ctx, actor.userId, hub.id, params.userId, params.role, query.successorId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/hubs/:id/staff',
    { schema: { params: byId, body: newStaffSchema, response: { 201: userSchema } } },
    async ({ actor, params, body }, reply) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      const userId = await addStaff(ctx, actor.userId, hub.id, body);
      return reply.status(201).send(await readUserInHub(ctx, userId, hub.id));
    },
  );
}
