import { endedCourse, issuedCertificate } from '../certificates/support';
import type { AccessTable } from '../support/access';

const aboutCertificate = (suffix: string, body?: object) => async (world, server) => ({
  path: `/certificates/${(await issuedCertificate(server, world)).id}${suffix}`,
  body,
});

export default {
  'GET /verify': 'public',
  'GET /verify/*': 'public',
  'POST /verify': 'public',
  'POST /verify/*': 'public',
  'GET /page-assets/*': 'public',
  'GET /api/certificates': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: ({ student }) => ({ path: `/certificates?studentId=${student.id}` }),
  },
  'GET /api/certificates/:id': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: aboutCertificate(''),
  },
  'GET /api/certificates/:id/pdf': {
    allow: ['parent', 'trainer', 'coordinator'],
    call: aboutCertificate('/pdf'),
  },
  'POST /api/certificates/:id/revoke': {
    allow: ['coordinator'],
    call: aboutCertificate('/revoke', { reason: 'Issued to the wrong student' }),
  },
  'POST /api/certificates/:id/proof': { allow: ['parent'], call: aboutCertificate('/proof') },
  'GET /api/courses/:id/certificates/pdf': {
    allow: ['coordinator'],
    call: async (world, server) => ({
      path: `/courses/${(await issuedCertificate(server, world)).courseId}/certificates/pdf`,
    }),
  },
  'POST /api/courses/:id/certificates/replace': {
    allow: ['coordinator'],
    async call(world, server) {
      const { id, courseId } = await issuedCertificate(server, world);
      return { path: `/courses/${courseId}/certificates/replace`, body: { certificateIds: [id] } };
    },
  },
  'GET /api/hubs/:id/certificate-courses': {
    allow: ['coordinator'],
    call: ({ hub }) => ({ path: `/hubs/${hub.id}/certificate-courses` }),
  },
  'GET /api/courses/:id/certificate-candidates': {
    allow: ['coordinator'],
    call: ({ course }) => ({ path: `/courses/${course.id}/certificate-candidates` }),
  },
  'POST /api/courses/:id/certificates': {
    allow: ['coordinator'],
    call: async (world, server) => ({
      path: `/courses/${(await endedCourse(server, world, ['P'])).course.id}/certificates`,
      body: { studentIds: [world.student.id] },
    }),
  },
  'POST /api/courses/:id/certificates/manual': {
    allow: ['coordinator'],
    call: ({ course, student }) => ({
      path: `/courses/${course.id}/certificates/manual`,
      body: { studentId: student.id, reason: 'Finished the project at home' },
    }),
  },
} satisfies AccessTable;
