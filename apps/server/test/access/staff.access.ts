import type { AccessTable } from '../support/access';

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
} satisfies AccessTable;
