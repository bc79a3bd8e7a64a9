import type { AccessTable } from '../support/access';
import { newPhone } from '../support/hub';

export default {
  'POST /api/hubs/:id/staff': {
    allow: ['coordinator'],
    call: ({ hub }) => ({
      path: `/hubs/${hub.id}/staff`,
      body: { phone: newPhone(), role: 'trainer' },
    }),
  },
  'GET /api/students': { allow: 'own', call: () => ({ path: '/students' }) },
  'POST /api/students': {
    allow: ['coordinator'],
    call: ({ hub }) => ({
      path: '/students',
      body: { hubId: hub.id, guardianPhones: [newPhone()] },
    }),
  },
  'POST /api/courses': {
    allow: ['coordinator'],
    call: ({ course }) => ({ path: '/courses', body: course }),
  },
  'POST /api/enrollments': {
    allow: ['coordinator'],
    call: async ({ student, addCourse }) => ({
      path: '/enrollments',
      body: { studentId: student.id, courseId: (await addCourse()).id },
    }),
  },
} satisfies AccessTable;
