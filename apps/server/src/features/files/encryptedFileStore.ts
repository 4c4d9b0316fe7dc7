import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import type { FileStore } from '../../adapters/fileStore';
import { splitHeader } from './splitHeader';

// Stored format: version (1 byte), nonce, AES-256-GCM ciphertext, authentication tag.
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const HEADER_BYTES = 1 + NONCE_BYTES;
const TAG_BYTES = 16;

/** The tag and the last byte of the ciphertext. */
const WITHHELD_BYTES = TAG_BYTES + 1;

/** A file's key is authenticated with it, so a file copied to another key does not decrypt. */
export function createEncryptedFileStore(store: FileStore, encryptionKey: Buffer): FileStore {
  async function* encryptContent(
    key: string,
    content: AsyncIterable<Buffer>,
  ): AsyncGenerator<Buffer> {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', encryptionKey, nonce).setAAD(Buffer.from(key));
    yield Buffer.concat([Buffer.of(FORMAT_VERSION), nonce]);
    for await (const chunk of content) yield cipher.update(chunk);
    yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
  }

  /** Yields the last byte only after the tag is verified, so an altered file is never complete. */
  async function* decryptContent(
    key: string,
    content: AsyncIterable<Buffer>,
  ): AsyncGenerator<Buffer> {
    const { header, body } = await splitHeader(content, HEADER_BYTES);
    if (header[0] !== FORMAT_VERSION) {
      throw new Error(`file ${key} has format version ${header[0]}, expected ${FORMAT_VERSION}`);
    }

    const decipher = createDecipheriv('aes-256-gcm', encryptionKey, header.subarray(1), {
      authTagLength: TAG_BYTES,
    }).setAAD(Buffer.from(key));
    let withheldBytes = Buffer.alloc(0);
    for await (const chunk of body) {
      const bytes = Buffer.concat([withheldBytes, chunk]);
      withheldBytes = bytes.subarray(-WITHHELD_BYTES);
      yield decipher.update(bytes.subarray(0, -WITHHELD_BYTES));
    }
    decipher.setAuthTag(withheldBytes.subarray(-TAG_BYTES));
    yield Buffer.concat([decipher.update(withheldBytes.subarray(0, -TAG_BYTES)), decipher.final()]);
  }

  return {
    writeFile: (key, content) => store.writeFile(key, encryptContent(key, content)),

    async readFile(key) {
      const storedFile = await store.readFile(key);
      if (!storedFile) return undefined;

      const content = Readable.from(decryptContent(key, storedFile.content));
      content.once('close', () => storedFile.content.destroy());
      return { byteCount: storedFile.byteCount - HEADER_BYTES - TAG_BYTES, content };
    },

    deleteFile: (key) => store.deleteFile(key),
  };
}
