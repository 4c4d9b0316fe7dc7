import type { Job } from '../../jobs/job';

/** The trigger `enqueue_file_deletion` enqueues it when a record's file is replaced or deleted. */
export const deleteFileJob: Job<{ key: string }> = {
  name: 'deleteFile',
  run: (services, { key }) => services.fileStore.deleteFile(key),
};
