import { randomUUID } from 'node:crypto';

import { MAX_PIECE_BYTES, MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import type { Project } from '@makerspace/domain/projects/schemas';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import { fileProblems } from '../../platform/files/problems';
import { receiveToDisk } from '../../platform/files/receive';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { studentFor } from '../../policy';
import { changeProject } from './changes';
import { sendPagePicture, sendPdf, sendPicture } from './downloads';
import { projectFor, readProject } from './queries';
import { advanceUpload, stagePiece } from './staging';
import { attachFile, type Upload } from './uploads';

export async function fileRoutes(api: Api, ctx: Context): Promise<void> {
  wholeFileRoutes(api, ctx);
  downloadRoutes(api, ctx);
  await api.register(async (pieces: Api) => pieceRoutes(pieces, ctx));
}

function wholeFileRoutes(api: Api, ctx: Context): void {
  async function upload(
    request: FastifyRequest,
    projectId: string,
    file: Pick<Upload, 'kind' | 'id'>,
  ): Promise<Project> {
    await projectFor(ctx, request.actor, projectId, 'staff');
    await attachFile(ctx, projectId, {
      ...file,
      receive: (path) => receiveToDisk(request, MAX_UPLOAD_BYTES, path),
      checkStillWanted() {
        if (request.socket.destroyed) throw fileProblems.file_incomplete();
      },
    });
    return readProject(ctx, request.actor, projectId);
  }

  route(api, 'PUT /projects/:id/pdf', (request) =>
    upload(request, request.params.id, { kind: 'pdf', id: randomUUID() }),
  );

  route(api, 'PUT /projects/:id/images/:fileId', (request) =>
    upload(request, request.params.id, { kind: 'image', id: request.params.fileId }),
  );

  route(api, 'DELETE /projects/:id/files/:fileId', async ({ actor, params }) => {
    const project = await projectFor(ctx, actor, params.id, 'staff');
    await changeProject(ctx, actor.userId, project, { removedIds: [params.fileId] });
    return readProject(ctx, actor, project.id);
  });
}

function pieceRoutes(api: Api, ctx: Context): void {
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  route(
    api,
    'PUT /students/:id/uploads/:uploadId/:offset',
    async ({ actor, params, body }) => {
      const { id: studentId } = await studentFor(ctx, actor, params.id, 'staff');
      await stagePiece(ctx, { studentId, id: params.uploadId }, params.offset, body);
    },
    { bodyLimit: MAX_PIECE_BYTES },
  );

  route(api, 'POST /students/:id/uploads/:uploadId', async ({ actor, params, body }) => {
    const { id: studentId } = await studentFor(ctx, actor, params.id, 'staff');
    return advanceUpload(ctx, { studentId, id: params.uploadId }, body);
  });
}

/** The app keeps its own copies, which it can drop when access is lost, so a browser keeps none. */
function downloadRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /projects/:id/pdf', async ({ actor, params, query }, reply) => {
    const project = await projectFor(ctx, actor, params.id, 'read');
    return sendPdf(ctx, reply, project, query.copy ?? 'whole');
  });

  route(api, 'GET /projects/:id/files/:fileId/:size', async ({ actor, params }, reply) =>
    sendPicture(ctx, reply, await projectFor(ctx, actor, params.id, 'read'), params),
  );

  route(api, 'GET /projects/:id/files/:fileId/pages/:page', async ({ actor, params }, reply) =>
    sendPagePicture(ctx, reply, await projectFor(ctx, actor, params.id, 'read'), params),
  );
}
