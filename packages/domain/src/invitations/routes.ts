import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import {
  guestListSchema,
  invitationSchema,
  newGuestsSchema,
  newInvitationSchema,
  responseSchema,
} from './schemas';

export const INVITATION_ROUTES = {
  'POST /invitations': { body: newInvitationSchema, reply: invitationSchema, creates: true },
  'POST /sessions/:id/invitations': { body: newGuestsSchema, reply: listOf(invitationSchema) },
  'GET /sessions/:id/invitations': { reply: guestListSchema },
  'POST /invitations/:id/response': { body: responseSchema, reply: invitationSchema },
  'POST /invitations/:id/renewal': { reply: invitationSchema },
  'DELETE /invitations/:id': {},
} as const satisfies RouteTable;
