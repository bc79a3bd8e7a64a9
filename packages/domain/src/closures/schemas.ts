import * as z from 'zod';

import { day, id, line } from '../fields';
import { DAY_MS, instantOn } from '../time';
import { CLOSURE_LIMITS } from './rules';

const closureFields = z.object({ from: day, to: day, reason: line(CLOSURE_LIMITS.reason) });

export const closureSchema = closureFields.extend({
  id,
  hubId: id,
  /** How many sessions stand cancelled by it. */
  cancelled: z.int(),
});
export type Closure = z.infer<typeof closureSchema>;

export const newClosureSchema = closureFields
  .extend({ id: id.optional() })
  .refine(
    ({ from, to }) => from <= to && instantOn(to) - instantOn(from) < CLOSURE_LIMITS.days * DAY_MS,
    { path: ['to'], message: 'The last day must be within a year after the first' },
  );
export type NewClosure = z.output<typeof newClosureSchema>;
