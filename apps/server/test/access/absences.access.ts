import { DAY_MS } from '@makerspace/domain/time';

import type { AccessTable } from '../support/access';
import type { TestHub } from '../support/hub';

async function apologyPath({ session, student, addSession }: TestHub) {
  const coming = await addSession(Date.parse(session.startsAt) + DAY_MS);
  return `/sessions/${coming.id}/apologies/${student.id}`;
}

export default {
  'PUT /api/sessions/:id/apologies/:studentId': {
    allow: ['parent'],
    call: async (world) => ({ path: await apologyPath(world) }),
  },
  'DELETE /api/sessions/:id/apologies/:studentId': {
    allow: ['parent'],
    async call(world) {
      const path = await apologyPath(world);
      await world.parent.ok('PUT', path);
      return { path };
    },
  },
  'GET /api/hubs/:id/absentees': {
    allow: ['coordinator', 'trainer'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/absentees` }),
  },
  'GET /api/hubs/:id/directory': {
    allow: ['coordinator', 'trainer'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/directory` }),
  },
  'PUT /api/hubs/:id/paper-consents': {
    allow: ['trainer', 'coordinator'],
    call: async ({ hub, addStudent }) => ({
      path: `/hubs/${hub.id}/paper-consents`,
      body: { studentIds: [(await addStudent({ consented: false })).id] },
    }),
  },
  'GET /api/hubs/:id/report.xlsx': {
    allow: ['coordinator'],
    call: ({ hub, course }) => ({
      path: `/hubs/${hub.id}/report.xlsx?from=${course.startDate}&to=${course.endDate}`,
    }),
  },
} satisfies AccessTable;
