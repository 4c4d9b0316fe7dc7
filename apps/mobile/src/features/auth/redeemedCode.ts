import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Device } from '../../device/device';

const REDEEMED_CODE_KEY = 'redeemedCodeHash';

function hashCode(code: string): string {
  return bytesToHex(sha256(utf8ToBytes(code)));
}

/** Android reports the launch link again each time it restores the app from the recent apps. */
export function markCodeRedeemed(device: Device, code: string): Promise<void> {
  return device.secureStore.setItem(REDEEMED_CODE_KEY, hashCode(code));
}

export async function isCodeRedeemed(device: Device, code: string): Promise<boolean> {
  return (await device.secureStore.getItem(REDEEMED_CODE_KEY)) === hashCode(code);
}
