import {
  candidatesSchema,
  certificateCoursesQuerySchema,
  certificateCoursesSchema,
  certificateQuerySchema,
  certificateSchema,
  issueReplySchema,
  issueRequestSchema,
  manualIssueSchema,
  reasonSchema,
} from '@makerspace/domain/certificates/schemas';
import { byId, listOf } from '@makerspace/domain/fields';

import type { Context } from '../context';
import { sendStoredFile } from '../files/send';
import type { Api } from '../http/api';
import { childIds, courseFor, hubFor, studentFor } from '../policy';
import { readCandidates, readCertificateCourses } from './candidates';
import { canIssue, issueFromAttendance, issueManually } from './issue';
import { certificateFor, certificatesOf, revokeCertificate, toCertificate } from './queries';

export function certificateRoutes(api: Api, ctx: Context): void {
  api.get(
    '/certificates',
    {
      schema: { querystring: certificateQuerySchema, response: { 200: listOf(certificateSchema) } },
    },
    async ({ actor, query: { studentId } }) => {
      if (studentId) await studentFor(ctx, actor, studentId, 'read');
      const rows = await certificatesOf(ctx, studentId ? [studentId] : childIds(actor));
      return { items: rows.map((row) => toCertificate(ctx, actor, row)) };
    },
  );

  api.get(
    '/certificates/:id',
    { schema: { params: byId, response: { 200: certificateSchema } } },
    async ({ actor, params }) =>
      toCertificate(ctx, actor, await certificateFor(ctx, actor, params.id, 'read')),
  );

  api.get('/certificates/:id/pdf', { schema: { params: byId } }, async (request, reply) => {
    const row = await certificateFor(ctx, request.actor, request.params.id, 'read');
    const name = `Certificate ${row.publicCode} ${row.courseTitle}`;
    return sendStoredFile(reply, ctx.files, row.pdfPath, { name, cacheControl: 'no-store' });
  });

  api.post(
    '/certificates/:id/revoke',
    { schema: { params: byId, body: reasonSchema, response: { 200: certificateSchema } } },
    async ({ actor, params, body }) => {
      const row = await certificateFor(ctx, actor, params.id, 'coordinator');
      return toCertificate(
        ctx,
        actor,
        await revokeCertificate(ctx, actor.userId, row, body.reason),
      );
    },
  );

  api.get(
    '/hubs/:id/certificate-courses',
    {
      schema: {
        params: byId,
        querystring: certificateCoursesQuerySchema,
        response: { 200: certificateCoursesSchema },
      },
    },
    async ({ actor, params, query }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return readCertificateCourses(ctx, hub.id, query.ended);
    },
  );

  api.get(
    '/courses/:id/certificate-candidates',
    { schema: { params: byId, response: { 200: candidatesSchema } } },
    async ({ actor, params }) => {
      const course = await courseFor(ctx, actor, params.id, 'coordinator');
      return { course, canIssue: canIssue(ctx), items: await readCandidates(ctx, course) };
    },
  );

  api.post(
    '/courses/:id/certificates',
    { schema: { params: byId, body: issueRequestSchema, response: { 200: issueReplySchema } } },
    async ({ actor, params, body }) => {
      const course = await courseFor(ctx, actor, params.id, 'coordinator');
      const order = { actorId: actor.userId, course };
      const outcomes = await issueFromAttendance(ctx, order, body.studentIds);
      return {
        results: outcomes.map(({ row, ...result }) => ({
          ...result,
          certificate: row && toCertificate(ctx, actor, row),
        })),
      };
    },
  );

  api.post(
    '/courses/:id/certificates/manual',
    { schema: { params: byId, body: manualIssueSchema, response: { 201: certificateSchema } } },
    async ({ actor, params, body }, reply) => {
      const course = await courseFor(ctx, actor, params.id, 'coordinator');
      const order = { actorId: actor.userId, course, reason: body.reason };
      const row = await issueManually(ctx, order, body.studentId);
      return reply.status(201).send(toCertificate(ctx, actor, row));
    },
  );
}
