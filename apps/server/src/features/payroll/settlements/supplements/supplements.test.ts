import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { markShiftWorked } from '../../../../../test/factories/attendance';
import { createMember } from '../../../../../test/factories/companies';
import { terminateEmployee } from '../../../../../test/factories/employees';
import { sendReopening } from '../../../../../test/factories/payGroups';
import { sendPaymentRequest } from '../../../../../test/factories/payments';
import { createPeriod, fetchLines } from '../../../../../test/factories/payroll';
import { createPayrollFixture } from '../../../../../test/factories/payrollAttendance';
import { createEntry } from '../../../../../test/factories/payrollEntries';
import {
  approvePeriod,
  createSettledEmployee,
  createSettlement,
  fetchAmounts,
  prepareSupplement,
  sendSupplement,
} from '../../../../../test/factories/settlements';
import { createBankAccount } from '../../../../../test/factories/treasury';

async function createApprovedSettlement(fields = {}) {
  const fixture = await createSettledEmployee(fields);
  await approvePeriod(fixture.company, fixture.settlement);
  return fixture;
}

/** December is an approved period, and the settlement pays 1 to 12 January. Both deduct `date`. */
async function settleWithAbsence(date) {
  const { company, employee, addShift } = await createPayrollFixture();
  const shift = await addShift({ date });
  await createPeriod(company, { start: '2026-12-16', end: '2026-12-31', status: 'approved' });
  await terminateEmployee(company, employee, '2027-01-12');
  const settlement = await approvePeriod(company, await createSettlement(company, employee));
  return { company, employee, settlement, correctAbsence: () => markShiftWorked(company, shift) };
}

it("is a calculated period of the settlement's employee", async () => {
  const { company, employee, settlement } = await createApprovedSettlement();

  expect(await prepareSupplement(company, settlement)).toMatchObject({
    kind: 'supplement',
    status: 'calculated',
    employeeId: employee.id,
    end: '2027-01-12',
    paymentDate: '2027-01-12',
    lineCount: 1,
  });
});

it('pays nothing if nothing has changed', async () => {
  const { company, settlement } = await createApprovedSettlement();

  expect(await prepareSupplement(company, settlement)).toMatchObject({
    grossTotal: '0.00',
    netTotal: '0.00',
    employerCostTotal: '0.00',
  });
});

it('pays nothing for a settlement whose 28 calendar days count for 27', async () => {
  const { company, employee } = await createPayrollFixture();
  await createPeriod(company, { start: '2026-12-01', end: '2026-12-15', status: 'approved' });
  await terminateEmployee(company, employee, '2027-01-12');
  const settlement = await approvePeriod(company, await createSettlement(company, employee));

  const [line] = await fetchLines(company, await prepareSupplement(company, settlement));

  expect(line).toMatchObject({ gross: '0.00', shortfall: '0.00' });
});

describe.each([
  ['an approved period', '2026-12-22'],
  ["the settlement's own days", '2027-01-05'],
])('an absence in %s that is corrected after the settlement', (_, date) => {
  it('is paid back with its share of the rest day', async () => {
    const { company, employee, settlement, correctAbsence } = await settleWithAbsence(date);
    await correctAbsence();

    const supplement = await prepareSupplement(company, settlement);

    const { retroactivePay } = await fetchAmounts(company, supplement, employee);
    expect(retroactivePay).toBe('466.67'); // 400 × 7 / 6
  });

  it('is paid only once', async () => {
    const { company, settlement, correctAbsence } = await settleWithAbsence(date);
    await correctAbsence();
    await approvePeriod(company, await prepareSupplement(company, settlement));

    expect((await prepareSupplement(company, settlement)).grossTotal).toBe('0.00');
  });

  it('is still paid once after Reopen', async () => {
    const { company, settlement, correctAbsence } = await settleWithAbsence(date);
    await correctAbsence();
    const supplement = await approvePeriod(company, await prepareSupplement(company, settlement));
    await getBody(sendReopening(company.owner, supplement));

    expect((await approvePeriod(company, supplement)).grossTotal).toBe('466.67');
  });
});

it.each([
  ['2027-01-12', '7.34'], // 0.625% and 1.125% of 419.72, each rounded
  ['2027-02-15', '0.00'],
])("when paid on %s, withholds %s of December's IMSS", async (paymentDate, expectedImss) => {
  const { company, settlement, correctAbsence } = await settleWithAbsence('2026-12-22');
  await correctAbsence();
  const { id } = await prepareSupplement(company, settlement);

  const { body } = await company.owner.patch(`/payroll-periods/${id}`, { paymentDate });

  expect(body.imssTotal).toBe(expectedImss);
});

it('keeps its settlement from being reopened', async () => {
  const { company, settlement } = await createApprovedSettlement();
  await prepareSupplement(company, settlement);

  const { body } = await sendReopening(company.owner, settlement);

  expect(body.code).toBe('SETTLEMENT_HAS_SUPPLEMENT');
});

it('lets its settlement be reopened once it is deleted', async () => {
  const { company, settlement } = await createApprovedSettlement();
  const { id } = await prepareSupplement(company, settlement);
  await getBody(company.owner.delete(`/payroll-periods/${id}`));

  expect((await sendReopening(company.owner, settlement)).body.status).toBe('calculated');
});

describe('a commission that is entered after the settlement', () => {
  const commission = { concept: 'commission', amount: '20000.00', startDate: '2027-01-12' };

  it.each([
    ['a resignation', {}],
    ['taxed severance pay', { separationPayment: '90000.00' }],
  ])('withholds what the settlement of %s would have withheld for it', async (_, fields) => {
    const onTime = await createSettledEmployee(fields);
    await createEntry(onTime.company, onTime.employee, commission);
    const expected = await approvePeriod(onTime.company, onTime.settlement);
    const { company, employee, settlement } = await createApprovedSettlement(fields);
    const supplement = await prepareSupplement(company, settlement);
    await createEntry(company, employee, commission);

    const { isrTotal, grossTotal } = await approvePeriod(company, supplement);

    expect(grossTotal).toBe('20000.00');
    expect(Number(isrTotal) + Number(settlement.isrTotal)).toBeCloseTo(Number(expected.isrTotal));
  });

  it('is not paid again by the next supplement', async () => {
    const { company, employee, settlement } = await createApprovedSettlement();
    const supplement = await prepareSupplement(company, settlement);
    await createEntry(company, employee, commission);
    await approvePeriod(company, supplement);

    expect((await prepareSupplement(company, settlement)).grossTotal).toBe('0.00');
  });

  it('is rejected without an open supplement', async () => {
    const { company, employee } = await createApprovedSettlement();

    await expect(createEntry(company, employee, commission)).rejects.toThrow('EMPLOYEE_HAS_LEFT');
  });
});

it('requests its net total from treasury', async () => {
  const { company, settlement, correctAbsence } = await settleWithAbsence('2027-01-05');
  await createBankAccount(company);
  await correctAbsence();
  const supplement = await approvePeriod(company, await prepareSupplement(company, settlement));

  const { body } = await sendPaymentRequest(company.owner, supplement);

  expect(body.disbursements).toMatchObject([{ amount: supplement.netTotal }]);
});

it('returns one supplement for two requests at once', async () => {
  const { company, settlement } = await createApprovedSettlement();

  const [first, second] = await Promise.all([
    prepareSupplement(company, settlement),
    prepareSupplement(company, settlement),
  ]);

  expect(second.id).toBe(first.id);
});

it('rejects a settlement that is not approved', async () => {
  const { company, settlement } = await createSettledEmployee();

  expect((await sendSupplement(company.owner, settlement)).body.code).toBe('PERIOD_NOT_APPROVED');
});

it.each([
  ['read', 403],
  ['write', 200],
])('responds to payroll: %s with %i', async (level, expectedStatus) => {
  const { company, settlement } = await createApprovedSettlement();
  const member = await createMember(company, { payroll: level });

  expect((await sendSupplement(member, settlement)).status).toBe(expectedStatus);
});
