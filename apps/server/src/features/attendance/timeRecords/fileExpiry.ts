import type { Services } from '../../../services';
import { deleteFileJob } from '../../files/jobs';

const FILE_LIFETIME = '1 hour';

/** Commits at once, so that the file is deleted also if the request's transaction fails. */
export async function scheduleFileDeletion(services: Services, key: string): Promise<void> {
  await services.auxiliaryPool.query(
    'select graphile_worker.add_job($1, $2, run_at => now() + $3::interval)',
    [deleteFileJob.name, JSON.stringify({ key }), FILE_LIFETIME],
  );
}
