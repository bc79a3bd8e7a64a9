import * as z from 'zod';

import { id, instant, line, phone } from '../fields';
import { LANGUAGES, ROLES, STAFF_ROLES } from '../people';

export const userSchema = z.object({
  id,
  phone: z.string().nullable(),
  email: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  /** The hubs where the user is staff. Guardianship is independent of hubs. */
  hubIds: z.array(id),
  staffRoles: z.array(z.object({ hubId: id, hubName: z.string(), role: z.enum(STAFF_ROLES) })),
  language: z.enum(LANGUAGES),
  activeDeviceId: z.string().nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const codeRequestSchema = z.object({
  phone,
  /** The one chosen on the sign-in screen, if any. It outranks the account's. */
  language: z.enum(LANGUAGES).optional(),
  /** The one that the screen is in. An account that has none yet takes it. */
  shownLanguage: z.enum(LANGUAGES).optional(),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const verifySchema = codeRequestSchema.extend({
  code: signInCode,
  deviceId: line(200),
  platform: z.enum(['phone', 'web']).default('phone'),
});
export type Verify = z.output<typeof verifySchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const signOutSchema = z.object({ everywhere: z.boolean().default(false) });

/** What the app may know before sign-in. Only the demo lists accounts. */
export const installationSchema = z.object({
  publicUrl: z.string(),
  /** False where no SMS gateway is set up, and codes come from the operator. */
  sendsTexts: z.boolean(),
  demo: z
    .object({ accounts: z.array(z.object({ phone: z.string(), roles: z.array(z.enum(ROLES)) })) })
    .nullable(),
});
export type Installation = z.infer<typeof installationSchema>;

export const demoCodeSchema = z.object({ code: z.string() });
