import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createScheduleFixture, sendPattern } from '../../../../test/factories/schedules';
import { fetchCountedDays } from '../../../../test/leaves';
import { finishRuns } from '../../../../test/schedules';

it('returns the day that a changed pattern makes a rest day', async () => {
  const { company, employee, template, sendAssignment } = await createScheduleFixture();
  const startDate = '2027-01-18';
  await getBody(sendAssignment({ startDate }));
  await finishRuns(company);
  const leave = await createApprovedLeave(company, { employee, startDate, endDate: '2027-01-24' });
  const days = [template, template, template, template, null, null, null];
  const { id: patternId } = await getBody(sendPattern(company, days, { name: '4×3' }));

  await getBody(sendAssignment({ startDate, patternId, employeeIds: [employee.id] }));
  await finishRuns(company);

  expect(leave.countedDates).toHaveLength(7);
  expect(await fetchCountedDays(company, leave)).toEqual([18, 19, 20, 21]);
});
