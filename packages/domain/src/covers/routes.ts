import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { askSchema } from '../sessions/schemas';
import { coverRequestSchema, newCoverRequestSchema } from './schemas';

export const COVER_ROUTES = {
  'GET /cover-requests': { reply: listOf(coverRequestSchema) },
  'POST /cover-requests': { body: newCoverRequestSchema, reply: coverRequestSchema, creates: true },
  'POST /cover-requests/:id/accept': { query: askSchema, reply: coverRequestSchema },
  'POST /cover-requests/:id/withdraw': { reply: coverRequestSchema },
} as const satisfies RouteTable;
