import * as z from 'zod';

import { enrollmentSchema } from '../courses/schemas';
import { id, phone } from '../fields';
import { MAX_GUARDIANS } from './limits';

/** All that any screen shows of a child. */
export const studentBadgeSchema = z.object({ id, publicCode: z.string(), avatarKey: z.string() });
export type StudentBadge = z.infer<typeof studentBadgeSchema>;

/** A child as the hub's staff know them. */
export const hubStudentSchema = studentBadgeSchema.extend({
  /** Added in a register, and not yet reviewed by a coordinator. */
  isNewcomer: z.literal(true).optional(),
  /** The children who were merged into this one. */
  formerly: z.array(z.object({ id, publicCode: z.string() })).optional(),
});
export type HubStudent = z.infer<typeof hubStudentSchema>;

export const studentSchema = hubStudentSchema.extend({ hubId: id, guardianIds: z.array(id) });
export type Student = z.infer<typeof studentSchema>;

export const newStudentSchema = z.object({
  id: id.optional(),
  hubId: id,
  guardianPhones: z.array(phone).max(MAX_GUARDIANS),
});
export type NewStudent = z.output<typeof newStudentSchema>;

export const guardianSchema = z.object({ id, phone: z.string().nullable() });
export type Guardian = z.infer<typeof guardianSchema>;

export const newGuardianSchema = z.object({ phone });

/** A wrong number never was the child's guardian, so its ratings and consents go too. */
export const unlinkingSchema = z.object({ wrongNumber: z.stringbool().default(false) });
export type Unlinking = z.infer<typeof unlinkingSchema>;

export const studentRecordSchema = studentSchema.extend({
  enrollments: z.array(enrollmentSchema.extend({ courseTitle: z.string() })),
});
export type StudentRecord = z.infer<typeof studentRecordSchema>;

/** With neither, every student of the hub gets a card. */
export const idCardsQuerySchema = z.object({ courseId: id.optional(), studentId: id.optional() });
export type IdCardsQuery = z.output<typeof idCardsQuerySchema>;
