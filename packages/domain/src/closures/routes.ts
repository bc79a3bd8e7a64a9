import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { toldSchema } from '../texts/schemas';
import { closureSchema, newClosureSchema } from './schemas';

export const CLOSURE_ROUTES = {
  'GET /hubs/:id/closures': { reply: listOf(closureSchema) },
  'POST /hubs/:id/closures': {
    body: newClosureSchema,
    reply: closureSchema.extend(toldSchema.shape),
    creates: true,
  },
  'DELETE /closures/:id': { reply: toldSchema },
} as const satisfies RouteTable;
