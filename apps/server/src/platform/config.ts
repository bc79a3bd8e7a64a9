import { resolve } from 'node:path';

import * as z from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const regularExpression = z.string().transform((source, check) => {
  try {
    return new RegExp(source);
  } catch {
    check.addIssue({ code: 'custom', message: 'must be a regular expression' });
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: httpUrl
    .pipe(z.string().regex(/^https?:\/\/[^/?#@]+\/?$/i, 'must be an address with no path'))
    .transform((url) => new URL(url).origin)
    .optional(),
  SMS_URL: httpUrl
    .refine(
      (url) => /\{to(_digits|_local)?\}/.test(url) && url.includes('{text}'),
      'must hold {text}, and {to}, {to_digits} or {to_local}',
    )
    .refine(
      (url) => !/^[^/]*\/\/[^/?]*@/.test(url),
      'must have its password in the query, not before the host',
    )
    .optional(),
  SMS_OK: regularExpression.optional(),
  /** For each hub, and apart from sign-in codes. */
  SMS_DAILY_CAP: z.coerce.number('must be a number of texts').int().min(0).default(500),
  /** Codes texted in a day, by the whole installation. */
  SMS_DAILY_CODES: z.coerce.number('must be a number of texts').int().min(0).default(1000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
      ),
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  RETENTION_MONTHS: z.coerce.number('must be a number of months').int().min(1).optional(),
});

export interface Config extends z.output<typeof settingsSchema> {
  /** Only the `demo` command sets this; no setting can. */
  demo: boolean;
}

/** Reads the settings from the environment. An empty value counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(faults.join('; '));
  }
  return { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR), demo: false };
}
