import * as z from 'zod';

import { MAX_CHECKED_REPLIES } from './limits';

/** What a user could read at one time. It means nothing to a client, which only hands it back. */
const accessSchema = z.object({ asOf: z.int().min(0), grants: z.array(z.string()) });
export type Access = z.infer<typeof accessSchema>;

const heldReplySchema = z.object({
  /** Below `/api`, with its query. */
  path: z.string().max(2000),
  /** The last 12 digits of the version 5 UUID of the reply's JSON, in the nil namespace. */
  digest: z.string(),
});
export type HeldReply = z.infer<typeof heldReplySchema>;

export const cacheQuestionSchema = z.object({
  access: accessSchema.optional(),
  replies: z.array(heldReplySchema).max(MAX_CHECKED_REPLIES),
});

export const cacheAnswerSchema = z.object({
  /** The indexes of the replies that the server would no longer give. */
  changed: z.array(z.int()),
  /** A child, a role or a right has gone since `access`, so the device must forget what it fetched. */
  isAccessLost: z.boolean(),
  access: accessSchema,
});
