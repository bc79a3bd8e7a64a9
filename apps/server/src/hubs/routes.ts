import { userSchema } from '@makerspace/domain/auth/schemas';
import { byId } from '@makerspace/domain/fields';
import { newStaffSchema } from '@makerspace/domain/hubs/schemas';

import { readUser } from '../auth/users';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { hubFor } from '../policy';
import { addStaff } from './queries';

export function hubRoutes(api: Api, ctx: Context): void {
  api.post(
    '/hubs/:id/staff',
    { schema: { params: byId, body: newStaffSchema, response: { 201: userSchema } } },
    async ({ actor, params, body }, reply) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      const user = await readUser(ctx, await addStaff(ctx, actor.userId, hub.id, body));
      // A coordinator learns only what the account is in this hub.
      const staffRoles = user.staffRoles.filter((held) => held.hubId === hub.id);
      return reply.status(201).send({
        ...user,
        email: null,
        activeDeviceId: null,
        staffRoles,
        hubIds: [hub.id],
        roles: staffRoles.map((held) => held.role),
      });
    },
  );
}
