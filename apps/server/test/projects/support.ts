import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { fileBody } from '../support/client';
import { CANARY, makePdf, makePhoto } from './files';

export const upload = (content) => fileBody(content, `${CANARY} report.pdf`);

/** A public project of the hub's `student`, with no consent yet. */
export async function addProject(
  { trainer, student },
  { photos = 0, pdf = false, ...fields } = {},
) {
  let project = await trainer.ok('POST', '/projects', {
    studentId: student.id,
    title: 'Line follower',
    description: 'It follows a black line.',
    isPublic: true,
    ...fields,
  });
  const path = `/projects/${project.id}`;
  for (let photo = 0; photo < photos; photo++)
    project = await trainer.ok('PUT', `${path}/images/${randomUUID()}`, upload(await makePhoto()));
  if (pdf) project = await trainer.ok('PUT', `${path}/pdf`, upload(await makePdf()));
  return project;
}

export const answerConsent = (guardian, student, granted) =>
  guardian.ok('PUT', `/students/${student.id}/consents/public-projects`, { granted });

/** In the folder of a project or a child, once discarded files have been removed. */
export async function filesOnDisk(server, { id }) {
  await server.runDueJobs();
  const list = (place) => readdir(join(server.ctx.files.root, place, id)).catch(() => []);
  return [...(await list('projects')), ...(await list('students'))];
}
