import type { Job } from '../../../jobs/job';
import { applyDueAssignments } from '../../projects/assignments/repository';
import { applyDueTerminations } from './repository';

/** Hourly, because each company's day starts in its own time zone. */
export const applyScheduledChangesJob: Job = {
  name: 'applyScheduledChanges',
  schedule: '0 * * * *',
  async run({ transactions }) {
    await transactions.runAsSystem(applyDueTerminations);
    await transactions.runAsSystem(applyDueAssignments);
  },
};
