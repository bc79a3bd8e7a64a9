import * as z from 'zod';

import type { RouteTable } from '../api/declare';
import { userSchema } from '../auth/schemas';
import { listOf } from '../fields';
import { STAFF_ROLES } from '../people';
import {
  hubSchema,
  hubSettingsSchema,
  newStaffSchema,
  staffDutySchema,
  staffRemovalSchema,
} from './schemas';

export const HUB_ROUTES = {
  'PATCH /hubs/:id': { body: hubSettingsSchema, reply: hubSchema },
  'GET /hubs/:id/staff': { reply: listOf(staffDutySchema) },
  'DELETE /hubs/:id/staff/:userId/:role': {
    params: { role: z.enum(STAFF_ROLES) },
    query: staffRemovalSchema,
  },
  'POST /hubs/:id/staff': { body: newStaffSchema, reply: userSchema, creates: true },
} as const satisfies RouteTable;
