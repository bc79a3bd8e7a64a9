import * as z from 'zod';

import { MARKS } from '../attendance/marks';
import { courseSchema } from '../courses/schemas';
import { day, id, instant, line } from '../fields';
import { studentBadgeSchema } from '../students/schemas';
import { SHORTFALLS } from './eligibility';
import { STANDINGS } from './standing';

/** What a certificate prints. It is fixed at issue, whatever is renamed afterwards. */
export const printedFieldsSchema = z.object({
  verifyCode: z.string(),
  publicCode: z.string(),
  avatarKey: z.string(),
  courseTitle: z.string(),
  hubName: z.string(),
  district: z.string(),
  startDate: day,
  endDate: day,
  issuedAt: instant,
  /** Issued by the demo, and marked as such. */
  isSpecimen: z.boolean(),
});
export type PrintedFields = z.infer<typeof printedFieldsSchema>;

/** All that the holder of a code may know. */
export const verificationSchema = printedFieldsSchema.extend({
  status: z.enum(['valid', 'revoked']),
  revokedAt: instant.nullable(),
  /** The SHA-256 of the issued PDF, in hexadecimal. */
  pdfSha256: z.string(),
});
export type Verification = z.infer<typeof verificationSchema>;

export const certificateSchema = verificationSchema.extend({
  id,
  studentId: id,
  courseId: id,
  hubId: id,
  source: z.enum(['attendance', 'manual']),
  verifyUrl: z.string(),
  /** Where to fetch the PDF, from the server's root. */
  pdfPath: z.string(),
  canRevoke: z.boolean(),
  /** Why it was issued by hand, and why it was revoked. Only coordinators are told. */
  issueReason: z.string().optional(),
  revokeReason: z.string().optional(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const certificateQuerySchema = z.object({ studentId: id.optional() });

export const issueRequestSchema = z.object({ studentIds: z.array(id).min(1).max(1000) });

export const issueResultSchema = z.object({
  studentId: id,
  status: z.enum(['issued', 'exists', 'ineligible']),
  certificate: certificateSchema.optional(),
});
export type IssueResult = z.infer<typeof issueResultSchema>;

export const issueReplySchema = z.object({ results: z.array(issueResultSchema) });
export type IssueReply = z.infer<typeof issueReplySchema>;

export const REASON_MAX_LENGTH = 300;
export const reasonSchema = z.object({ reason: line(REASON_MAX_LENGTH) });
export const manualIssueSchema = reasonSchema.extend({ studentId: id });

/** One enrolled student, as the coordinator sees them before and after issuing. */
export const candidateSchema = z.object({
  student: studentBadgeSchema,
  counts: z.record(z.enum(MARKS), z.int()),
  percentage: z.int().nullable(),
  /** The counted sessions with this child on the roster. */
  sessionCount: z.int(),
  unmarkedSessions: z.array(z.object({ id, startsAt: instant })),
  isWithdrawn: z.boolean(),
  shortfall: z.enum(SHORTFALLS).nullable(),
  /** The valid certificate, or else the one revoked last. */
  certificate: certificateSchema.pick({ id: true, status: true, source: true }).nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidatesSchema = z.object({
  course: courseSchema,
  /** False until the operator has set the address that certificates print. */
  canIssue: z.boolean(),
  items: z.array(candidateSchema),
});
export type Candidates = z.infer<typeof candidatesSchema>;

/** `ended` is how many ended courses to list, the latest first. */
export const certificateCoursesQuerySchema = z.object({
  ended: z.coerce.number().int().min(1).max(1000).default(10),
});

export const certificateCoursesSchema = z.object({
  running: z.array(courseSchema),
  ended: z.array(courseSchema.extend({ standings: z.record(z.enum(STANDINGS), z.int()) })),
  hasMore: z.boolean(),
});
export type CertificateCourses = z.infer<typeof certificateCoursesSchema>;
