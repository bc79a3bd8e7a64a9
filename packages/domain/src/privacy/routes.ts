import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import {
  auditLineSchema,
  auditQuerySchema,
  childConsentsSchema,
  consentChoiceSchema,
  consentSummarySchema,
  dataRequestSchema,
  erasureQuerySchema,
  newDataRequestSchema,
  noticeFactsSchema,
  requestAnswerSchema,
} from './schemas';

export const PRIVACY_ROUTES = {
  'GET /privacy-notice': { reply: noticeFactsSchema, public: true },
  'GET /me/consents': { reply: listOf(childConsentsSchema) },
  'GET /students/:id/consents': { reply: consentSummarySchema },
  'PUT /students/:id/consents/taking-part': {
    body: consentChoiceSchema,
    reply: consentSummarySchema,
  },
  'PUT /students/:id/consents/paper': { body: consentChoiceSchema, reply: consentSummarySchema },
  'GET /me/data-requests': { reply: listOf(dataRequestSchema) },
  'POST /students/:id/data-requests': {
    body: newDataRequestSchema,
    reply: dataRequestSchema,
    creates: true,
  },
  'GET /hubs/:id/data-requests': { reply: listOf(dataRequestSchema) },
  'POST /data-requests/:id/answer': { body: requestAnswerSchema, reply: dataRequestSchema },
  'POST /data-requests/:id/withdraw': { reply: dataRequestSchema },
  'GET /me/export': { reply: 'file' },
  'DELETE /me': {},
  'DELETE /students/:id': { query: erasureQuerySchema },
  'GET /hubs/:id/audit-log': { query: auditQuerySchema, reply: listOf(auditLineSchema) },
} as const satisfies RouteTable;
