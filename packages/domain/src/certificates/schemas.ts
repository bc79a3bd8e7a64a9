import * as z from 'zod';

import { MARKS } from '../attendance/marks';
import { courseSchema } from '../courses/schemas';
import { day, id, instant, line } from '../fields';
import { studentBadgeSchema } from '../students/schemas';
import { SHORTFALLS } from './eligibility';
import { CAUTIONS, STANDINGS } from './standing';

/** What a certificate prints. It is fixed at issue, whatever is renamed afterwards. */
export const printedFieldsSchema = z.object({
  verifyCode: z.string(),
  publicCode: z.string(),
  avatarKey: z.string(),
  courseTitle: z.string(),
  /** What was learnt. It may be empty. */
  summary: z.string(),
  /** The length of the course's sessions that were held, if any is known. */
  hoursTaught: z.number().nullable(),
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
  /** Revoked because a corrected one took its place. That one's code is not told. */
  isReplaced: z.boolean(),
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
  replacedBy: id.nullable(),
  canRevoke: z.boolean(),
  /** Why it was issued by hand, and why it was revoked. Only coordinators are told. */
  issueReason: z.string().optional(),
  revokeReason: z.string().optional(),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const certificateQuerySchema = z.object({
  studentId: id.optional(),
  /** The size of the first page. With it the list comes in pages, and leaves out replaced ones. */
  first: z.coerce.number().int().min(1).max(100).optional(),
  before: z
    .string()
    .regex(/^\d{1,15}_[\w-]{36}$/)
    .optional(),
});

const ids = z.array(id).max(1000);

export const issueRequestSchema = z.object({
  studentIds: ids.min(1),
  /** Those left out on purpose, who then stay unticked for every coordinator. */
  heldBackIds: ids.optional(),
  /** The cautions that the sender saw, by student. If given, anyone who has another is left out. */
  seenCautions: z.record(z.string(), z.array(z.enum(CAUTIONS))).optional(),
});
export type IssueRequest = z.infer<typeof issueRequestSchema>;

export const replaceRequestSchema = z.object({ certificateIds: ids.min(1) });

export const issueResultSchema = z.object({
  studentId: id,
  status: z.enum(['issued', 'exists', 'ineligible']),
  /** Why `ineligible`. `changed` is a caution or a revocation that the sender had not seen. */
  reason: z.enum([...SHORTFALLS, 'consent_refused', 'not_on_course', 'changed']).optional(),
  certificate: certificateSchema.optional(),
});
export type IssueResult = z.infer<typeof issueResultSchema>;

export const issueReplySchema = z.object({ results: z.array(issueResultSchema) });
export type IssueReply = z.infer<typeof issueReplySchema>;

export const REASON_MAX_LENGTH = 300;
export const reasonSchema = z.object({ reason: line(REASON_MAX_LENGTH) });
export const manualIssueSchema = reasonSchema.extend({ id: id.optional(), studentId: id });
export type ManualIssue = z.infer<typeof manualIssueSchema>;

export const holderProofSchema = z.object({
  code: z.string(),
  expiresAt: instant,
  secondsLeft: z.int(),
});
export type HolderProof = z.infer<typeof holderProofSchema>;

/** One enrolled student, as the coordinator sees them before and after issuing. */
export const candidateSchema = z.object({
  student: studentBadgeSchema,
  counts: z.record(z.enum(MARKS), z.int()),
  percentage: z.int().nullable(),
  /** The counted sessions with this child on the roster. */
  sessionCount: z.int(),
  unmarkedSessions: z.array(z.object({ id, startsAt: instant })),
  /** Eligible on a small part of the whole course. */
  hasFewSessions: z.boolean(),
  /** A correction that waits for a coordinator could change whether the child is eligible. */
  hasDecisiveCorrection: z.boolean(),
  isWithdrawn: z.boolean(),
  isHeldBack: z.boolean(),
  /** A refusal of taking part stands, so nothing can be issued. */
  isRefused: z.boolean(),
  shortfall: z.enum(SHORTFALLS).nullable(),
  /** The valid certificate, or else the one revoked last. */
  certificate: certificateSchema
    .pick({ id: true, status: true, source: true })
    .extend({ isOutdated: z.boolean() })
    .nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const candidatesSchema = z.object({
  course: courseSchema,
  /** What else a certificate would print now. */
  ...printedFieldsSchema.pick({ hubName: true, district: true, hoursTaught: true }).shape,
  /** The course's counted sessions. */
  sessionCount: z.int(),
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
  ended: z.array(
    courseSchema.extend({
      standings: z.record(z.enum(STANDINGS), z.int()),
      /** Valid certificates that print details which have since changed. */
      outdated: z.int(),
    }),
  ),
  hasMore: z.boolean(),
});
export type CertificateCourses = z.infer<typeof certificateCoursesSchema>;
