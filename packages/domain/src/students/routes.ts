import * as z from 'zod';

import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import {
  guardianSchema,
  idCardsQuerySchema,
  newGuardianSchema,
  newStudentSchema,
  studentRecordSchema,
  studentSchema,
  unlinkingSchema,
} from './schemas';

export const STUDENT_ROUTES = {
  'GET /students': { reply: listOf(studentSchema) },
  'POST /students': { body: newStudentSchema, reply: studentSchema, creates: true },
  'POST /spare-student-ids': { reply: listOf(z.string()) },
  'GET /students/:id': { reply: studentRecordSchema },
  'GET /students/:id/guardians': { reply: listOf(guardianSchema) },
  'POST /students/:id/guardians': { body: newGuardianSchema, reply: guardianSchema, creates: true },
  'DELETE /students/:id/guardians/:userId': { query: unlinkingSchema },
  'GET /hubs/:id/id-cards': { query: idCardsQuerySchema, reply: 'file' },
} as const satisfies RouteTable;
