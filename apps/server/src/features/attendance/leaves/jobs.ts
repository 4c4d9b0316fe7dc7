import { leaveTransitions } from '@workforce/domain/attendance/leaves/schemas';
import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import { canTransition } from '@workforce/domain/transitions';
import type { Job } from '../../../jobs/job';
import { recountLeaves } from './countingService';
import { listLeavesById, lockLeaves } from './repository';

interface RecountPayload extends DateRange {
  companyId: string;
  leaveIds: string[];
}

/** Bounds how long one transaction holds the lock and the event loop. */
const BATCH_SIZE = 200;

/** `enqueue_leave_recount` enqueues it when shifts, holidays or work days change during a leave. */
export const recountLeavesJob: Job<RecountPayload> = {
  name: 'recountLeaves',
  async run(services, { companyId, leaveIds, ...range }) {
    for (let offset = 0; offset < leaveIds.length; offset += BATCH_SIZE) {
      await services.transactions.runAsSystem(async ({ db }) => {
        const scope = { db, companyId };
        await lockLeaves(scope);
        const leaves = await listLeavesById(scope, leaveIds.slice(offset, offset + BATCH_SIZE));
        const openLeaves = leaves.filter(({ status }) =>
          canTransition(leaveTransitions, status, 'cancelled'),
        );
        await recountLeaves(scope, openLeaves, () => [range]);
      });
    }
  },
};
