import * as z from 'zod';

import { day } from '../fields';
import { LANGUAGES } from '../people';
import { DAY_MS, instantOn } from '../time';

const MAX_REPORT_DAYS = 366;

/** Both days are included. */
export const reportRangeSchema = z
  .object({ from: day, to: day })
  .refine(
    ({ from, to }) => from <= to && instantOn(to) - instantOn(from) < MAX_REPORT_DAYS * DAY_MS,
    { path: ['to'], message: 'The last day must be within a year after the first' },
  );
export type ReportRange = z.infer<typeof reportRangeSchema>;

export const reportQuerySchema = reportRangeSchema.safeExtend({
  language: z.enum(LANGUAGES).default('en'),
});
