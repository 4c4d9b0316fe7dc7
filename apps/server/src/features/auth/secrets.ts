import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@workforce/domain/auth/schemas';

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Codes and refresh tokens are random, so a fast unsalted hash is enough. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
