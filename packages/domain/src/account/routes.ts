import type { RouteTable } from '../api/declare';
import { userSchema } from '../auth/schemas';
import {
  accountChangeSchema,
  newPhoneSchema,
  phoneChangeSchema,
  phoneCodeSentSchema,
} from './schemas';

export const ACCOUNT_ROUTES = {
  'GET /me': { reply: userSchema },
  'PATCH /me': { body: accountChangeSchema, reply: userSchema },
  'POST /me/phone/request-code': { body: newPhoneSchema, reply: phoneCodeSentSchema },
  'PUT /me/phone': { body: phoneChangeSchema, reply: userSchema },
  'DELETE /me/phone': {},
} as const satisfies RouteTable;
