import type { FileStore } from '../src/adapters/fileStore';

export interface FakeFileStore extends FileStore {
  contentByKey: Map<string, Buffer>;
}

export function createFakeFileStore(): FakeFileStore {
  const contentByKey = new Map<string, Buffer>();
  return {
    contentByKey,
    readFile: async (key) => contentByKey.get(key),
    async writeFile(key, content) {
      contentByKey.set(key, content);
    },
  };
}
