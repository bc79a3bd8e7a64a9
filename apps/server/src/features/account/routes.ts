import type { RateLimitOptions } from '@fastify/rate-limit';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hasNothing } from '../auth/holders';
import { readUser } from '../auth/users';
import { changePhone, sendPhoneCode } from './phone';
import { accountProblems } from './problems';

/** This is the one route that texts a number of the caller's choosing, at the operator's cost. */
const CODES_PER_ACCOUNT: RateLimitOptions = {
  max: 5,
  timeWindow: '1 hour',
  hook: 'preHandler',
  keyGenerator: (request) => request.actor.userId,
};

export function accountRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /me', ({ actor }) => readUser(ctx, actor.userId));

  route(api, 'PATCH /me', async ({ actor, body }) => {
    // The number's next holder would see it.
    if (body.email && (await hasNothing(ctx, actor.userId))) throw accountProblems.account_unused();
    const languageSetAt = body.language && ctx.now();
    await ctx.db
      .updateTable('users')
      .set({ ...body, languageSetAt })
      .where('id', '=', actor.userId)
      .execute();
    return readUser(ctx, actor.userId);
  });

  route(
    api,
    'POST /me/phone/request-code',
    ({ actor, body }) => sendPhoneCode(ctx, actor.userId, body.phone),
    { config: { rateLimit: CODES_PER_ACCOUNT } },
  );

  route(api, 'PUT /me/phone', async ({ actor, body }) => {
    await changePhone(ctx, actor, body);
    return readUser(ctx, actor.userId);
  });

  route(api, 'DELETE /me/phone', () => {
    throw accountProblems.phone_required();
  });
}
