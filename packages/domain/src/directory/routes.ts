import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { directoryEntrySchema, paperFormsReplySchema, paperFormsSchema } from './schemas';

export const DIRECTORY_ROUTES = {
  'GET /hubs/:id/directory': { reply: listOf(directoryEntrySchema) },
  'PUT /hubs/:id/paper-consents': { body: paperFormsSchema, reply: paperFormsReplySchema },
} as const satisfies RouteTable;
