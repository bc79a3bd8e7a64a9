import { randomUUID } from 'node:crypto';

import { byId, id } from '@makerspace/domain/fields';
import { MAX_UPLOAD_BYTES, PICTURE_SIZES } from '@makerspace/domain/projects/limits';
import {
  avatarChoiceSchema,
  newProjectSchema,
  portfolioSchema,
  type Project,
  projectChangeSchema,
  projectSchema,
  publicConsentChoiceSchema,
  publicConsentStateSchema,
} from '@makerspace/domain/projects/schemas';
import { studentBadgeSchema } from '@makerspace/domain/students/schemas';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Context } from '../context';
import { fileProblems } from '../files/problems';
import { receiveToDisk } from '../files/receive';
import type { Api } from '../http/api';
import { studentFor } from '../policy';
import { recordConsent } from '../privacy/consents';
import { writeInHub } from '../write';
import { changeProject, createProject, deleteFile, deleteProject } from './changes';
import { publicConsentOf } from './consent';
import { sendPdf, sendPicture } from './downloads';
import { listProjects, projectFor, readProject } from './queries';
import { attachFile, type Upload } from './uploads';

const byFile = byId.extend({ fileId: id });
const response = { 200: projectSchema };

export function projectRoutes(api: Api, ctx: Context): void {
  recordRoutes(api, ctx);
  fileRoutes(api, ctx);
  childRoutes(api, ctx);
}

function recordRoutes(api: Api, ctx: Context): void {
  api.post(
    '/projects',
    { schema: { body: newProjectSchema, response: { 201: projectSchema } } },
    async ({ actor, body }, reply) => {
      const student = await studentFor(ctx, actor, body.studentId, 'staff');
      const project = await createProject(ctx, actor.userId, student, body);
      return reply.status(201).send(await readProject(ctx, actor.userId, project));
    },
  );

  api.get('/projects/:id', { schema: { params: byId, response } }, async ({ actor, params }) =>
    readProject(ctx, actor.userId, await projectFor(ctx, actor, params.id, 'read')),
  );

  api.patch(
    '/projects/:id',
    { schema: { params: byId, body: projectChangeSchema, response } },
    async ({ actor, params, body }) => {
      const project = await projectFor(ctx, actor, params.id, 'staff');
      await changeProject(ctx, actor.userId, project, body);
      return readProject(ctx, actor.userId, project);
    },
  );

  api.delete('/projects/:id', { schema: { params: byId } }, async ({ actor, params }, reply) => {
    await deleteProject(ctx, actor.userId, await projectFor(ctx, actor, params.id, 'staff'));
    return reply.status(204).send();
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

  api.put(
    '/projects/:id/pdf',
    { config: { upload: true }, schema: { params: byId, response } },
    (request) => upload(request, request.params.id, { kind: 'pdf', id: randomUUID() }),
  );

  api.put(
    '/projects/:id/images/:fileId',
    { config: { upload: true }, schema: { params: byFile, response } },
    (request) => upload(request, request.params.id, { kind: 'image', id: request.params.fileId }),
  );

  api.delete(
    '/projects/:id/files/:fileId',
    { schema: { params: byFile, response } },
    async ({ actor, params }) => {
      const project = await projectFor(ctx, actor, params.id, 'staff');
      await deleteFile(ctx, project, params.fileId);
      return readProject(ctx, actor.userId, project);
    },
  );

  api.get('/projects/:id/pdf', { schema: { params: byId } }, async ({ actor, params }, reply) =>
    sendPdf(ctx, reply, await projectFor(ctx, actor, params.id, 'read')),
  );

  api.get(
    '/projects/:id/files/:fileId/:size',
    { schema: { params: byFile.extend({ size: z.enum(PICTURE_SIZES) }) } },
    async ({ actor, params }, reply) => {
      const project = await projectFor(ctx, actor, params.id, 'read');
      // A picture never changes, and a browser's copy serves only the token that fetched it.
      const cacheControl = 'private, max-age=604800, immutable';
      return sendPicture(ctx, reply.header('vary', 'authorization'), project, params, {
        cacheControl,
      });
    },
  );
}

function childRoutes(api: Api, ctx: Context): void {
  api.get(
    '/students/:id/projects',
    { schema: { params: byId, response: { 200: portfolioSchema } } },
    async ({ actor, params }) => {
      const student = await studentFor(ctx, actor, params.id, 'read');
      const consent = await publicConsentOf(ctx, student.id, actor.userId);
      return { student, ...consent, items: await listProjects(ctx, actor.userId, student) };
    },
  );

  api.put(
    '/students/:id/consents/public-projects',
    {
      schema: {
        params: byId,
        body: publicConsentChoiceSchema,
        response: { 200: publicConsentStateSchema },
      },
    },
    async ({ actor, params, body }) => {
      const student = await studentFor(ctx, actor, params.id, 'guardian');
      await recordConsent(ctx, actor.userId, student, {
        purpose: 'public_projects',
        method: 'app',
        ...body,
      });
      return publicConsentOf(ctx, student.id, actor.userId);
    },
  );

  api.put(
    '/students/:id/avatar',
    { schema: { params: byId, body: avatarChoiceSchema, response: { 200: studentBadgeSchema } } },
    async ({ actor, params, body }) => {
      const student = await studentFor(ctx, actor, params.id, 'read');
      await writeInHub(ctx, student.hubId, ({ db }) =>
        db.updateTable('students').set(body).where('id', '=', student.id).execute(),
      );
      return { ...student, ...body };
    },
  );
}
