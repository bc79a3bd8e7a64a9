import type { AccessTable } from '../support/access';

export default {
  'GET /api/hubs/:id/acts': {
    allow: ['trainer', 'coordinator'],
    call: async ({ hub, parent, student }) => {
      await parent.ok('PUT', `/students/${student.id}/consents/public-projects`, {
        granted: false,
      });
      return { path: `/hubs/${hub.id}/acts` };
    },
  },
  'POST /api/hubs/:id/acts': {
    allow: ['trainer', 'coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/acts`, body: { sealed: [], isLast: true } }),
  },
} satisfies AccessTable;
