import { addDuration } from '@workforce/domain/calendar';
import { UnauthorizedError } from '@workforce/domain/errors';
import type { SignedUrl } from '@workforce/domain/files/schemas';
import type { Services } from '../../services';

const SIGNED_URL_LIFETIME = { minutes: 5 };

type Operation = 'upload' | 'download';

export function createSignedUrl(
  services: Services,
  operation: Operation,
  path: string,
  claims: Record<string, string> = {},
): SignedUrl {
  const expiresAt = addDuration(services.clock.getCurrentTime(), SIGNED_URL_LIFETIME);
  const signature = services.tokenSigner.signToken(operation, { ...claims, path }, expiresAt);
  return { url: `${path}?signature=${signature}`, expiresAt: expiresAt.toISOString() };
}

/** Returns the claims that `createSignedUrl` signed for this operation and path. */
export function verifyUrlSignature<Claims>(
  services: Services,
  operation: Operation,
  path: string,
  signature: string,
): Claims {
  const claims = services.tokenSigner.verifyToken<Claims & { path: string }>(operation, signature);
  if (claims.path !== path) {
    throw new UnauthorizedError('INVALID_TOKEN', `signature does not belong to path ${path}`);
  }
  return claims;
}
