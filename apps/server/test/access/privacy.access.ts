import { expect } from 'vitest';

import type { AccessTable } from '../support/access';
import type { TestHub } from '../support/hub';

const correction = { kind: 'correction', note: 'The avatar is wrong' };
const ask = ({ parent, student }: TestHub) =>
  parent.ok('POST', `/students/${student.id}/data-requests`, correction);

export default {
  'GET /api/privacy-notice': 'public',
  'GET /api/me/consents': { allow: 'own', call: () => ({ path: '/me/consents' }) },
  'GET /api/me/export': { allow: 'own', call: () => ({ path: '/me/export' }) },
  'DELETE /api/me': { allow: 'own', call: () => ({ path: '/me' }) },
  'POST /api/data-requests/:id/withdraw': {
    allow: ['parent'],
    call: async (world) => ({ path: `/data-requests/${(await ask(world)).id}/withdraw` }),
  },
  'GET /api/me/data-requests': {
    allow: 'own',
    async call(world) {
      await ask(world);
      return { path: '/me/data-requests' };
    },
    outsider: (reply) => expect(reply.body.items).toEqual([]),
  },
  'GET /api/students/:id/consents': {
    allow: ['trainer', 'coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}/consents` }),
  },
  'PUT /api/students/:id/consents/taking-part': {
    allow: ['parent'],
    call: ({ student }) => ({
      path: `/students/${student.id}/consents/taking-part`,
      body: { granted: true },
    }),
  },
  'PUT /api/students/:id/consents/paper': {
    allow: ['trainer', 'coordinator'],
    call: ({ student }) => ({
      path: `/students/${student.id}/consents/paper`,
      body: { granted: true, language: 'ta' },
    }),
  },
  'POST /api/students/:id/data-requests': {
    allow: ['parent'],
    call: ({ student }) => ({ path: `/students/${student.id}/data-requests`, body: correction }),
  },
  'GET /api/hubs/:id/data-requests': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/data-requests` }),
  },
  'POST /api/data-requests/:id/answer': {
    allow: ['coordinator'],
    call: async (world) => ({
      path: `/data-requests/${(await ask(world)).id}/answer`,
      body: { status: 'done' },
    }),
  },
  'DELETE /api/students/:id': {
    allow: ['coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}` }),
  },
  'GET /api/hubs/:id/audit-log': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/audit-log` }),
  },
} satisfies AccessTable;
