import * as z from 'zod';

import { EXTRA_STATES } from '../attendance/extra-classes';
import { day, id, instant, line, text } from '../fields';
import { QUESTIONS } from '../questions';
import { DAY_MS, dayOf, instantOn, toIso } from '../time';
import { SPECIAL_LIMITS } from './limits';

export const sessionSchema = z.object({
  id,
  courseId: id,
  courseTitle: z.string(),
  hubId: id,
  trainerId: id,
  startsAt: instant,
  endsAt: instant,
  status: z.enum(['scheduled', 'changed', 'cancelled', 'completed']),
  isSpecial: z.boolean(),
  /** Set on an extra class, which counts towards percentages only once it is `counted`. */
  extra: z.enum(EXTRA_STATES).nullish(),
  /** A special session's own title, and a few words for the families who are invited. */
  title: z.string().optional(),
  description: z.string().optional(),
  /** The start that it had in its weekly pattern, if it alone was moved. */
  plannedAt: instant.optional(),
  /** Why the hub is closed, if that is what cancelled it. */
  closureReason: z.string().optional(),
  classwork: z.string(),
  outcomes: z.string(),
  homework: z.string(),
  updatedAt: instant,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionSummarySchema = sessionSchema.omit({
  classwork: true,
  outcomes: true,
  homework: true,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const plausibleInstant = instant.refine((value) => day.safeParse(dayOf(value)).success);

export const newSessionSchema = z.object({
  id: id.optional(),
  courseId: id,
  trainerId: id,
  startsAt: plausibleInstant,
  endsAt: plausibleInstant,
  isSpecial: z.boolean().default(false),
  /** For a special session only. An empty one removes it. */
  title: text(SPECIAL_LIMITS.title)
    .pipe(z.literal('').or(line(SPECIAL_LIMITS.title)))
    .optional(),
  description: text(SPECIAL_LIMITS.description).optional(),
});
export type NewSession = z.output<typeof newSessionSchema>;

/** `completed` cannot be set: a session is completed once it has ended and has marks. */
export const sessionChangeSchema = newSessionSchema
  .pick({ trainerId: true, startsAt: true, endsAt: true, title: true, description: true })
  .extend({ status: sessionSchema.shape.status.exclude(['completed']) })
  .partial();
export type SessionChange = z.output<typeof sessionChangeSchema>;

export const askSchema = z.object({
  ask: z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(z.enum(QUESTIONS)))
    .optional(),
});

const MAX_LISTED_DAYS = 92;

/** One course's sessions, or those of all the caller's hubs on the days `from` to `to`. */
export const sessionQuerySchema = z.union([
  z.object({ courseId: id }),
  z.object({ from: day, to: day }).refine(({ from, to }) => {
    const span = instantOn(to) - instantOn(from);
    return span >= 0 && span < MAX_LISTED_DAYS * DAY_MS;
  }),
]);

/** `HH:mm` on Colombo's clocks. */
export const clockTime = z.iso.time({ precision: -1 });

/** A session as a coordinator enters it: one day, and two times on Colombo's clocks. */
export const sessionFormSchema = newSessionSchema
  .extend({ day, startsAt: clockTime, endsAt: clockTime })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, { path: ['endsAt'] })
  .transform(({ day: on, startsAt, endsAt, ...rest }) => ({
    ...rest,
    startsAt: toIso(instantOn(on, startsAt)),
    endsAt: toIso(instantOn(on, endsAt)),
  }));
