import { NOTICE_VERSION } from '@makerspace/domain/privacy/notice';
import { MINUTE_MS } from '@makerspace/domain/time';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { route } from '../../platform/http/route';
import { hubFor, studentFor } from '../../policy';
import { closeAccount } from './accounts';
import { readAuditLog } from './audit-log';
import { eraseChild } from './erasure';
import { exportData } from './export/archive';
import { endRequest, listHubRequests, listOwnRequests, makeRequest, requestFor } from './requests';
import { answerTakingPart, listChildConsents, summarizeConsents } from './taking-part';

const EXPORT_LIMIT = {
  max: 10,
  timeWindow: 10 * MINUTE_MS,
  keyGenerator: ({ actor }: FastifyRequest): string => actor.userId,
};

function consentRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /privacy-notice', () => ({
    version: NOTICE_VERSION,
    operatorName: ctx.config.OPERATOR_NAME ?? null,
    operatorContact: ctx.config.OPERATOR_CONTACT ?? null,
    retentionMonths: ctx.config.RETENTION_MONTHS ?? null,
  }));

  route(api, 'GET /me/consents', async ({ actor }) => ({
    items: await listChildConsents(ctx, actor.userId),
  }));

  route(api, 'GET /students/:id/consents', async ({ actor, params }) =>
    summarizeConsents(ctx, await studentFor(ctx, actor, params.id, 'staff')),
  );

  route(api, 'PUT /students/:id/consents/taking-part', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'guardian');
    await answerTakingPart(ctx, actor.userId, student, { ...body, method: 'app' });
    return summarizeConsents(ctx, student);
  });

  route(api, 'PUT /students/:id/consents/paper', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'staff');
    await answerTakingPart(ctx, actor.userId, student, { ...body, method: 'paper' });
    return summarizeConsents(ctx, student);
  });
}

function requestRoutes(api: Api, ctx: Context): void {
  route(api, 'GET /me/data-requests', async ({ actor }) => ({
    items: await listOwnRequests(ctx, actor),
  }));

  route(api, 'POST /students/:id/data-requests', async ({ actor, params, body }) => {
    const student = await studentFor(ctx, actor, params.id, 'guardian');
    return makeRequest(ctx, actor.userId, student, body);
  });

  route(api, 'GET /hubs/:id/data-requests', async ({ actor, params }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return { items: await listHubRequests(ctx, hub.id) };
  });

  route(api, 'POST /data-requests/:id/answer', async ({ actor, params, body }) =>
    endRequest(ctx, actor.userId, await requestFor(ctx, actor, params.id, 'coordinator'), body),
  );

  route(api, 'POST /data-requests/:id/withdraw', async ({ actor, params }) => {
    const request = await requestFor(ctx, actor, params.id, 'guardian');
    return endRequest(ctx, actor.userId, request, { status: 'withdrawn', answer: '' });
  });
}

export function privacyRoutes(api: Api, ctx: Context): void {
  consentRoutes(api, ctx);
  requestRoutes(api, ctx);

  route(
    api,
    'GET /me/export',
    async ({ actor }, reply) => {
      const archive = await exportData(ctx, actor);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="makerspace-data.zip"')
        .send(archive);
    },
    { exposeHeadRoute: false, config: { rateLimit: EXPORT_LIMIT } },
  );

  route(api, 'DELETE /me', async ({ actor }) => {
    await closeAccount(ctx, actor);
  });

  route(api, 'DELETE /students/:id', async ({ actor, params, query }) => {
    const student = await studentFor(ctx, actor, params.id, 'coordinator');
    await eraseChild(ctx, actor.userId, student, query.requestId);
  });

  route(api, 'GET /hubs/:id/audit-log', async ({ actor, params, query }) => {
    const hub = await hubFor(ctx, actor, params.id, 'coordinator');
    return readAuditLog(ctx, hub.id, query.before);
  });
}
