import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { AccessTable } from '../support/access';
import { markItem, sendItems } from '../support/hub';

export default {
  'GET /*': 'public',
  'GET /api/health': 'public',
  'GET /api/config': 'public',
  'GET /api/openapi.json': 'public',
  'GET /api/socket': 'public',
  'POST /api/auth/request-code': 'public',
  'POST /api/auth/verify': 'public',
  'POST /api/auth/sign-out': { allow: 'own', call: () => ({ path: '/auth/sign-out' }) },
  'POST /api/attendance/batch': {
    allow: 'own',
    call: ({ session, student }) => ({
      path: '/attendance/batch',
      body: { batchId: randomUUID(), items: [markItem(session, student, 'present')] },
    }),
    outsider: ({ body }) =>
      expect(body.results).toEqual([{ status: 'rejected', reason: 'unknown_session' }]),
  },
  'GET /api/offline': { allow: 'own', call: () => ({ path: '/offline' }) },
  'GET /api/sessions/:id/register': {
    allow: ['trainer', 'coordinator'],
    call: ({ session }) => ({ path: `/sessions/${session.id}/register` }),
  },
  'GET /api/sessions/:id/attendance/history': {
    allow: ['trainer', 'coordinator'],
    call: ({ session }) => ({ path: `/sessions/${session.id}/attendance/history` }),
  },
  'GET /api/students/:id/attendance': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}/attendance` }),
  },
  'GET /api/hubs/:id/held-marks': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/held-marks` }),
  },
  'POST /api/hubs/:id/held-marks/decision': {
    allow: ['coordinator'],
    call: async ({ hub, trainer, session, addStudent }) => {
      const item = markItem(session, await addStudent({ courseId: null }), 'present');
      await sendItems(trainer, [item]);
      const body = { itemIds: [item.id], decision: 'accepted' };
      return { path: `/hubs/${hub.id}/held-marks/decision`, body };
    },
  },
  'GET /api/hubs/:id/missing-registers': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/missing-registers` }),
  },
  'GET /api/courses/:id/register': {
    allow: ['trainer', 'coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}/register` }),
  },
  'GET /api/courses/:id/register.xlsx': {
    allow: ['coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}/register.xlsx` }),
  },
} satisfies AccessTable;
