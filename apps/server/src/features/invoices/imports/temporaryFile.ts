import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { readSync } from 'node:fs';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Counter mode can decrypt from any block, which reading a ZIP needs. */
const ALGORITHM = 'aes-256-ctr';
const BLOCK_BYTES = 16;

export interface TemporaryFile {
  appendBytes(bytes: Buffer): Promise<void>;
  /** Synchronous, because the page cache still holds what was just written. */
  readBytes(start: number, end: number): Buffer;
}

function createCounter(blockIndex: number): Buffer {
  const counter = Buffer.alloc(BLOCK_BYTES);
  counter.writeUInt32BE(blockIndex, BLOCK_BYTES - 4);
  return counter;
}

/** The file has no name, so it does not outlive the process, and its key is only in memory. */
export async function withTemporaryFile<Result>(
  work: (file: TemporaryFile) => Promise<Result>,
): Promise<Result> {
  const key = randomBytes(32);
  const cipher = createCipheriv(ALGORITHM, key, createCounter(0));
  const filePath = path.join(tmpdir(), `workforce-upload-${randomUUID()}`);
  const handle = await open(filePath, 'ax+', 0o600);

  function readBytes(start: number, end: number): Buffer {
    const blockStart = start - (start % BLOCK_BYTES);
    const ciphertext = Buffer.allocUnsafe(end - blockStart);
    const byteCount = readSync(handle.fd, ciphertext, { position: blockStart });
    const decipher = createDecipheriv(ALGORITHM, key, createCounter(blockStart / BLOCK_BYTES));
    return decipher.update(ciphertext.subarray(0, byteCount)).subarray(start - blockStart);
  }

  try {
    await unlink(filePath);
    return await work({
      appendBytes: (bytes) => handle.appendFile(cipher.update(bytes)),
      readBytes,
    });
  } finally {
    await handle.close();
  }
}
