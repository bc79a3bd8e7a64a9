import { userSchema } from '@makerspace/domain/auth/schemas';

import { readUser } from '../auth/users';
import type { Context } from '../context';
import type { Api } from '../http/api';

export function accountRoutes(api: Api, ctx: Context): void {
  api.get('/me', { schema: { response: { 200: userSchema } } }, ({ actor }) =>
    readUser(ctx, actor.userId),
  );

  api.patch(
    '/me',
    { schema: { body: userSchema.pick({ language: true }), response: { 200: userSchema } } },
    async ({ actor, body }) => {
      await ctx.db.updateTable('users').set(body).where('id', '=', actor.userId).execute();
      return readUser(ctx, actor.userId);
    },
  );
}
