import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { markShiftExcused } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createDecision, createOvertimeFixture } from '../../../../test/factories/overtime';
import { createPeriod } from '../../../../test/factories/payroll';
import {
  fetchReviewCounts,
  fetchReviewedEmployees,
} from '../../../../test/factories/payrollReview';
import { queryAsUser } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { generateAlertsJob } from '../../attendance/alerts/jobs';
import { refreshOvertimeCandidatesJob } from '../../attendance/overtime/jobs';

/** Calculates 1 to 15 January, and reads the issue as a user with no other level than payroll. */
async function listIssueDates({ company }, issue, periodFields = {}) {
  await generateAlertsJob.run(testServer.services);
  await refreshOvertimeCandidatesJob.run(testServer.services);
  const period = await createPeriod(company, { status: 'calculated', ...periodFields });
  const clerk = await createMember(company, { payroll: 'read' });
  return (await fetchReviewedEmployees(clerk, period, issue)).map(({ dates }) => dates);
}

describe('unresolved absences', () => {
  it('lists the open ones from the first day through the cutoff', async () => {
    const fixture = await createOvertimeFixture();
    for (const date of ['2027-01-02', '2027-01-04', '2027-01-08', '2027-01-09']) {
      const shift = await fixture.addShift({ date });
      if (date === '2027-01-04') await markShiftExcused(fixture.company, shift);
    }
    const periodFields = { start: '2027-01-03', attendanceCutoffDate: '2027-01-08' };

    expect(await listIssueDates(fixture, 'unresolvedAbsence', periodFields)).toEqual([
      ['2027-01-08'],
    ]);
  });

  it("are hidden from another company's owner", async () => {
    const fixture = await createOvertimeFixture();
    await fixture.addShift({ date: '2027-01-08' });
    await generateAlertsJob.run(testServer.services);
    const query = `select * from list_undecided_attendance('${fixture.company.id}', '2027-01-01', '2027-01-15')`;

    expect(await queryAsUser(fixture.company.owner, query)).toHaveLength(1);
    expect(await queryAsUser((await createTestCompany()).owner, query)).toEqual([]);
  });
});

it('lists the overtime that has no decision', async () => {
  const fixture = await createOvertimeFixture();
  await fixture.addWorkedShift('2027-01-07', '16:00');
  await getBody(
    fixture.decide((await fixture.listProposals()).map((proposal) => createDecision(proposal))),
  );
  await fixture.addWorkedShift('2027-01-08', '16:00');

  expect(await listIssueDates(fixture, 'unapprovedOvertime')).toEqual([['2027-01-08']]);
});

it('lists the flagged check-ins that have no review, by their local date', async () => {
  const fixture = await createOvertimeFixture();
  const { id } = await fixture.addCheckIn({ at: '2027-01-07T08:00:00-06:00', isMocked: true });
  await fixture.addCheckIn({ at: '2027-01-08T22:00:00-06:00', isMocked: true });
  const review = { checkInIds: [id], isAccepted: true, reason: 'La vi en la línea' };
  await getBody(fixture.company.owner.post('/check-in-reviews', review));

  expect(await listIssueDates(fixture, 'unreviewedCheckIn')).toEqual([['2027-01-08']]);
});

it.each([
  ['HEGG090102MVZRRLA4', '16:00', { underageOvertime: 1 }],
  ['HEGG090102MVZRRLA4', '14:00', {}],
  ['HEGG090101MVZRRLA4', '16:00', {}],
  ['HEGG090101MVZRRLA4', '19:00', { excessHours: 1 }],
])('for the CURP %s and a day from 06:00 to %s, counts %j', async (curp, end, expected) => {
  const { company, employee, addWorkedShift, listProposals, decide } =
    await createOvertimeFixture();
  await getBody(company.owner.patch(`/employees/${employee.id}`, { curp }));
  await addWorkedShift('2027-01-08', end);
  for (const proposal of await listProposals()) await getBody(decide([createDecision(proposal)]));
  const period = await createPeriod(company, { status: 'calculated' });

  const { underageOvertime, excessHours } = await fetchReviewCounts(company.owner, period);

  expect({ underageOvertime, excessHours }).toEqual(expected);
});
