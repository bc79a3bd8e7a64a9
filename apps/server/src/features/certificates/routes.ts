import type { Context } from '../../platform/context';
import { sendStoredFile } from '../../platform/files/send';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { childIds, courseFor, hubFor, studentFor } from '../../policy';
import { readCandidates, readCertificateCourses } from './candidates';
import { canIssue, issueFromAttendance, issueManually } from './issue';
import { certificateFor, certificatesOf, revokeCertificate, toCertificate } from './queries';

export function certificateRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /certificates', async ({ actor, query: { studentId } }) => {
    if (studentId) await studentFor(ctx, actor, studentId, 'read');
    const rows = await certificatesOf(ctx, studentId ? [studentId] : childIds(actor));
    return { items: rows.map((row) => toCertificate(ctx, actor, row)) };
  });

  route(api, 'GET /certificates/:id', async ({ actor, params }) =>
    toCertificate(ctx, actor, await certificateFor(ctx, actor, params.id, 'read')),
  );

  route(api, 'GET /certificates/:id/pdf', async (request, reply) => {
    const row = await certificateFor(ctx, request.actor, request.params.id, 'read');
    const name = `Certificate ${row.publicCode} ${row.courseTitle}`;
    return sendStoredFile(reply, ctx.files, row.pdfPath, { name, cacheControl: 'no-store' });
  });

  route(api, 'POST /certificates/:id/revoke', async ({ actor, params, body }) => {
    const row = await certificateFor(ctx, actor, params.id, 'coordinator');
    return toCertificate(ctx, actor, await revokeCertificate(ctx, actor.userId, row, body.reason));
  });

  route(api, 'GET /hubs/:id/certificate-courses', async ({ actor, params, query }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return readCertificateCourses(ctx, hub.id, query.ended);
  });

  route(api, 'GET /courses/:id/certificate-candidates', async ({ actor, params }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    return { course, canIssue: canIssue(ctx), items: await readCandidates(ctx, course) };
  });

  route(api, 'POST /courses/:id/certificates', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const order = { actorId: actor.userId, course };
    const outcomes = await issueFromAttendance(ctx, order, body.studentIds);
    return {
      results: outcomes.map(({ row, ...result }) => ({
        ...result,
        certificate: row && toCertificate(ctx, actor, row),
      })),
    };
  });

  route(api, 'POST /courses/:id/certificates/manual', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const order = { actorId: actor.userId, course, reason: body.reason };
    const row = await issueManually(ctx, order, body.studentId);
    return toCertificate(ctx, actor, row);
  });
}
