import * as z from 'zod';

import { ACTS_PER_REPORT } from './rules';

/** It changes with each restore, and is left out until the first. */
export const epoch = z.string().optional();

/** A count, after its epoch if there is one. One from another epoch starts over. */
export const cursorQuerySchema = z.object({
  after: z
    .string()
    .regex(/^(\w{1,16}\.)?\d{1,15}$/)
    .optional(),
});

export const carriedActSchema = z.object({
  /** Encrypted and signed with the installation's secret, so a device can neither read nor alter it. */
  sealed: z.string(),
  /** The tag of the child whom it concerns. */
  about: z.string().optional(),
  /** That child was erased, so the device drops whatever else it keeps about them. */
  isErasure: z.literal(true).optional(),
});
export type CarriedAct = z.infer<typeof carriedActSchema>;

export const actsReplySchema = z.object({
  items: z.array(carriedActSchema),
  cursor: z.string(),
  /** What `GET /offline` says of the hub until there is another act. */
  lastAct: z.number().optional(),
});
export type ActsReply = z.infer<typeof actsReplySchema>;

export const reportSchema = z.object({
  sealed: z.array(z.string()).max(ACTS_PER_REPORT),
  /** The device has no more, so the acts are replayed. */
  isLast: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
