import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../src/adapters/fileStore';

export interface FakeFileStore extends FileStore {
  contentByKey: Map<string, Buffer>;
}

export function createFakeFileStore(): FakeFileStore {
  const contentByKey = new Map<string, Buffer>();
  return {
    contentByKey,
    async writeFile(key, content) {
      contentByKey.set(key, await buffer(content));
    },
    async readFile(key) {
      const content = contentByKey.get(key);
      return content && { byteCount: content.length, content: Readable.from(content) };
    },
    async deleteFile(key) {
      contentByKey.delete(key);
    },
  };
}
