import { expect, it } from 'vitest';
import { createPeriod, sendPeriodAction } from '../../../../test/factories/payroll';
import {
  createEmployer,
  createEntry,
  fetchEntries,
  fetchEntry,
  fetchEntryAmounts,
  LATE_JANUARY,
  sendEntry,
  sendEntryChanges,
} from '../../../../test/factories/payrollEntries';
import { sendOverlappingRequests } from '../../../../test/overlappingRequests';

const LOAN = { concept: 'loan', totalAmount: '1000', amount: '200' };

async function createEntryInPeriod(fields, status = 'approved') {
  const { company, employee } = await createEmployer({ dailyWage: '800' });
  const entry = await createEntry(company, employee, fields);
  return { company, entry, period: await createPeriod(company, { status }) };
}

function sendEnd(company, entry) {
  return company.owner.post(`/payroll-entries/${entry.id}/end`);
}

it('applies a new amount only to the periods that are not final', async () => {
  const { company, entry, period } = await createEntryInPeriod({
    concept: 'transport',
    amount: '100',
  });

  await sendEntryChanges(company.owner, entry, { amount: '150' });

  const nextPeriod = await createPeriod(company, LATE_JANUARY);
  expect(await fetchEntryAmounts(company, period)).toEqual({ transport: '100.00' });
  expect(await fetchEntryAmounts(company, nextPeriod)).toEqual({ transport: '150.00' });
});

it('keeps a one-time entry one-time when its amount changes', async () => {
  const { company, entry } = await createEntryInPeriod({ amount: '500' }, 'draft');

  const { body } = await sendEntryChanges(company.owner, entry, { amount: '450' });

  expect(body).toMatchObject({ recurrence: 'once', amount: '450.00', totalAmount: '450.00' });
});

it('divides only the balance into a new number of installments', async () => {
  const { company, entry } = await createEntryInPeriod(LOAN);

  const { body } = await sendEntryChanges(company.owner, entry, { installmentCount: 2 });

  expect(body).toMatchObject({ balance: '800.00', amount: '400.00' });
});

it.each([
  [{ amount: '500' }, { amount: '800' }, 'amount'],
  [LOAN, { totalAmount: '199.99', amount: '100' }, 'totalAmount'],
  [LOAN, { startDate: '2027-01-20' }, 'startDate'],
  [{ amount: '500', recurrence: 'recurring' }, { recurrence: 'once' }, 'recurrence'],
])('keeps what was paid of %j against %j', async (fields, changes, field) => {
  const { company, entry } = await createEntryInPeriod(fields);

  const { body } = await sendEntryChanges(company.owner, entry, changes);

  expect(body.errors[field].code).toBe('ENTRY_ALREADY_PAID');
});

it('does not extend a recurring entry over a final period that did not pay it', async () => {
  const { company, entry } = await createEntryInPeriod({ amount: '100', endDate: '2027-01-15' });
  await createPeriod(company, { ...LATE_JANUARY, status: 'approved' });

  const { body } = await sendEntryChanges(company.owner, entry, { endDate: null });

  expect(body.errors.endDate.code).toBe('ENDS_IN_FINAL_PERIOD');
});

it('deducts nothing more of an ended loan, and keeps its balance', async () => {
  const { company, entry } = await createEntryInPeriod(LOAN);

  const { body } = await sendEnd(company, entry);

  expect(body).toMatchObject({ state: 'ended', endDate: '2027-01-15', balance: '800.00' });
  expect(await fetchEntryAmounts(company, await createPeriod(company, LATE_JANUARY))).toEqual({});
});

it('resumes an ended loan', async () => {
  const { company, entry } = await createEntryInPeriod(LOAN);
  await sendEnd(company, entry);

  await sendEntryChanges(company.owner, entry, { endDate: null });

  const nextPeriod = await createPeriod(company, LATE_JANUARY);
  expect(await fetchEntryAmounts(company, nextPeriod)).toEqual({ loan: '200.00' });
});

it('does not delete an entry of which an approved line has paid a part', async () => {
  const { company, entry } = await createEntryInPeriod(LOAN);

  const response = await company.owner.delete(`/payroll-entries/${entry.id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'RECORD_IS_FINAL' } });
});

it('requires a recalculation before Approve once an entry is deleted', async () => {
  const { company, entry, period } = await createEntryInPeriod(LOAN, 'calculated');
  await company.owner.delete(`/payroll-entries/${entry.id}`);

  const { body } = await sendPeriodAction(company.owner, period, 'approve');

  expect(body.code).toBe('RECALCULATION_REQUIRED');
});

it('rejects an edit that waited for the approval which paid the entry', async () => {
  const { company, entry, period } = await createEntryInPeriod({ amount: '500' }, 'calculated');

  const statuses = await sendOverlappingRequests(
    { table: 'payroll_periods', id: period.id },
    () => sendPeriodAction(company.owner, period, 'approve'),
    () => sendEntryChanges(company.owner, entry, { amount: '100' }),
  );

  expect(statuses).toEqual([200, 422]);
  expect(await fetchEntry(company, entry)).toMatchObject({
    amount: '500.00',
    paidAmount: '500.00',
  });
});

it('rejects an approval that waited for the deletion of an entry which it pays', async () => {
  const { company, entry, period } = await createEntryInPeriod({ amount: '500' }, 'calculated');

  const statuses = await sendOverlappingRequests(
    { table: 'payroll_periods', id: period.id },
    () => company.owner.delete(`/payroll-entries/${entry.id}`),
    () => sendPeriodAction(company.owner, period, 'approve'),
  );

  expect(statuses).toEqual([204, 409]);
  expect(await fetchEntries(company)).toEqual([]);
});

it('rejects an approval that waited for the creation of an entry in its period', async () => {
  const { company, entry, period } = await createEntryInPeriod({ amount: '500' }, 'calculated');
  const fields = { recurrence: 'recurring', amount: '100' };

  const statuses = await sendOverlappingRequests(
    { table: 'payroll_periods', id: period.id },
    () => sendEntry(company.owner, { id: entry.employeeId }, fields),
    () => sendPeriodAction(company.owner, period, 'approve'),
  );

  expect(statuses).toEqual([201, 409]);
});
