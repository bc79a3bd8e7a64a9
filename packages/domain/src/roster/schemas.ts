import * as z from 'zod';

import { day, id } from '../fields';
import { COLUMN_ROLES, ROWS_ARE } from './answers';

/** Why a row was left out. */
export const ROW_PROBLEMS = [
  'phone_missing',
  'phone_invalid',
  'phone_rounded',
  'phone_landline',
  'phone_foreign',
  'phone_too_many',
  'name_unreadable',
  'maybe_known',
  'row_repeated',
  'id_unknown',
  'id_mismatch',
  'id_repeated',
  'phone_unconfirmed',
  'cell_error',
  'not_guardian',
  'layout_family',
  'layout_person',
  'layout_guardian',
] as const;
export type RowProblemCode = (typeof ROW_PROBLEMS)[number];

/** What deserves a look in a row that was imported. */
export const ROW_NOTICES = [
  'phone_skipped',
  'guardian_unlinked',
  'guardian_left',
  'namesake',
  'course_unknown',
  'course_ended',
  'course_ambiguous',
] as const;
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

/** Pairs of `key:answer`, joined by commas. */
function answers(key: string, answer: string): z.ZodOptional<z.ZodType<string[], string>> {
  const pair = z.string().regex(new RegExp(`^(${key}):(${answer})$`));
  return z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(pair))
    .optional();
}

export const rosterQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Enrols every imported child in this course, besides those that the file names. */
  courseId: id.optional(),
  /** Which of `layout.sheets` to read, counted from 0. */
  sheet: z.coerce.number().int().min(0).default(0),
  /** Roles in place of the proposed ones, by the column's letter: `D:phone,B:ignored`. */
  columns: answers('[A-Z]+', COLUMN_ROLES.join('|')),
  /** What a row stands for, where the file leaves that in doubt. */
  rowsAre: z.enum(ROWS_ARE).optional(),
  /** For `questions`, by row: `3:DS-4K7Q2,5:new`. */
  children: answers('\\d+', 'new|[A-Z0-9-]+'),
  /** For `courses`, by key: a course's id, or `none`. */
  courses: answers('\\d+', 'none|[0-9a-f-]{36}'),
  /** For `leftNumbers`, by key: `left`, or `wrong` for a number that was never the guardian's. */
  unlink: answers('[\\w.-]+', 'left|wrong'),
  /** The first day of the new enrolments. By default today in a course with marks, or its first day. */
  from: day.optional(),
});
export type RosterQuery = z.output<typeof rosterQuerySchema>;

const rosterColumnSchema = z.object({
  letter: z.string(),
  heading: z.string(),
  role: z.enum(COLUMN_ROLES),
  /** It has mobile numbers, which link nobody unless the coordinator says that they are guardians'. */
  isDoubtful: z.boolean(),
});
export type RosterColumn = z.infer<typeof rosterColumnSchema>;

const letters = z.array(z.string());

export const rosterLayoutSchema = z.object({
  /** The names of a workbook's sheets that hold a roster. Only one is read at a time. */
  sheets: z.array(z.string()),
  headingRow: z.int(),
  /** How many of each were hidden, and so left out. */
  hidden: z.object({ rows: z.int(), columns: z.int(), sheets: z.int() }),
  roles: z.array(rosterColumnSchema),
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

const lookalikeSchema = z.object({
  publicCode: z.string(),
  avatarKey: z.string(),
  hasSameName: z.boolean(),
  phones: z.array(z.string()),
});
export type Lookalike = z.infer<typeof lookalikeSchema>;

/** A row that may be one of the hub's children. It is a problem until it is answered. */
const questionSchema = z.object({
  row: z.int(),
  phones: z.array(z.string()),
  candidates: z.array(lookalikeSchema),
});
export type RosterQuestion = z.infer<typeof questionSchema>;

/** A guardian whom an earlier roster gave for a child, and this one does not. */
const leftNumberSchema = z.object({
  key: z.string(),
  row: z.int(),
  studentId: id,
  publicCode: z.string(),
  guardianId: id,
  phone: z.string(),
});
export type LeftNumber = z.infer<typeof leftNumberSchema>;

/** A title in the file, and the course that it stands for. */
const rosterCourseSchema = z.object({
  key: z.string(),
  title: z.string(),
  courseId: id.nullable(),
  doubt: z.enum(['course_unknown', 'course_ended', 'course_ambiguous']).optional(),
  isAnswered: z.boolean().optional(),
});
export type RosterCourse = z.infer<typeof rosterCourseSchema>;

export const rosterResultSchema = z.object({
  created: z.int(),
  /** Children whom the hub already had. The file may still add to their guardians or courses. */
  unchanged: z.int(),
  /** Guardians added to those children. */
  linked: z.int(),
  unlinked: z.int(),
  enrolled: z.int(),
  problems: z.array(rowProblemSchema),
  notices: z.array(rowNoticeSchema),
  questions: z.array(questionSchema),
  leftNumbers: z.array(leftNumberSchema),
  courses: z.array(rosterCourseSchema),
  /** Of the new enrolments. */
  startDates: z.array(z.object({ courseId: id, startDate: day })),
  layout: rosterLayoutSchema,
  /** The uploaded rows with their student IDs, as a base64 .xlsx. A preview has none. */
  sheet: z.string().optional(),
});
export type RosterResult = z.infer<typeof rosterResultSchema>;
