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
  'GET /api/hubs/:id/newcomers': onHub('newcomers'),
  'GET /api/courses/:id/blank-register': {
    allow: ['trainer', 'coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}/blank-register` }),
  },
  'POST /api/students/:id/admission': {
    allow: ['coordinator'],
    call: ({ student, course }) => ({
      path: `/students/${student.id}/admission`,
      body: { courseId: course.id },
    }),
  },
  'POST /api/students/:id/merge': {
    allow: ['coordinator'],
    call: async ({ student, addStudent }) => ({
      path: `/students/${student.id}/merge`,
      body: { intoId: (await addStudent()).id },
    }),
  },
  'PUT /api/sessions/:id/counted': {
    allow: ['coordinator'],
    call: async ({ trainer, course }, server) => {
      const item = extraClassItem(course, server.clock.now());
      await sendItems(trainer, [item]);
      return { path: `/sessions/${item.sessionId}/counted`, body: { counted: true } };
    },
  },
  'POST /api/spare-student-ids': {
    allow: 'own',
    staffOnly: true,
    call: () => ({ path: '/spare-student-ids' }),
  },
} satisfies AccessTable;
