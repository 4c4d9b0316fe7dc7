import { parseInput, describeIssue } from '@workforce/domain/validation';
import { parse as parseConnectionString } from 'pg-connection-string';
import { z } from 'zod';

function isLocalHost(host: string | null): boolean {
  return !host || host.startsWith('/') || ['localhost', '127.0.0.1', '::1', '[::1]'].includes(host);
}

function isVerifiedDatabaseUrl(databaseUrl: string): boolean {
  const { host, sslmode } = parseConnectionString(databaseUrl);
  return isLocalHost(host) || sslmode === 'verify-full';
}

function isVerifiedSmtpUrl(smtpUrl: string): boolean {
  const { hostname, protocol, searchParams } = new URL(smtpUrl);
  const isEncrypted = protocol === 'smtps:' || searchParams.get('requireTLS') === 'true';
  const weakensTls = ['secure', 'ignoreTLS', 'opportunisticTLS', 'tls.rejectUnauthorized'].some(
    (option) => searchParams.has(option),
  );
  return isLocalHost(hostname) || (isEncrypted && !weakensTls);
}

function isEncryptedOrigin(serviceUrl: string): boolean {
  const { hostname, protocol, origin, href } = new URL(serviceUrl);
  return href === `${origin}/` && (protocol === 'https:' || isLocalHost(hostname));
}

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, abort: true })
    .refine(isVerifiedDatabaseUrl, 'needs sslmode=verify-full for a database on another host'),
});

const serverSettingsSchema = databaseSettingsSchema
  .extend({
    PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TOKEN_SECRET: z.string().min(32),
    FILE_ENCRYPTION_KEY: z.string().regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits'),
    FILE_DIRECTORY: z.string().min(1),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, abort: true })
      .refine(
        isVerifiedSmtpUrl,
        'needs smtps:// or requireTLS=true, with certificate verification, for a server on another host',
      ),
    MAIL_FROM: z.string().min(1),
    EXPO_PUSH_URL: z
      .url({ protocol: /^https?$/, abort: true })
      .refine(isEncryptedOrigin, 'must have no path, and needs https:// for another host')
      .default('https://exp.host'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    TLS_CERTIFICATE_PATH: z.string().optional(),
    TLS_KEY_PATH: z.string().optional(),
    TRUSTED_PROXY: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .refine(
    (settings) =>
      (settings.TLS_CERTIFICATE_PATH && settings.TLS_KEY_PATH) || settings.TRUSTED_PROXY,
    describeIssue('REQUIRED', 'is required, with TLS_KEY_PATH, unless TRUSTED_PROXY is set', {
      path: ['TLS_CERTIFICATE_PATH'],
    }),
  );

export function parseDatabaseSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof databaseSettingsSchema> {
  return parseInput(databaseSettingsSchema, environment);
}

/** Throws an error whose one-line message names each wrong variable. */
export function parseServerSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof serverSettingsSchema> {
  return parseInput(serverSettingsSchema, environment);
}
