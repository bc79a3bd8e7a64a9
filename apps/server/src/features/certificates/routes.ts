import type { IssueReply } from '@makerspace/domain/certificates/schemas';

import type { Context } from '../../platform/context';
import { sendStoredFile } from '../../platform/files/send';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { type Actor, childIds, courseFor, hubFor, studentFor } from '../../policy';
import { canIssue, type Outcome } from './award';
import { readCertificateCourses, readRoll } from './candidates';
import { issueFromAttendance, issueManually, replaceCertificates } from './issue';
import { startProof } from './proofs';
import {
  certificateFor,
  certificatesOf,
  readCertificatePage,
  toCertificate,
  toHours,
} from './queries';
import { revokeCertificate } from './records';
import { printCourseFile } from './render';

export function certificateRoutes(api: Api, ctx: Context): void {
  const toReply = (actor: Actor, outcomes: Outcome[]): IssueReply => ({
    results: outcomes.map(({ row, ...result }) => ({
      ...result,
      certificate: row && toCertificate(ctx, actor, row),
    })),
  });

  route(api, 'GET /certificates', async ({ actor, query: { studentId, first, before } }) => {
    if (studentId) await studentFor(ctx, actor, studentId, 'read');
    const studentIds = studentId ? [studentId] : childIds(actor);
    const page = first
      ? await readCertificatePage(ctx, studentIds, { first, before })
      : { items: await certificatesOf(ctx, studentIds) };
    return { ...page, items: page.items.map((row) => toCertificate(ctx, actor, row)) };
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

  route(api, 'POST /certificates/:id/proof', async ({ actor, params }) =>
    startProof(ctx, actor.userId, await certificateFor(ctx, actor, params.id, 'guardian')),
  );

  route(api, 'GET /hubs/:id/certificate-courses', async ({ actor, params, query }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return readCertificateCourses(ctx, hub.id, query.ended);
  });

  route(api, 'GET /courses/:id/certificate-candidates', async ({ actor, params }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const { details, sessionCount, candidates } = await readRoll(ctx, course);
    return {
      ...{ ...details, course, sessionCount },
      hoursTaught: toHours(details.minutesTaught),
      canIssue: canIssue(ctx),
      items: [...candidates.values()],
    };
  });

  route(api, 'POST /courses/:id/certificates', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    return toReply(actor, await issueFromAttendance(ctx, { actorId: actor.userId, course }, body));
  });

  route(api, 'POST /courses/:id/certificates/manual', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const row = await issueManually(ctx, { actorId: actor.userId, course }, body);
    return toCertificate(ctx, actor, row);
  });

  route(api, 'POST /courses/:id/certificates/replace', async ({ actor, params, body }) => {
    const course = await courseFor(ctx, actor, params.id, 'coordinator');
    const order = { actorId: actor.userId, course };
    return toReply(actor, await replaceCertificates(ctx, order, body.certificateIds));
  });

  route(api, 'GET /courses/:id/certificates/pdf', async ({ actor, params }, reply) => {
    const pdf = await printCourseFile(ctx, await courseFor(ctx, actor, params.id, 'coordinator'));
    return reply
      .type('application/pdf')
      .header('content-disposition', 'inline; filename="certificates.pdf"')
      .send(pdf);
  });
}
