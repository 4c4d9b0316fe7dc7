import pMap from 'p-map';
import type { FileStore } from '../../../adapters/fileStore';

const FILE_CONCURRENCY = 32;

export interface DocumentFile {
  key: string;
  content: Buffer;
}

/** Rejects only after every call has ended, so that no write follows the caller's cleanup. */
async function processFiles(
  files: DocumentFile[],
  processFile: (file: DocumentFile) => Promise<void>,
): Promise<void> {
  await pMap(files, processFile, { concurrency: FILE_CONCURRENCY, stopOnError: false }).catch(
    ({ errors }: AggregateError) => Promise.reject(errors[0]),
  );
}

async function* streamContent(content: Buffer): AsyncGenerator<Buffer> {
  yield content;
}

export function storeFiles(fileStore: FileStore, files: DocumentFile[]): Promise<void> {
  return processFiles(files, ({ key, content }) =>
    fileStore.writeFile(key, streamContent(content)),
  );
}

export function deleteFiles(fileStore: FileStore, files: DocumentFile[]): Promise<void> {
  return processFiles(files, ({ key }) => fileStore.deleteFile(key));
}
