import { expect, it } from 'vitest';
import { parseServerSettings } from './configuration';

const validEnvironment = {
  DATABASE_URL: 'postgres://erp@db.example.com/erp?sslmode=verify-full',
  PUBLIC_URL: 'https://erp.example.com',
  TOKEN_SECRET: 's'.repeat(32),
  FILE_ENCRYPTION_KEY: 'ab'.repeat(32),
  FILE_DIRECTORY: 'files',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'erp@example.com',
  TRUSTED_PROXY: '127.0.0.1',
};

it.each([
  { DATABASE_URL: 'postgres://localhost/erp' },
  { SMTP_URL: 'smtp://mail.example.com:587?requireTLS=true' },
  { EXPO_PUSH_URL: 'http://localhost:4000' },
  { TRUSTED_PROXY: undefined, TLS_CERTIFICATE_PATH: 'tls.crt', TLS_KEY_PATH: 'tls.key' },
])('accepts %j', (changes) => {
  expect(parseServerSettings({ ...validEnvironment, ...changes })).toMatchObject(changes);
});

it.each([
  ['TOKEN_SECRET', undefined],
  ['TOKEN_SECRET', 'short'],
  ['FILE_ENCRYPTION_KEY', undefined],
  ['TRUSTED_PROXY', undefined],
  ['PUBLIC_URL', 'http://erp.example.com'],
  ['DATABASE_URL', 'postgres://db.example.com/erp?sslmode=no-verify'],
  ['DATABASE_URL', 'postgres://localhost/erp?host=db.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com'],
  ['SMTP_URL', 'smtps://mail.example.com?tls.rejectUnauthorized=false'],
  ['EXPO_PUSH_URL', 'http://push.example.com'],
  ['EXPO_PUSH_URL', 'https://push.example.com/send'],
])('rejects %s=%s and names the variable', (name, value) => {
  expect(() => parseServerSettings({ ...validEnvironment, [name]: value })).toThrow(name);
});
