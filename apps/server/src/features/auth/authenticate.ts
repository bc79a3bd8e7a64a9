import { GRACE_MS } from '@makerspace/domain/attendance/windows';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import { problems } from '../../platform/http/problems';
import type { Actor } from '../../policy';
import { findActor } from './tokens';

export async function authenticate(ctx: Context, request: FastifyRequest): Promise<Actor> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const actor = token && (await findActor(ctx, token));
  if (!actor) throw problems.unauthorized();
  if (actor.replacedAt === null) return actor;

  const inGrace = ctx.now() - actor.replacedAt <= GRACE_MS;
  if (inGrace && request.routeOptions.config.replacedPhone) return actor;
  throw problems.device_changed();
}
