import { UnauthorizedError } from '@workforce/domain/errors';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../adapters/clock';

/** A token signed for one audience is rejected for another. */
type Audience = 'api' | 'download';

export interface TokenSigner {
  signToken(audience: Audience, claims: Record<string, string>, expiresAt: Date): Promise<string>;
  verifyToken<Claims>(audience: Audience, token: string): Promise<Claims>;
}

export async function createTokenSigner(secret: string, clock: Clock): Promise<TokenSigner> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);

  return {
    signToken: (audience, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setExpirationTime(expiresAt)
        .sign(key),

    async verifyToken<Claims>(audience: Audience, token: string) {
      try {
        const options = { audience, algorithms: ['HS256'], currentDate: clock.getCurrentTime() };
        return (await jwtVerify<Claims>(token, key, options)).payload;
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error;
        const code = error instanceof errors.JWTExpired ? 'TOKEN_EXPIRED' : 'INVALID_TOKEN';
        throw new UnauthorizedError(code, `${audience} token rejected: ${error.message}`);
      }
    },
  };
}
