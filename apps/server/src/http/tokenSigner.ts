import { UnauthorizedError } from '@workforce/domain/errors';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Clock } from '../adapters/clock';

const CACHED_TOKEN_COUNT = 20_000;

/** A token signed for one audience is rejected for another. */
type Audience = 'api' | 'download' | 'upload';

export interface TokenSigner {
  signToken(audience: Audience, claims: Record<string, string>, expiresAt: Date): string;
  verifyToken<Claims>(audience: Audience, token: string): Claims;
}

export function createTokenSigner(secret: string, clock: Clock): TokenSigner {
  const signPayload = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // The library would compare `exp` with the system time, and not with Clock.
  const verifySignature = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: CACHED_TOKEN_COUNT,
  });

  function readPayload(token: string): { aud: Audience; exp: number } | undefined {
    try {
      return verifySignature(token);
    } catch (error) {
      if (error instanceof TokenError) return undefined;
      throw error;
    }
  }

  return {
    signToken: (audience, claims, expiresAt) =>
      signPayload({ ...claims, aud: audience, exp: Math.floor(expiresAt.getTime() / 1000) }),

    verifyToken<Claims>(audience: Audience, token: string) {
      const payload = readPayload(token);
      if (payload?.aud !== audience) {
        throw new UnauthorizedError('INVALID_TOKEN', `token is not a valid ${audience} token`);
      }
      if (payload.exp * 1000 <= clock.getCurrentTime().getTime()) {
        throw new UnauthorizedError('TOKEN_EXPIRED', `${audience} token has expired`);
      }
      return payload as Claims;
    },
  };
}
