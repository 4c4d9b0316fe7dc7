import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface FileStore {
  /** Replaces the file atomically: a reader sees the old content or the new, never a part. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to undefined if there is no such file. */
  readFile(key: string): Promise<Buffer | undefined>;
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
        return await readFile(path.join(rootDirectory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
  };
}
