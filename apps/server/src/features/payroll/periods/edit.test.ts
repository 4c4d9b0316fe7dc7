import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createPayroll, createPeriod } from '../../../../test/factories/payroll';
import { createPayrollFixture } from '../../../../test/factories/payrollAttendance';

function sendChanges(company, period, changes) {
  return company.owner.patch(`/payroll-periods/${period.id}`, changes);
}

it("changes a draft's payment date and keeps its cutoff", async () => {
  const { company, period } = await createPayroll({ attendanceCutoffDate: '2027-01-12' });

  expect(await getBody(sendChanges(company, period, { paymentDate: '2027-01-14' }))).toMatchObject({
    status: 'draft',
    paymentDate: '2027-01-14',
    attendanceCutoffDate: '2027-01-12',
  });
});

it('calculates again, so that a missed shift after the new cutoff is paid', async () => {
  const { company, addShift } = await createPayrollFixture();
  await addShift({ date: '2027-01-11' });
  const period = await createPeriod(company, { status: 'calculated' });

  const response = await sendChanges(company, period, { attendanceCutoffDate: '2027-01-10' });

  expect(period.grossTotal).toBe('5533.33'); // (15 − 7/6) × 400
  expect(response.body).toMatchObject({ status: 'calculated', grossTotal: '6000.00' });
});

it.each([
  ['attendanceCutoffDate', '2026-12-30', 'CUTOFF_OUTSIDE_PERIOD'],
  ['attendanceCutoffDate', '2027-01-16', 'CUTOFF_OUTSIDE_PERIOD'],
  ['paymentDate', '2026-12-31', 'BEFORE_PERIOD_START'],
])('returns 422 for %s %s', async (field, date, code) => {
  const { company, period } = await createPayroll();

  expect(await sendChanges(company, period, { [field]: date })).toMatchObject({
    status: 422,
    body: { errors: { [field]: { code } } },
  });
});

it.each(['2026-12-31', '2027-01-15', null])(
  'accepts the cutoff %s',
  async (attendanceCutoffDate) => {
    const { company, period } = await createPayroll({ attendanceCutoffDate: '2027-01-12' });

    expect(await getBody(sendChanges(company, period, { attendanceCutoffDate }))).toMatchObject({
      attendanceCutoffDate,
    });
  },
);

it.each(['approved', 'closed'])('returns 409 in status %s', async (status) => {
  const { company, period } = await createPayroll({ status });

  expect(await sendChanges(company, period, { paymentDate: '2027-01-14' })).toMatchObject({
    status: 409,
    body: { code: 'RECORD_IS_FINAL' },
  });
});
