import { addDuration } from '@workforce/domain/calendar';
import type { Caller } from '../../database/context';
import type { Services } from '../../services';

const ACCESS_TOKEN_LIFETIME = { minutes: 15 };

/** The token holds no access level: levels are read from the database on each request. */
export function signAccessToken(services: Services, { userId, sessionId }: Caller): string {
  const expiresAt = addDuration(services.clock.getCurrentTime(), ACCESS_TOKEN_LIFETIME);
  return services.tokenSigner.signToken('api', { sub: userId, sid: sessionId }, expiresAt);
}

export function verifyAccessToken(services: Services, accessToken: string): Caller {
  const claims = services.tokenSigner.verifyToken<{ sub: string; sid: string }>('api', accessToken);
  return { userId: claims.sub, sessionId: claims.sid };
}
