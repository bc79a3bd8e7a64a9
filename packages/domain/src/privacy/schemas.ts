import * as z from 'zod';

import { day, id, instant, text } from '../fields';
import { LANGUAGES } from '../people';
import { publicConsentSchema, publicConsentStateSchema } from '../projects/schemas';
import { studentBadgeSchema } from '../students/schemas';
import { MAX_REQUEST_TEXT } from './rules';

/** What the notice says that differs between installations. */
export const noticeFactsSchema = z.object({
  version: z.int(),
  operatorName: z.string().nullable(),
  operatorContact: z.string().nullable(),
  retentionMonths: z.int().nullable(),
});
export type NoticeFacts = z.infer<typeof noticeFactsSchema>;

export type ConsentStatus = z.infer<typeof publicConsentSchema>;

/** `language` is that of the notice that the guardian read. By default it is the caller's. */
export const consentChoiceSchema = z.object({
  granted: z.boolean(),
  language: z.enum(LANGUAGES).optional(),
});
export type ConsentChoice = z.infer<typeof consentChoiceSchema>;

/** One child's consents, as one of the child's guardians sees them. */
export const childConsentsSchema = z.object({
  student: studentBadgeSchema,
  hubName: z.string(),
  /** The courses that the child is in, or is about to start. */
  courseTitles: z.array(z.string()),
  needsAnswer: z.boolean(),
  takingPart: publicConsentStateSchema,
  publicProjects: publicConsentStateSchema,
});
export type ChildConsents = z.infer<typeof childConsentsSchema>;

/** One child's consents, as staff see them. */
export const consentSummarySchema = z.object({
  student: studentBadgeSchema.extend({ hubId: id }),
  takingPart: publicConsentSchema,
  publicProjects: publicConsentSchema,
  /** The last form that was recorded. */
  paper: z.object({ granted: z.boolean(), at: instant }).nullable(),
});
export type ConsentSummary = z.infer<typeof consentSummarySchema>;

export const dataRequestSchema = z.object({
  id,
  student: studentBadgeSchema,
  /** The server opens the last two, when consent is refused and when a last guardian leaves. */
  kind: z.enum(['correction', 'erasure', 'withdrawal', 'guardian_left']),
  note: z.string(),
  /** Of whoever asked. Null once their account is closed. */
  phone: z.string().nullable(),
  createdAt: instant,
  dueDate: day,
  /** Its asker can withdraw it, and it lapses when they are unlinked. */
  status: z.enum(['open', 'done', 'declined', 'withdrawn', 'lapsed']),
  answer: z.string(),
});
export type DataRequest = z.infer<typeof dataRequestSchema>;

export const newDataRequestSchema = z
  .object({
    id: id.optional(),
    kind: z.enum(['correction', 'erasure']),
    note: text(MAX_REQUEST_TEXT).default(''),
  })
  .refine(({ kind, note }) => kind === 'erasure' || note !== '', {
    path: ['note'],
    message: 'Say what should be corrected',
  });
export type NewDataRequest = z.output<typeof newDataRequestSchema>;

export const requestAnswerSchema = z
  .object({ status: z.enum(['done', 'declined']), answer: text(MAX_REQUEST_TEXT).default('') })
  .refine(({ status, answer }) => status === 'done' || answer !== '', {
    path: ['answer'],
    message: 'Give the reason',
  });
export type RequestAnswer = z.output<typeof requestAnswerSchema>;

/** With `requestId`, the child is erased only if that request is still open. */
export const erasureQuerySchema = z.object({ requestId: id.optional() });

export const auditDetailsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);

const personSchema = z.object({ phone: z.string().nullable() });

export const auditLineSchema = z.object({
  id,
  at: instant,
  action: z.string(),
  /** Null for the operator's commands and the server's own jobs. */
  actor: personSchema.nullable(),
  /** The child and the adult that it happened to, if any. */
  publicCode: z.string().nullable(),
  person: personSchema.nullable(),
  details: auditDetailsSchema,
});
export type AuditLine = z.infer<typeof auditLineSchema>;

export const auditQuerySchema = z.object({ before: id.optional() });
