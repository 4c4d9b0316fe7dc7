import { getBody } from '../client';
import { createAttendanceFixture } from './attendance';

/** The fields of a request that approves `proposal`, by default in full. */
export function createDecision(proposal, approvedMinutes = proposal.minutes) {
  const { employeeId, date, minutes } = proposal;
  return { employeeId, date, proposedMinutes: minutes, approvedMinutes };
}

/** Times are those of Mexico City, and must have passed by the server's clock. */
export async function createOvertimeFixture() {
  const fixture = await createAttendanceFixture();
  const { company, employee, addShift, addCheckIn, listItems } = fixture;

  async function addStay(date, checkInTime, checkOutTime) {
    await addCheckIn({ at: `${date}T${checkInTime}:00-06:00` });
    return addCheckIn({ kind: 'out', at: `${date}T${checkOutTime}:00-06:00` });
  }

  return {
    ...fixture,
    addStay,
    /** A shift from 06:00 to 14:00, worked from its start until `checkOutTime`. */
    async addWorkedShift(date, checkOutTime) {
      const shift = await addShift({ date });
      await addStay(date, '06:00', checkOutTime);
      return shift;
    },
    listProposals: (query = '') => listItems(`/overtime-proposals?${query}`),
    decide: (proposals, reason = undefined) =>
      company.owner.post('/overtime-decisions', { proposals, reason }),
    countProposals: async () =>
      (await getBody(company.owner.get('/approval-counts'))).overtimeProposalCount,
    async getDay(date) {
      const query = `employeeId=${employee.id}&startDate=${date}&endDate=${date}`;
      return (await listItems(`/attendance-days?${query}`))[0];
    },
  };
}
