import type { AccessTable } from '../support/access';
import { sendItems } from '../support/hub';
import { extraClassItem } from '../support/items';

const onHub = (below: string, allow = ['coordinator']) => ({
  allow,
  call: ({ hub }) => ({ path: `/hubs/${hub.id}/${below}` }),
});

export default {
  'GET /api/hubs/:id/outcomes': onHub('outcomes', ['trainer', 'coordinator']),
  'GET /api/hubs/:id/reviews': onHub('reviews'),
  'GET /api/hubs/:id/extra-classes': onHub('extra-classes'),
  'PUT /api/sessions/:id/counted': {
    allow: ['coordinator'],
    call: async ({ trainer, course }, server) => {
      const item = extraClassItem(course, server.clock.now());
      await sendItems(trainer, [item]);
      return { path: `/sessions/${item.sessionId}/counted`, body: { counted: true } };
    },
  },
  'POST /api/spare-student-ids': { allow: 'own', call: () => ({ path: '/spare-student-ids' }) },
} satisfies AccessTable;
