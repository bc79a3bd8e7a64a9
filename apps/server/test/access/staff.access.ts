import { expect } from 'vitest';

import { issueCode } from '../../src/features/auth/codes';
import type { AccessTable } from '../support/access';
import type { Reply } from '../support/client';
import { newPhone, type TestHub } from '../support/hub';

const isEmpty = (reply: Reply) => expect(reply.body.items).toEqual([]);

const askForCover = (asker: TestHub['trainer'], session: { id: string }) =>
  asker.ok('POST', '/cover-requests', { sessionId: session.id });

export default {
  'GET /api/me': { allow: 'own', call: () => ({ path: '/me' }) },
  'PATCH /api/me': { allow: 'own', call: () => ({ path: '/me', body: { language: 'ta' } }) },
  'POST /api/sessions': {
    allow: ['coordinator'],
    call: ({ session }) => ({ path: '/sessions', body: session }),
  },
  'GET /api/sessions/:id': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: ({ session }) => ({ path: `/sessions/${session.id}` }),
  },
  'PATCH /api/sessions/:id': {
    allow: ['coordinator'],
    call: ({ session }) => ({ path: `/sessions/${session.id}`, body: { status: 'cancelled' } }),
  },
  'GET /api/sessions': {
    allow: ['trainer', 'coordinator'],
    call: ({ course }) => ({ path: `/sessions?courseId=${course.id}` }),
  },
  'GET /api/cover-requests': {
    allow: 'own',
    async call({ trainer, session }) {
      await askForCover(trainer, session);
      return { path: '/cover-requests' };
    },
    outsider: isEmpty,
  },
  'POST /api/cover-requests': {
    allow: ['trainer', 'coordinator'],
    call: ({ session }) => ({ path: '/cover-requests', body: { sessionId: session.id } }),
  },
  'POST /api/cover-requests/:id/accept': {
    allow: ['trainer', 'coordinator'],
    async call({ addStaff, addSession }) {
      const colleague = await addStaff();
      const session = await addSession(undefined, { trainerId: colleague.id });
      return { path: `/cover-requests/${(await askForCover(colleague, session)).id}/accept` };
    },
  },
  'POST /api/cover-requests/:id/withdraw': {
    allow: ['trainer', 'coordinator'],
    call: async ({ trainer, session }) => ({
      path: `/cover-requests/${(await askForCover(trainer, session)).id}/withdraw`,
    }),
  },
  'GET /api/announcements': {
    allow: 'own',
    async call({ coordinator, hub }) {
      await coordinator.ok('POST', '/announcements', { hubId: hub.id, title: 'A', body: 'B' });
      return { path: '/announcements' };
    },
    outsider: isEmpty,
  },
  'POST /api/announcements': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: '/announcements', body: { hubId: hub.id, title: 'A', body: 'B' } }),
  },
  'GET /api/notifications': {
    allow: 'own',
    async call({ coordinator, session }) {
      await coordinator.ok('PATCH', `/sessions/${session.id}`, { status: 'cancelled' });
      return { path: '/notifications' };
    },
  },
  'POST /api/notifications/read': {
    allow: 'own',
    call: ({ session }) => ({ path: '/notifications/read', body: { upTo: session.id } }),
  },
  'POST /api/me/phone/request-code': {
    allow: 'own',
    call: () => ({ path: '/me/phone/request-code', body: { phone: newPhone() } }),
  },
  'PUT /api/me/phone': {
    allow: 'own',
    async call(_, { ctx }) {
      const phone = newPhone();
      const code = await issueCode(ctx, phone, 'change_phone');
      return { path: '/me/phone', body: { phone, code } };
    },
  },
  'DELETE /api/me/phone': {
    allow: 'own',
    call: () => ({ path: '/me/phone' }),
    refusal: 'phone_required',
  },
} satisfies AccessTable;
