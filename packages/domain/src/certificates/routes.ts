import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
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
} from './schemas';

export const CERTIFICATE_ROUTES = {
  'GET /certificates': { query: certificateQuerySchema, reply: listOf(certificateSchema) },
  'GET /certificates/:id': { reply: certificateSchema },
  'GET /certificates/:id/pdf': { reply: 'file' },
  'POST /certificates/:id/revoke': { body: reasonSchema, reply: certificateSchema },
  'GET /hubs/:id/certificate-courses': {
    query: certificateCoursesQuerySchema,
    reply: certificateCoursesSchema,
  },
  'GET /courses/:id/certificate-candidates': { reply: candidatesSchema },
  'POST /courses/:id/certificates': { body: issueRequestSchema, reply: issueReplySchema },
  'POST /courses/:id/certificates/manual': {
    body: manualIssueSchema,
    reply: certificateSchema,
    creates: true,
  },
} as const satisfies RouteTable;
