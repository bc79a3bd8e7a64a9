import { byId, listOf } from '@makerspace/domain/fields';
import {
  guestListSchema,
  invitationSchema,
  newGuestsSchema,
  newInvitationSchema,
  responseSchema,
} from '@makerspace/domain/invitations/schemas';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { found, sessionFor, studentFor } from '../policy';
import { invite } from './invite';
import { readGuestList, readInvitation } from './queries';
import { respond } from './respond';

export function invitationRoutes(api: Api, ctx: Context): void {
  api.post(
    '/invitations',
    { schema: { body: newInvitationSchema, response: { 201: invitationSchema } } },
    async ({ actor, body }, reply) => {
      const session = await sessionFor(ctx, actor, body.sessionId, 'coordinator');
      const all = await invite(ctx, session.id, [body.studentId]);
      return reply.status(201).send(found(all.find((it) => it.studentId === body.studentId)));
    },
  );

  api.post(
    '/sessions/:id/invitations',
    {
      schema: { params: byId, body: newGuestsSchema, response: { 200: listOf(invitationSchema) } },
    },
    async ({ actor, params, body }) => {
      const session = await sessionFor(ctx, actor, params.id, 'coordinator');
      return { items: await invite(ctx, session.id, body.studentIds) };
    },
  );

  api.get(
    '/sessions/:id/invitations',
    { schema: { params: byId, response: { 200: guestListSchema } } },
    async ({ actor, params }) => {
      const session = await sessionFor(ctx, actor, params.id, 'staff');
      return readGuestList(ctx, session);
    },
  );

  api.post(
    '/invitations/:id/response',
    { schema: { params: byId, body: responseSchema, response: { 200: invitationSchema } } },
    async ({ actor, params, body }) => {
      const { id, studentId } = await readInvitation(ctx, { 'invitations.id': params.id });
      const { hubId } = await studentFor(ctx, actor, studentId, 'guardian');
      return respond(ctx, actor.userId, { id, hubId }, body.status);
    },
  );
}
