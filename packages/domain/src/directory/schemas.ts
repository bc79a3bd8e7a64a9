import * as z from 'zod';

import { id } from '../fields';
import { consentChoiceSchema } from '../privacy/schemas';
import { publicConsentSchema } from '../projects/schemas';
import { MAX_PAPER_FORMS } from './limits';

/** What staff can filter a hub's students by. */
export const directoryEntrySchema = z.object({
  id,
  /** The courses that the child is in or finished, and was not withdrawn from. */
  courseIds: z.array(id),
  takingPart: publicConsentSchema,
  /** For coordinators only. */
  guardianPhones: z.array(z.string()).optional(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

/** Forms that agree. A refusal is recorded for one child at a time. */
export const paperFormsSchema = consentChoiceSchema
  .pick({ language: true })
  .extend({ studentIds: z.array(id).min(1).max(MAX_PAPER_FORMS) });
export type PaperForms = z.infer<typeof paperFormsSchema>;

export const paperFormsReplySchema = z.object({
  recorded: z.array(id),
  /** Left as they were, because a refusal stands. */
  refused: z.array(id),
});
export type PaperFormsReply = z.infer<typeof paperFormsReplySchema>;
