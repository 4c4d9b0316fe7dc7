import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import { createCorrectionFixture, getShiftTarget } from '../../../../test/factories/corrections';
import { createLeave } from '../../../../test/factories/leaves';
import { createOvertimeFixture } from '../../../../test/factories/overtime';

const NO_APPROVALS = {
  leaveRequestCount: 0,
  correctionRequestCount: 0,
  flaggedCheckInCount: 0,
  overtimeProposalCount: 0,
};

function getCounts(company) {
  return getBody(company.owner.get('/approval-counts'));
}

it('counts the leave requests', async () => {
  const { company, employee } = await createOvertimeFixture();

  await createLeave(company, {
    employee,
    type: 'unpaid',
    startDate: '2027-01-20',
    endDate: '2027-01-20',
  });

  expect(await getCounts(company)).toEqual({ ...NO_APPROVALS, leaveRequestCount: 1 });
});

it('counts the correction requests', async () => {
  const { company, addShift, addRequest } = await createCorrectionFixture();
  const shift = await addShift({ date: '2027-01-11' });

  await addRequest({ ...getShiftTarget(shift), type: 'excused' });

  expect(await getCounts(company)).toEqual({ ...NO_APPROVALS, correctionRequestCount: 1 });
});

it('counts the flagged check-ins that have no review', async () => {
  const { company, addCheckIn } = await createOvertimeFixture();
  const checkIn = await addCheckIn({ at: '2027-01-12T12:00:00Z', isMocked: true });
  await addCheckIn({ kind: 'out', at: '2027-01-12T13:00:00Z', isMocked: true });

  await company.owner.post(`/check-ins/${checkIn.id}/accept`, { reason: 'La vi' });

  expect(await getCounts(company)).toEqual({ ...NO_APPROVALS, flaggedCheckInCount: 1 });
});

it("counts nothing of the owner's other company", async () => {
  const { company, addWorkedShift } = await createOvertimeFixture();
  await addWorkedShift('2027-01-04', '16:00');

  const otherCompany = await createTestCompany({ owner: company.owner });

  expect(await getCounts(company)).toMatchObject({
    flaggedCheckInCount: 2,
    overtimeProposalCount: 1,
  });
  expect(await getCounts(otherCompany)).toEqual(NO_APPROVALS);
});

it.each(['/approval-counts', '/flagged-check-ins', '/overtime-proposals'])(
  'returns 403 for GET %s by an employee without a level',
  async (path) => {
    const { client } = await createOvertimeFixture();

    expect((await client.get(path)).status).toBe(403);
  },
);
