import { DAY_MS } from '@makerspace/domain/time';
import { expect } from 'vitest';

import type { AccessTable } from '../support/access';
import type { TestHub } from '../support/hub';

const CLOSURE = { from: '2027-04-13', to: '2027-04-14', reason: 'New Year' };

async function bulletinPath({ coordinator, session }: TestHub) {
  const reply = await coordinator.ok('PATCH', `/sessions/${session.id}`, { status: 'cancelled' });
  return `/bulletins/${reply.bulletinId}`;
}

async function invitationPath({ coordinator, session, student, addSession }: TestHub) {
  const special = await addSession(Date.parse(session.startsAt) + DAY_MS, { isSpecial: true });
  const guest = { sessionId: special.id, studentId: student.id };
  return `/invitations/${(await coordinator.ok('POST', '/invitations', guest)).id}`;
}

export default {
  'GET /api/hubs/:id/closures': {
    allow: ['trainer', 'coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/closures` }),
  },
  'POST /api/hubs/:id/closures': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/closures`, body: CLOSURE }),
  },
  'DELETE /api/closures/:id': {
    allow: ['coordinator'],
    call: async ({ hub, coordinator }) => ({
      path: `/closures/${(await coordinator.ok('POST', `/hubs/${hub.id}/closures`, CLOSURE)).id}`,
    }),
  },
  'PATCH /api/sessions/:id/series': {
    allow: ['coordinator'],
    call: ({ session }) => ({
      path: `/sessions/${session.id}/series`,
      body: { status: 'cancelled' },
    }),
  },
  'DELETE /api/courses/:id': {
    allow: ['coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}` }),
  },
  'POST /api/invitations/:id/renewal': {
    allow: ['coordinator'],
    call: async (world) => ({ path: `${await invitationPath(world)}/renewal` }),
  },
  'DELETE /api/invitations/:id': {
    allow: ['coordinator'],
    call: async (world) => ({ path: await invitationPath(world) }),
  },
  'GET /api/bulletins/:id': {
    allow: ['coordinator'],
    call: async (world) => ({ path: await bulletinPath(world) }),
  },
  'POST /api/bulletins/:id/texts': {
    allow: ['coordinator'],
    call: async (world) => ({ path: `${await bulletinPath(world)}/texts` }),
  },
  'GET /api/hubs/:id/texts': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/texts` }),
  },
  'GET /api/me/texts': {
    allow: 'own',
    async call({ parent, trainer }) {
      for (const owner of [parent, trainer]) await owner.ok('PUT', '/me/texts', { wanted: false });
      return { path: '/me/texts' };
    },
    owner: ({ body }) => expect(body.wanted).toBe(false),
    outsider: ({ body }) => expect(body.wanted).toBe(true),
  },
  'PUT /api/me/texts': {
    allow: 'own',
    call: () => ({ path: '/me/texts', body: { wanted: false } }),
  },
} satisfies AccessTable;
