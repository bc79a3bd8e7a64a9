import { byId, listOf } from '@makerspace/domain/fields';
import { NOTICE_VERSION } from '@makerspace/domain/privacy/notice';
import {
  auditLineSchema,
  auditQuerySchema,
  childConsentsSchema,
  consentChoiceSchema,
  consentSummarySchema,
  dataRequestSchema,
  newDataRequestSchema,
  noticeFactsSchema,
  requestAnswerSchema,
} from '@makerspace/domain/privacy/schemas';
import { MINUTE_MS } from '@makerspace/domain/time';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { hubFor, studentFor } from '../policy';
import { closeAccount } from './accounts';
import { readAuditLog } from './audit-log';
import { eraseChild } from './erasure';
import { exportData } from './export/archive';
import {
  answerRequest,
  listHubRequests,
  listOwnRequests,
  makeRequest,
  requestFor,
} from './requests';
import { answerTakingPart, listChildConsents, summarizeConsents } from './taking-part';

const EXPORT_LIMIT = {
  max: 10,
  timeWindow: 10 * MINUTE_MS,
  keyGenerator: ({ actor }: FastifyRequest): string => actor.userId,
};

const requestList = { 200: listOf(dataRequestSchema) };

function consentRoutes(api: Api, ctx: Context): void {
  api.get(
    '/privacy-notice',
    { config: { public: true }, schema: { response: { 200: noticeFactsSchema } } },
    () => ({
      version: NOTICE_VERSION,
      operatorName: ctx.config.OPERATOR_NAME ?? null,
      operatorContact: ctx.config.OPERATOR_CONTACT ?? null,
      retentionMonths: ctx.config.RETENTION_MONTHS ?? null,
    }),
  );

  api.get(
    '/me/consents',
    { schema: { response: { 200: listOf(childConsentsSchema) } } },
    async ({ actor }) => ({ items: await listChildConsents(ctx, actor.userId) }),
  );

  const summary = { params: byId, response: { 200: consentSummarySchema } };
  api.get('/students/:id/consents', { schema: summary }, async ({ actor, params }) =>
    summarizeConsents(ctx, await studentFor(ctx, actor, params.id, 'staff')),
  );

  for (const [path, need, method] of [
    ['taking-part', 'guardian', 'app'],
    ['paper', 'staff', 'paper'],
  ] as const) {
    api.put(
      `/students/:id/consents/${path}`,
      { schema: { ...summary, body: consentChoiceSchema } },
      async ({ actor, params, body }) => {
        const student = await studentFor(ctx, actor, params.id, need);
        await answerTakingPart(ctx, actor.userId, student, { ...body, method });
        return summarizeConsents(ctx, student);
      },
    );
  }
}

function requestRoutes(api: Api, ctx: Context): void {
  api.get('/me/data-requests', { schema: { response: requestList } }, async ({ actor }) => ({
    items: await listOwnRequests(ctx, actor),
  }));

  api.post(
    '/students/:id/data-requests',
    { schema: { params: byId, body: newDataRequestSchema, response: { 201: dataRequestSchema } } },
    async ({ actor, params, body }, reply) => {
      const student = await studentFor(ctx, actor, params.id, 'guardian');
      return reply.status(201).send(await makeRequest(ctx, actor.userId, student, body));
    },
  );

  api.get(
    '/hubs/:id/data-requests',
    { schema: { params: byId, response: requestList } },
    async ({ actor, params }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return { items: await listHubRequests(ctx, hub.id) };
    },
  );

  api.post(
    '/data-requests/:id/answer',
    { schema: { params: byId, body: requestAnswerSchema, response: { 200: dataRequestSchema } } },
    async ({ actor, params, body }) =>
      answerRequest(ctx, actor.userId, await requestFor(ctx, actor, params.id), body),
  );
}

export function privacyRoutes(api: Api, ctx: Context): void {
  consentRoutes(api, ctx);
  requestRoutes(api, ctx);

  api.get(
    '/me/export',
    { exposeHeadRoute: false, config: { rateLimit: EXPORT_LIMIT } },
    async ({ actor }, reply) => {
      const archive = await exportData(ctx, actor);
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="makerspace-data.zip"')
        .send(archive);
    },
  );

  api.delete('/me', async ({ actor }, reply) => {
    await closeAccount(ctx, actor);
    return reply.status(204).send();
  });

  api.delete('/students/:id', { schema: { params: byId } }, async ({ actor, params }, reply) => {
    await eraseChild(ctx, actor.userId, await studentFor(ctx, actor, params.id, 'coordinator'));
    return reply.status(204).send();
  });

  api.get(
    '/hubs/:id/audit-log',
    {
      schema: {
        params: byId,
        querystring: auditQuerySchema,
        response: { 200: listOf(auditLineSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const hub = await hubFor(ctx, actor, params.id, 'coordinator');
      return readAuditLog(ctx, hub.id, query.before);
    },
  );
}
