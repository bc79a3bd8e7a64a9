import { addDays, DAY_MS, dayOf } from '@makerspace/domain/time';

import type { AccessTable } from '../support/access';
import { markItem, sendItems, type TestHub } from '../support/hub';
import type { TestServer } from '../support/server';

const addSpecial = (world: TestHub, server: TestServer) =>
  world.addSession(server.clock.now() + DAY_MS, { isSpecial: true });

export default {
  'POST /api/cache/check': {
    allow: 'own',
    call: () => ({ path: '/cache/check', body: { replies: [] } }),
  },
  'GET /api/family': { allow: 'own', call: () => ({ path: '/family' }) },
  'GET /api/students/:id/calendar': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}/calendar` }),
  },
  'GET /api/students/:id/sessions': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}/sessions` }),
  },
  'PUT /api/sessions/:id/feedback': {
    allow: ['parent'],
    async call({ trainer, session, student }) {
      await sendItems(trainer, [markItem(session, student, 'present')]);
      return {
        path: `/sessions/${session.id}/feedback`,
        body: { studentId: student.id, stars: 4, note: 'Good' },
      };
    },
  },
  'PUT /api/courses/:id/feedback': {
    allow: ['parent'],
    async call({ coordinator, addCourse, student }, server) {
      const { id } = await addCourse({ endDate: addDays(dayOf(server.clock.now()), -1) });
      await coordinator.ok('POST', '/enrollments', { studentId: student.id, courseId: id });
      return { path: `/courses/${id}/feedback`, body: { studentId: student.id, stars: 4 } };
    },
  },
  'GET /api/hubs/:id/feedback': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/feedback` }),
  },
  'GET /api/hubs/:id/feedback/notes': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/feedback/notes` }),
  },
  'POST /api/invitations': {
    allow: ['coordinator'],
    async call(world, server) {
      const { id } = await addSpecial(world, server);
      return { path: '/invitations', body: { sessionId: id, studentId: world.student.id } };
    },
  },
  'POST /api/sessions/:id/invitations': {
    allow: ['coordinator'],
    async call(world, server) {
      const { id } = await addSpecial(world, server);
      return { path: `/sessions/${id}/invitations`, body: { studentIds: [world.student.id] } };
    },
  },
  'GET /api/sessions/:id/invitations': {
    allow: ['trainer', 'coordinator'],
    call: ({ session }) => ({ path: `/sessions/${session.id}/invitations` }),
  },
  'POST /api/invitations/:id/response': {
    allow: ['parent'],
    async call(world, server) {
      const session = await addSpecial(world, server);
      const about = { sessionId: session.id, studentId: world.student.id };
      const { id } = await world.coordinator.ok('POST', '/invitations', about);
      return { path: `/invitations/${id}/response`, body: { status: 'accepted' } };
    },
  },
} satisfies AccessTable;
