import {
  accountChangeSchema,
  newPhoneSchema,
  phoneChangeSchema,
  phoneCodeSentSchema,
} from '@makerspace/domain/account/schemas';
import { userSchema } from '@makerspace/domain/auth/schemas';
import type { RateLimitOptions } from '@fastify/rate-limit';

import { readUser } from '../auth/users';
import type { Context } from '../context';
import type { Api } from '../http/api';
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
  const response = { 200: userSchema };

  api.get('/me', { schema: { response } }, ({ actor }) => readUser(ctx, actor.userId));

  api.patch('/me', { schema: { body: accountChangeSchema, response } }, async ({ actor, body }) => {
    await ctx.db.updateTable('users').set(body).where('id', '=', actor.userId).execute();
    return readUser(ctx, actor.userId);
  });

  api.post(
    '/me/phone/request-code',
    {
      config: { rateLimit: CODES_PER_ACCOUNT },
      schema: { body: newPhoneSchema, response: { 200: phoneCodeSentSchema } },
    },
    ({ actor, body }) => sendPhoneCode(ctx, actor.userId, body.phone),
  );

  api.put(
    '/me/phone',
    { schema: { body: phoneChangeSchema, response } },
    async ({ actor, body }) => {
      await changePhone(ctx, actor, body);
      return readUser(ctx, actor.userId);
    },
  );

  api.delete('/me/phone', () => {
    throw accountProblems.phone_required();
  });
}
