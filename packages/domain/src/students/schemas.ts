import * as z from 'zod';

import { id, phone } from '../fields';

/** All that any screen shows of a child. */
export const studentBadgeSchema = z.object({ id, publicCode: z.string(), avatarKey: z.string() });
export type StudentBadge = z.infer<typeof studentBadgeSchema>;

export const studentSchema = studentBadgeSchema.extend({ hubId: id, guardianIds: z.array(id) });
export type Student = z.infer<typeof studentSchema>;

export const newStudentSchema = z.object({ hubId: id, guardianPhones: z.array(phone).max(6) });
export type NewStudent = z.output<typeof newStudentSchema>;
