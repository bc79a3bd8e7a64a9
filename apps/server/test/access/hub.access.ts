import type { AccessTable } from '../support/access';
import { fileBody } from '../support/client';
import { newPhone, type TestHub } from '../support/hub';

async function enrollmentPath({ coordinator, student }: TestHub) {
  const { enrollments } = await coordinator.ok('GET', `/students/${student.id}`);
  return `/enrollments/${enrollments[0].id}`;
}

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
  'PATCH /api/hubs/:id': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}`, body: { trainersSeeFeedback: true } }),
  },
  'GET /api/hubs/:id/staff': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/staff` }),
  },
  'DELETE /api/hubs/:id/staff/:userId/:role': {
    allow: ['coordinator'],
    call: ({ hub, trainer }) => ({ path: `/hubs/${hub.id}/staff/${trainer.id}/trainer` }),
  },
  'POST /api/hubs/:id/roster': {
    allow: ['coordinator'],
    call: ({ hub }) => ({
      path: `/hubs/${hub.id}/roster`,
      body: fileBody(`Phone\n${newPhone()}`, 'roster.csv'),
    }),
  },
  'GET /api/hubs/:id/id-cards': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/id-cards` }),
  },
  'GET /api/students/:id': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}` }),
  },
  'GET /api/students/:id/guardians': {
    allow: ['coordinator'],
    call: ({ student }) => ({ path: `/students/${student.id}/guardians` }),
  },
  'POST /api/students/:id/guardians': {
    allow: ['coordinator'],
    call: ({ student }) => ({
      path: `/students/${student.id}/guardians`,
      body: { phone: newPhone() },
    }),
  },
  'DELETE /api/students/:id/guardians/:userId': {
    allow: ['coordinator'],
    call: ({ student, parent }) => ({ path: `/students/${student.id}/guardians/${parent.id}` }),
  },
  'GET /api/courses/:id': {
    allow: ['trainer', 'coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}` }),
  },
  'PATCH /api/courses/:id': {
    allow: ['coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}`, body: { title: 'Circuits' } }),
  },
  'POST /api/courses/:id/weekly-sessions': {
    allow: ['coordinator'],
    call: ({ course, trainer }) => ({
      path: `/courses/${course.id}/weekly-sessions`,
      body: { weekdays: [5], startTime: '09:00', endTime: '11:00', trainerId: trainer.id },
    }),
  },
  'POST /api/courses/:id/enrollments': {
    allow: ['coordinator'],
    call: async ({ student, addCourse }) => ({
      path: `/courses/${(await addCourse()).id}/enrollments`,
      body: { studentIds: [student.id] },
    }),
  },
  'PATCH /api/enrollments/:id': {
    allow: ['coordinator'],
    call: async (world) => ({
      path: await enrollmentPath(world),
      body: { endDate: world.course.endDate },
    }),
  },
  'DELETE /api/enrollments/:id': {
    allow: ['coordinator'],
    call: async (world) => ({ path: await enrollmentPath(world) }),
  },
} satisfies AccessTable;
