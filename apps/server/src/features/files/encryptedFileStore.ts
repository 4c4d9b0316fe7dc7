import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { FileStore } from '../../adapters/fileStore';

// Stored format: version (1 byte), nonce (12), authentication tag (16), AES-256-GCM ciphertext.
const FORMAT_VERSION = 1;
const NONCE_OFFSET = 1;
const TAG_OFFSET = 13;
const CIPHERTEXT_OFFSET = 29;

/** A file's key is authenticated with it, so a file copied to another key does not decrypt. */
export function createEncryptedFileStore(store: FileStore, encryptionKey: Buffer): FileStore {
  return {
    async writeFile(key, content) {
      const nonce = randomBytes(TAG_OFFSET - NONCE_OFFSET);
      const cipher = createCipheriv('aes-256-gcm', encryptionKey, nonce).setAAD(Buffer.from(key));
      const ciphertext = Buffer.concat([cipher.update(content), cipher.final()]);
      await store.writeFile(
        key,
        Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.getAuthTag(), ciphertext]),
      );
    },

    async readFile(key) {
      const stored = await store.readFile(key);
      if (!stored) return undefined;
      if (stored[0] !== FORMAT_VERSION) {
        throw new Error(`file ${key} has format version ${stored[0]}, expected ${FORMAT_VERSION}`);
      }

      const decipher = createDecipheriv(
        'aes-256-gcm',
        encryptionKey,
        stored.subarray(NONCE_OFFSET, TAG_OFFSET),
      )
        .setAAD(Buffer.from(key))
        .setAuthTag(stored.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
      return Buffer.concat([decipher.update(stored.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
    },
  };
}
