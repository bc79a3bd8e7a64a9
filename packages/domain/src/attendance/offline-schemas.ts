import * as z from 'zod';

import { courseSchema, enrollmentSchema } from '../courses/schemas';
import { id, instant } from '../fields';
import { hubSchema, staffMemberSchema } from '../hubs/schemas';
import { epoch } from '../recovery/schemas';
import { sessionSummarySchema } from '../sessions/schemas';
import { hubStudentSchema } from '../students/schemas';

/** The item that stands for one subject. A null value is a cleared mark. */
export const registerEntrySchema = z.object({
  value: z.string().nullable(),
  stamp: z.number(),
  fill: z.literal(true).optional(),
  doubtful: z.literal(true).optional(),
});
export type RegisterEntry = z.infer<typeof registerEntrySchema>;

/** A session without its marks and notes. */
export const sessionOutlineSchema = sessionSummarySchema.extend({
  roster: z.array(id),
  /** Those of the roster who were not expected, and leave it if their mark is cleared. */
  walkIns: z.array(id).optional(),
  /** The students whose guardians have said that they will not come. */
  apologies: z.array(id).optional(),
});
export type SessionOutline = z.infer<typeof sessionOutlineSchema>;

export const offlineSessionSchema = sessionOutlineSchema.extend({
  /** By subject: a student's id, or a note's field. */
  entries: z.record(z.string(), registerEntrySchema),
});
export type OfflineSession = z.infer<typeof offlineSessionSchema>;

const offlineCourseSchema = courseSchema.extend({
  /** Gives an extra class its roster. Left out once the course can have none. */
  enrollments: z
    .array(enrollmentSchema.pick({ studentId: true, startDate: true, endDate: true }))
    .optional(),
});

export const hubDetailsSchema = z.object({
  hub: hubSchema,
  students: z.array(hubStudentSchema),
  staff: z.array(staffMemberSchema),
  courses: z.array(offlineCourseSchema),
});
export type HubDetails = z.infer<typeof hubDetailsSchema>;

/**
 * `students` and `courses` list only those that are new or changed. Any other part of the details
 * is present if it changed, and then whole.
 */
const hubChangesSchema = hubDetailsSchema.partial().extend({
  students: hubDetailsSchema.shape.students,
  courses: hubDetailsSchema.shape.courses,
  /** Sessions that changed, whose entries the device already has. */
  outlines: z.array(sessionOutlineSchema),
  /** Courses and sessions that were deleted, and sessions that have left the window. */
  removed: z.array(id),
});

/**
 * With `details`, `sessions` is the hub's whole window and replaces what the device holds.
 * Without, it is those that are new or whose entries changed since the device's cursor, and
 * `changed` is whatever else did. After a child is erased or merged, every device gets `details`.
 */
export const hubUpdateSchema = z.object({
  hubId: id,
  cursor: z.string(),
  details: hubDetailsSchema.optional(),
  sessions: z.array(offlineSessionSchema),
  changed: hubChangesSchema.optional(),
  /** It changes whenever `GET /hubs/:id/outcomes` has news for the caller. */
  lastOutcome: z.number().optional(),
  /** Likewise for `GET /hubs/:id/acts`. */
  lastAct: z.number().optional(),
});
export type HubUpdate = z.infer<typeof hubUpdateSchema>;

/** `cursors` is the last cursor of each hub, joined by commas. */
export const offlineQuerySchema = z.object({ cursors: z.string().default('') });

/** Lists every hub where the caller is staff, so a hub that is missing is no longer theirs. */
export const offlineReplySchema = z.object({
  serverTime: instant,
  epoch,
  hubs: z.array(hubUpdateSchema),
});
export type OfflineReply = z.infer<typeof offlineReplySchema>;

/** One session's register, for a session that is outside the device's window. */
export const sessionRegisterSchema = z.object({
  details: hubDetailsSchema,
  session: offlineSessionSchema,
});
