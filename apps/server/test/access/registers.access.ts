import type { AccessTable } from '../support/access';

export default {
  'POST /api/spare-student-ids': { allow: 'own', call: () => ({ path: '/spare-student-ids' }) },
} satisfies AccessTable;
