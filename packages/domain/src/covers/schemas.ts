import * as z from 'zod';

import { id } from '../fields';
import { sessionSummarySchema } from '../sessions/schemas';

export const coverRequestSchema = z.object({
  id,
  sessionId: id,
  requestedBy: id,
  acceptedBy: id.nullable(),
  status: z.enum(['open', 'filled', 'withdrawn']),
  session: sessionSummarySchema,
});
export type CoverRequest = z.infer<typeof coverRequestSchema>;

export const newCoverRequestSchema = z.object({ id: id.optional(), sessionId: id });
