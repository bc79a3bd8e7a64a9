import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import {
  candidatesSchema,
  certificateCoursesQuerySchema,
  certificateCoursesSchema,
  certificateQuerySchema,
  certificateSchema,
  holderProofSchema,
  issueReplySchema,
  issueRequestSchema,
  manualIssueSchema,
  reasonSchema,
  replaceRequestSchema,
} from './schemas';

export const CERTIFICATE_ROUTES = {
  'GET /certificates': { query: certificateQuerySchema, reply: listOf(certificateSchema) },
  'GET /certificates/:id': { reply: certificateSchema },
  'GET /certificates/:id/pdf': { reply: 'file' },
  'POST /certificates/:id/revoke': { body: reasonSchema, reply: certificateSchema },
  'POST /certificates/:id/proof': { reply: holderProofSchema },
  'GET /hubs/:id/certificate-courses': {
    query: certificateCoursesQuerySchema,
    reply: certificateCoursesSchema,
  },
  'GET /courses/:id/certificate-candidates': { reply: candidatesSchema },
  'POST /courses/:id/certificates': { body: issueRequestSchema, reply: issueReplySchema },
  'GET /courses/:id/certificates/pdf': { reply: 'file' },
  'POST /courses/:id/certificates/replace': { body: replaceRequestSchema, reply: issueReplySchema },
  'POST /courses/:id/certificates/manual': {
    body: manualIssueSchema,
    reply: certificateSchema,
    creates: true,
  },
} as const satisfies RouteTable;
