import type { RouteTable } from '../api/declare';
import { listOf } from '../fields';
import { studentRecordSchema } from '../students/schemas';
import { admissionSchema, mergeSchema, newcomerSchema } from './schemas';

export const MERGING_ROUTES = {
  'GET /hubs/:id/newcomers': { reply: listOf(newcomerSchema) },
  'POST /students/:id/admission': { body: admissionSchema, reply: studentRecordSchema },
  'POST /students/:id/merge': { body: mergeSchema, reply: studentRecordSchema },
} as const satisfies RouteTable;
