import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { SignedUrl } from '@workforce/domain/files/schemas';
import type { Services } from '../../services';
import { deleteFileJob } from './jobs';
import { createDownloadUrl, formatFileKey, type FileReference } from './service';

const FILE_LIFETIME = '1 hour';

/** Commits at once, so that the file is deleted also if the request's transaction fails. */
async function scheduleFileDeletion(services: Services, key: string): Promise<void> {
  await services.auxiliaryPool.query(
    'select graphile_worker.add_job($1, $2, run_at => now() + $3::interval)',
    [deleteFileJob.name, JSON.stringify({ key }), FILE_LIFETIME],
  );
}

/** Stores a generated file for `FILE_LIFETIME`, and returns the URL that downloads it. */
export async function saveExportFile(
  services: Services,
  file: Omit<FileReference, 'id'>,
  content: Buffer | AsyncIterable<Buffer>,
): Promise<SignedUrl> {
  const key = formatFileKey({ ...file, id: randomUUID() });
  await scheduleFileDeletion(services, key);
  await services.fileStore.writeFile(
    key,
    Buffer.isBuffer(content) ? Readable.from(content) : content,
  );
  return createDownloadUrl(services, key);
}
