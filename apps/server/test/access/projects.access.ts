import { randomUUID } from 'node:crypto';

import { makePdf, makePhoto } from '../projects/files';
import { addProject, upload } from '../projects/support';
import type { AccessTable } from '../support/access';

const staff = ['trainer', 'coordinator'] as const;
const readers = ['parent', ...staff] as const;

const onProject = (allow, files, make?) => ({
  allow: [...allow],
  async call(world) {
    const project = await addProject(world, files);
    const { below = '', body } = (await make?.(project)) ?? {};
    return { path: `/projects/${project.id}${below}`, body };
  },
});

const onStudent = (allow, below, body?) => ({
  allow: [...allow],
  call: ({ student }) => ({ path: `/students/${student.id}${below}`, body }),
});

export default {
  'POST /api/projects': {
    allow: [...staff],
    call: ({ student }) => ({ path: '/projects', body: { studentId: student.id, title: 'Kite' } }),
  },
  'GET /api/projects/:id': onProject(readers, {}),
  'PATCH /api/projects/:id': onProject(staff, {}, async () => ({ body: { isPublic: false } })),
  'DELETE /api/projects/:id': onProject(staff, {}),
  'PUT /api/projects/:id/pdf': onProject(staff, {}, async () => ({
    below: '/pdf',
    body: upload(await makePdf()),
  })),
  'GET /api/projects/:id/pdf': onProject(readers, { pdf: true }, async () => ({ below: '/pdf' })),
  'PUT /api/projects/:id/images/:fileId': onProject(staff, {}, async () => ({
    below: `/images/${randomUUID()}`,
    body: upload(await makePhoto()),
  })),
  'DELETE /api/projects/:id/files/:fileId': onProject(staff, { photos: 1 }, async ({ images }) => ({
    below: `/files/${images[0].id}`,
  })),
  'GET /api/projects/:id/files/:fileId/:size': onProject(
    readers,
    { photos: 1 },
    async ({ images }) => ({
      below: `/files/${images[0].id}/thumb`,
    }),
  ),
  'GET /api/projects/:id/files/:fileId/pages/:page': onProject(
    readers,
    { pdf: true },
    async ({ pdf }) => ({
      below: `/files/${pdf.id}/pages/1`,
    }),
  ),
  'POST /api/students/:id/uploads/:uploadId': onStudent(staff, `/uploads/${randomUUID()}`, {
    kind: 'pdf',
    bytes: 9,
  }),
  'PUT /api/students/:id/uploads/:uploadId/:offset': onStudent(
    staff,
    `/uploads/${randomUUID()}/0`,
    Buffer.from('%PDF-'),
  ),
  'GET /api/students/:id/projects': onStudent(readers, '/projects'),
  'PUT /api/students/:id/avatar': onStudent(readers, '/avatar', { avatarKey: 'owl' }),
  'PUT /api/students/:id/consents/public-projects': onStudent(
    ['parent'],
    '/consents/public-projects',
    {
      granted: true,
    },
  ),
  'GET /p/:publicSlug': 'public',
  'GET /p/*': 'public',
  'GET /p/:publicSlug/:rest': 'public',
  'GET /p/:publicSlug/pdf': 'public',
  'GET /p/:publicSlug/files/:fileId/:size': 'public',
} satisfies AccessTable;
