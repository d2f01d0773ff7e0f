import { resolve } from 'node:path';
import { z } from 'zod';

const required = (hint: string) => z.string(`is missing: ${hint}`).min(1, `is missing: ${hint}`);

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const environment = z.object({
  DATABASE_URL: z
    .string("is missing: give PostgreSQL's address")
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  APP_SECRET: z
    .string('is missing: give 32 or more random characters')
    .min(32, 'needs 32 characters or more'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be the http(s) address that users open' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  // None by default: a forwarded address that is believed from anyone defeats the rate limits.
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (entries) => entries.every((entry) => proxy.safeParse(entry).success),
      'must list addresses, ranges or "loopback", with commas between',
    )
    .default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
  MAIL_FROM: required('give the address that mail comes from'),
  DATA_DIR: z.string().default('.data/files'),
  BACKUP_DIR: z.string().default('.data/backups'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
});

export class WrongSettings extends Error {
  constructor(faults: string[]) {
    super(['Check these settings:', ...faults].join('\n  '));
  }
}

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  const faults = error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];
  if ('GOOGLE_CLIENT_ID' in given !== 'GOOGLE_CLIENT_SECRET' in given)
    faults.push('GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET go together: give both or neither');
  if (!data || faults.length > 0) throw new WrongSettings(faults);

  const publicUrl = new URL(data.PUBLIC_URL).origin;
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = data;
  return {
    databaseUrl: data.DATABASE_URL,
    secret: data.APP_SECRET,
    publicUrl,
    /** Where the web app is served, if a bundler and not this server serves it. */
    appUrl: publicUrl,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    dataDir: resolve(data.DATA_DIR),
    backupDir: resolve(data.BACKUP_DIR),
    google: clientId && clientSecret ? { clientId, clientSecret } : undefined,
  };
}
