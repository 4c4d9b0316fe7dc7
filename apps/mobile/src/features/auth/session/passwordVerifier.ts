import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// Hermes has no JIT, which bounds this. The keystore and the limit of three attempts add to it.
const ITERATION_COUNT = 5000;

/** A salted hash that lets the lock screen check the account password offline. */
export interface PasswordVerifier {
  salt: string;
  iterationCount: number;
  hash: string;
}

async function hashPassword(
  password: string,
  salt: string,
  iterationCount: number,
): Promise<string> {
  return bytesToHex(
    await pbkdf2Async(sha256, password.normalize('NFC'), salt, { c: iterationCount }),
  );
}

export async function createPasswordVerifier(
  password: string,
  salt: string,
): Promise<PasswordVerifier> {
  return {
    salt,
    iterationCount: ITERATION_COUNT,
    hash: await hashPassword(password, salt, ITERATION_COUNT),
  };
}

export async function verifyPassword(
  verifier: PasswordVerifier,
  password: string,
): Promise<boolean> {
  return (await hashPassword(password, verifier.salt, verifier.iterationCount)) === verifier.hash;
}
