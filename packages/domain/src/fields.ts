import * as z from 'zod';

import { normalizePhone } from './phone';

export const id = z.guid().toLowerCase();

export const day = z.iso.date().refine((value) => value >= '2000' && value < '2100');

const EARLIEST = Date.parse('0001-01-01T00:00:00Z');
const TOO_LATE = Date.parse('9999-01-01T00:00:00Z');

/** The moment is judged, and not its text, so that it is still valid once written in UTC. */
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Not an ISO 8601 time',
  )
  .refine((value) => Date.parse(value) >= EARLIEST && Date.parse(value) < TOO_LATE, {
    error: 'Not a plausible time',
    abort: true,
  });

export const phone = z
  .string()
  .max(40)
  .transform((typed, check) => {
    const e164 = normalizePhone(typed);
    if (e164 === null)
      check.addIssue({ code: 'custom', message: 'Not a Sri Lankan mobile number' });
    return e164 ?? z.NEVER;
  });

/**
 * Control characters other than tab and line breaks, and halves of surrogate pairs. PostgreSQL
 * cannot store all of them. U+200D stays, because Sinhala conjuncts need it.
 */
const UNSTORABLE = /[\0-\x08\v\f\x0e-\x1f\x7f\ud800-\udfff]/gu;

const INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

/** Free text of any number of lines, possibly empty. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, ''))
    .trim()
    .max(maxLength);
}

export function lineOrEmpty(maxLength: number): z.ZodString {
  return text(maxLength).overwrite((value) =>
    INVISIBLE.test(value) ? '' : value.replace(/\s+/g, ' '),
  );
}

/** A name or title: one line, and not empty. */
export function line(maxLength: number): z.ZodString {
  return lineOrEmpty(maxLength).min(1);
}

export interface List<Item> {
  items: Item[];
  next?: string;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().optional() });
}

/** The body of every failure. The app translates `code`; `fields` names the invalid inputs. */
export const problemSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.string()).optional(),
  attemptsLeft: z.int().optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ProblemBody = z.infer<typeof problemSchema>;
