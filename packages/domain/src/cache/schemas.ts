import * as z from 'zod';

import { MAX_CHECKED_REPLIES } from './limits';

/** What a user could read at one time. It means nothing to a client, which only hands it back. */
const accessSchema = z.object({ asOf: z.int().min(0), grants: z.array(z.string()) });
export type Access = z.infer<typeof accessSchema>;

/**
 * A path below `/api` with its query, and the digest of its reply: the last 12 digits of the version 5
 * UUID of the JSON, in the nil namespace.
 */
const heldReplySchema = z.tuple([z.string().max(2000), z.string()]);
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
  /** Left out when the one that was sent still holds. */
  access: accessSchema.optional(),
});
