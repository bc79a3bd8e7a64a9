import * as z from 'zod';

import { id } from '../fields';

/** Why a row was left out. */
export const ROW_PROBLEMS = [
  'phone_missing',
  'phone_invalid',
  'phone_rounded',
  'phone_landline',
  'phone_foreign',
  'phone_too_many',
  'name_unreadable',
  'name_needed',
  'row_repeated',
  'id_unknown',
  'id_mismatch',
  'id_repeated',
  'course_unknown',
  'course_ambiguous',
] as const;
export type RowProblemCode = (typeof ROW_PROBLEMS)[number];

/** What deserves a look in a row that was imported. */
export const ROW_NOTICES = ['phone_skipped', 'guardian_unlinked', 'maybe_known'] as const;
export type RowNoticeCode = (typeof ROW_NOTICES)[number];

/** No message quotes a cell, since any cell may hold a name. */
const remark = {
  row: z.int(),
  message: z.string(),
  otherRow: z.int().optional(),
  publicCode: z.string().optional(),
};

export const rowProblemSchema = z.object({ code: z.enum(ROW_PROBLEMS), ...remark });
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const rowNoticeSchema = z.object({ code: z.enum(ROW_NOTICES), ...remark });
export type RowNotice = z.infer<typeof rowNoticeSchema>;

export const rosterQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Enrols every imported child in this course, besides those that the file names. */
  courseId: id.optional(),
  /** Which of `layout.sheets` to read, counted from 0. */
  sheet: z.coerce.number().int().min(0).default(0),
});
export type RosterQuery = z.output<typeof rosterQuerySchema>;

const letters = z.array(z.string());

export const rosterLayoutSchema = z.object({
  /** The names of a workbook's sheets that hold a roster. Only one is read at a time. */
  sheets: z.array(z.string()),
  headingRow: z.int(),
  columns: z.object({
    phone: letters,
    name: letters,
    course: letters,
    studentId: letters,
    /** Columns with mobile numbers whose headings do not say that they are guardians'. */
    otherPhone: letters,
  }),
});
export type RosterLayout = z.infer<typeof rosterLayoutSchema>;

export const rosterResultSchema = z.object({
  created: z.int(),
  /** Children whom the hub already had. The file may still add to their guardians or courses. */
  unchanged: z.int(),
  /** Guardians added to those children. */
  linked: z.int(),
  enrolled: z.int(),
  problems: z.array(rowProblemSchema),
  notices: z.array(rowNoticeSchema),
  layout: rosterLayoutSchema,
  /** The uploaded rows with their student IDs, as a base64 .xlsx. A preview has none. */
  sheet: z.string().optional(),
});
export type RosterResult = z.infer<typeof rosterResultSchema>;
