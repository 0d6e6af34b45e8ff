import path from 'node:path';

import * as z from 'zod';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address like ${example}` });

const limit = (usual: number): z.ZodType<number> =>
  z.coerce
    .number('must be a number')
    .int('must be whole')
    .min(1, 'must be 1 or more')
    .default(usual);

const folder = (usual: string): z.ZodType<string> =>
  z
    .string()
    .default(usual)
    .transform((name) => path.resolve(name));

const proxies = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: 'must list addresses or ranges, like 127.0.0.1,10.0.0.0/8',
      }),
    ),
  );

const publicUrl = address(/^https?$/, 'https://accounts.example.com')
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or password')
  .transform((url) => url.origin);

const PORT_RANGE = 'must be a whole number from 0 to 65535';

const settingsSchema = z.object({
  NODE_ENV: z
    .enum(['development', 'test', 'production'], 'must be development, test or production')
    .default('development'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RANGE)
    .refine((port) => Number.isInteger(port) && port >= 0 && port <= 65_535, PORT_RANGE)
    .default(3000),
  PUBLIC_URL: publicUrl.optional(),
  TRUSTED_PROXIES: proxies.optional(),
  DATA_DIR: folder('.data'),
  WEB_DIR: folder('dist'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.email('must be an address like no-reply@example.com').optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .optional(),
  LIMIT_SIGNUPS_PER_ADDRESS: limit(60),
  LIMIT_LOGINS_PER_ADDRESS: limit(300),
  LIMIT_LOGINS_PER_ACCOUNT_AND_ADDRESS: limit(10),
  LIMIT_LOGINS_PER_ACCOUNT: limit(100),
  LIMIT_RESETS_PER_ADDRESS: limit(60),
  LIMIT_RESETS_PER_ACCOUNT: limit(3),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive('must be above 0').default(1),
});

export type Settings = z.infer<typeof settingsSchema>;

export const isProduction = (settings: Settings): boolean => settings.NODE_ENV === 'production';

function productionFaults({ PUBLIC_URL, SMTP_URL }: Settings): string[] {
  return [
    ...(PUBLIC_URL?.startsWith('https:') ? [] : ['PUBLIC_URL must be an https address']),
    ...(SMTP_URL ? [] : ['SMTP_URL must be set']),
  ].map((fault) => `${fault} in production`);
}

/** Faults name the setting and never its value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const faults = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new Error(faults.join('; '));
  }
  const faults = isProduction(result.data) ? productionFaults(result.data) : [];
  if (faults.length > 0) throw new Error(faults.join('; '));
  return result.data;
}
