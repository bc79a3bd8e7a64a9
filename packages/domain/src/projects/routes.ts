import * as z from 'zod';

import type { RouteTable } from '../api/declare';
import { studentBadgeSchema } from '../students/schemas';
import { MAX_PUBLIC_PAGES, PICTURE_SIZES } from './limits';
import {
  avatarChoiceSchema,
  newProjectSchema,
  pdfQuerySchema,
  pieceSchema,
  portfolioQuerySchema,
  portfolioSchema,
  projectChangeSchema,
  projectSchema,
  publicConsentChoiceSchema,
  publicConsentStateSchema,
  uploadDescriptionSchema,
  uploadStateSchema,
} from './schemas';

export const PROJECT_ROUTES = {
  'POST /projects': { body: newProjectSchema, reply: projectSchema, creates: true },
  'GET /projects/:id': { reply: projectSchema },
  'PATCH /projects/:id': { body: projectChangeSchema, reply: projectSchema },
  'DELETE /projects/:id': {},
  'PUT /projects/:id/pdf': { body: 'file', reply: projectSchema },
  'PUT /projects/:id/images/:fileId': { body: 'file', reply: projectSchema },
  'DELETE /projects/:id/files/:fileId': { reply: projectSchema },
  'GET /projects/:id/pdf': { query: pdfQuerySchema, reply: 'file' },
  'GET /projects/:id/files/:fileId/:size': {
    params: { size: z.enum(PICTURE_SIZES) },
    reply: 'file',
  },
  'GET /projects/:id/files/:fileId/pages/:page': {
    params: { page: z.coerce.number().int().min(1).max(MAX_PUBLIC_PAGES) },
    reply: 'file',
  },
  'POST /students/:id/uploads/:uploadId': {
    body: uploadDescriptionSchema,
    reply: uploadStateSchema,
  },
  'PUT /students/:id/uploads/:uploadId/:offset': {
    params: { offset: z.coerce.number().int().min(0) },
    body: pieceSchema,
  },
  'GET /students/:id/projects': { query: portfolioQuerySchema, reply: portfolioSchema },
  'PUT /students/:id/consents/public-projects': {
    body: publicConsentChoiceSchema,
    reply: publicConsentStateSchema,
  },
  'PUT /students/:id/avatar': { body: avatarChoiceSchema, reply: studentBadgeSchema },
} as const satisfies RouteTable;
