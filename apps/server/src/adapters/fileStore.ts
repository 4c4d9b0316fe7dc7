import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export interface StoredFile {
  byteCount: number;
  /** The caller must read it to its end or destroy it. */
  content: Readable;
}

export interface FileStore {
  /** Replaces the file atomically. If `content` throws, the store is unchanged. */
  writeFile(key: string, content: AsyncIterable<Buffer>): Promise<void>;
  /** Resolves to undefined if there is no such file. */
  readFile(key: string): Promise<StoredFile | undefined>;
  /** Does nothing if there is no such file. */
  deleteFile(key: string): Promise<void>;
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(key, content) {
      const filePath = path.join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async readFile(key) {
      try {
        const file = await open(path.join(rootDirectory, key));
        return { byteCount: (await file.stat()).size, content: file.createReadStream() };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },

    deleteFile: (key) => rm(path.join(rootDirectory, key), { force: true }),
  };
}
