import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationResult,
} from 'expo-local-authentication';
import type { AuthenticationResult } from '../device';

export function mapAuthenticationResult(result: LocalAuthenticationResult): AuthenticationResult {
  if (result.success) return 'success';
  switch (result.error) {
    case 'authentication_failed':
    case 'lockout':
      return 'failure';
    case 'user_cancel':
    case 'system_cancel':
    case 'app_cancel':
    case 'user_fallback':
    case 'timeout':
      return 'cancelled';
    // The prompt cannot run on this device, so the lock asks for the account password.
    default:
      return 'unavailable';
  }
}

export async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  return mapAuthenticationResult(
    await authenticateAsync({ promptMessage, disableDeviceFallback: false }),
  );
}
