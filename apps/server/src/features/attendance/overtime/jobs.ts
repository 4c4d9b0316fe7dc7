import type { Job } from '../../../jobs/job';
import { listStaleCompanyIds } from './candidateRepository';
import { refreshCandidates } from './candidates';

/** One transaction. A check-out of one of these employees waits for it. */
const BATCH_SIZE = 200;

export const refreshOvertimeCandidatesJob: Job = {
  name: 'refreshOvertimeCandidates',
  schedule: '* * * * *',
  async run({ transactions }) {
    for (const companyId of await transactions.runAsSystem(listStaleCompanyIds)) {
      let refreshedCount: number;
      do {
        refreshedCount = await transactions.runAsSystem((context) =>
          refreshCandidates({ ...context, companyId }, BATCH_SIZE),
        );
      } while (refreshedCount === BATCH_SIZE);
    }
  },
};
