import { randomUUID } from 'node:crypto';

import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import type { Project } from '@makerspace/domain/projects/schemas';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import { announceChange } from '../../platform/events/changes';
import { fileProblems } from '../../platform/files/problems';
import { receiveToDisk } from '../../platform/files/receive';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { writeInHub } from '../../platform/write';
import { studentFor } from '../../policy';
import { publicConsentOf } from '../consent/public-pages';
import { recordConsent } from '../consent/record';
import { changeProject, createProject, deleteFile, deleteProject } from './changes';
import { sendPdf, sendPicture } from './downloads';
import { listProjects, projectFor, readProject } from './queries';
import { attachFile, type Upload } from './uploads';

export function projectRoutes(api: Api, ctx: Context): void {
  recordRoutes(api, ctx);
  fileRoutes(api, ctx);
  childRoutes(api, ctx);
}

function recordRoutes(api: Api, ctx: Context): void {
  route(api, 'POST /projects', async ({ actor, body }) => {
    const student = await studentFor(ctx, actor, body.studentId, 'staff');
    const project = await createProject(ctx, actor.userId, student, body);
    return readProject(ctx, actor.userId, project);
  });

  route(api, 'GET /projects/:id', async ({ actor, params }) =>
    readProject(ctx, actor.userId, await projectFor(ctx, actor, params.id, 'read')),
  );

  route(api, 'PATCH /projects/:id', async ({ actor, params, body }) => {
    const project = await projectFor(ctx, actor, params.id, 'staff');
    await changeProject(ctx, actor.userId, project, body);
    return readProject(ctx, actor.userId, project);
  });

  route(api, 'DELETE /projects/:id', async ({ actor, params }) => {
    await deleteProject(ctx, actor.userId, await projectFor(ctx, actor, params.id, 'staff'));
  });
}

function fileRoutes(api: Api, ctx: Context): void {
  async function upload(
    request: FastifyRequest,
    projectId: string,
    file: Pick<Upload, 'kind' | 'id'>,
  ): Promise<Project> {
    const project = await projectFor(ctx, request.actor, projectId, 'staff');
    await attachFile(ctx, project, {
      ...file,
      receive: (path) => receiveToDisk(request, MAX_UPLOAD_BYTES, path),
      checkStillWanted() {
        if (request.socket.destroyed) throw fileProblems.file_incomplete();
      },
    });
    return readProject(ctx, request.actor.userId, project);
  }

  route(api, 'PUT /projects/:id/pdf', (request) =>
    upload(request, request.params.id, { kind: 'pdf', id: randomUUID() }),
  );

  route(api, 'PUT /projects/:id/images/:fileId', (request) =>
    upload(request, request.params.id, { kind: 'image', id: request.params.fileId }),
  );

  route(api, 'DELETE /projects/:id/files/:fileId', async ({ actor, params }) => {
    const project = await projectFor(ctx, actor, params.id, 'staff');
    await deleteFile(ctx, project, params.fileId);
    return readProject(ctx, actor.userId, project);
  });

  route(api, 'GET /projects/:id/pdf', async ({ actor, params }, reply) =>
    sendPdf(ctx, reply, await projectFor(ctx, actor, params.id, 'read')),
  );

  route(api, 'GET /projects/:id/files/:fileId/:size', async ({ actor, params }, reply) => {
    const project = await projectFor(ctx, actor, params.id, 'read');
    // A picture never changes, and a browser's copy serves only the token that fetched it.
    const cacheControl = 'private, max-age=604800, immutable';
    return sendPicture(ctx, reply.header('vary', 'authorization'), project, params, {
      cacheControl,
    });
  });
}

function childRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /students/:id/projects', async ({ actor, params }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    const consent = await publicConsentOf(ctx, student.id, actor.userId);
    return { student, ...consent, items: await listProjects(ctx, actor.userId, student) };
  });

  route(api, 'PUT /students/:id/consents/public-projects', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'guardian');
    await recordConsent(ctx, actor.userId, student, {
      purpose: 'public_projects',
      method: 'app',
      ...body,
    });
    return publicConsentOf(ctx, student.id, actor.userId);
  });

  route(api, 'PUT /students/:id/avatar', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'read');
    await writeInHub(ctx, student.hubId, ['students'], ({ db }) =>
      db.updateTable('students').set(body).where('id', '=', student.id).execute(),
    );
    announceChange(ctx, ['students'], { studentIds: [student.id] });
    return { ...student, ...body };
  });
}
