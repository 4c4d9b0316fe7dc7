import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { sendReopening } from '../../../../test/factories/payGroups';
import {
  createApprovedPayroll,
  createRequestedPayroll,
  sendDispersalFile,
  sendPaymentLineChanges,
  sendPaymentRequest,
} from '../../../../test/factories/payments';
import { fetchPeriod, sendPeriodAction } from '../../../../test/factories/payroll';
import { createEntry } from '../../../../test/factories/payrollEntries';
import { approvePeriod } from '../../../../test/factories/settlements';
import { sendDisbursementAction } from '../../../../test/factories/treasury';

async function fetchDisbursements({ company }) {
  return (await getBody(company.owner.get('/disbursements'))).items;
}

it('rejects the pending request of a period that is reopened', async () => {
  const payroll = await createRequestedPayroll();

  await getBody(sendReopening(payroll.company.owner, payroll.period));

  expect(await fetchDisbursements(payroll)).toMatchObject([
    { status: 'rejected', rejectReason: 'Nómina reabierta' },
  ]);
});

it('requests the new net after a period is reopened and approved again', async () => {
  const payroll = await createRequestedPayroll();
  const { company, clerk, period, employees } = payroll;
  await getBody(sendReopening(payroll.company.owner, payroll.period));
  await createEntry(company, employees[0], {
    concept: 'unionDues',
    amount: '100.00',
    startDate: period.start,
  });
  await getBody(sendPeriodAction(company.owner, period, 'calculate'));
  await getBody(sendPeriodAction(company.owner, period, 'approve'));

  // 5,684.26 − 100
  expect((await getBody(sendPaymentRequest(clerk, period))).disbursements).toMatchObject([
    { status: 'rejected' },
    { status: 'requested', amount: '5584.26', hasLines: true },
  ]);
});

it.each([[['approve']], [['approve', 'pay']]])(
  'returns 409 after treasury did %j',
  async (actions) => {
    const payroll = await createRequestedPayroll();
    for (const action of actions) {
      await getBody(
        sendDisbursementAction(payroll.company.owner, payroll.disbursement, action, {}),
      );
    }

    expect((await sendReopening(payroll.company.owner, payroll.period)).body.code).toBe(
      'PERIOD_HAS_PAYMENT',
    );
  },
);

it('returns 409 until the bank file of a pending request is discarded', async () => {
  const payroll = await createRequestedPayroll();
  const file = await getBody(sendDispersalFile(payroll.clerk, payroll.disbursement));
  expect((await sendReopening(payroll.company.owner, payroll.period)).body.code).toBe(
    'PERIOD_HAS_PAYMENT',
  );

  await payroll.clerk.post(`/dispersal-files/${file.id}/discard`);

  expect((await sendReopening(payroll.company.owner, payroll.period)).status).toBe(200);
});

it('returns 409 once an employee is paid by other means', async () => {
  const { company, clerk, period, disbursement } = await createRequestedPayroll();
  const { items } = await getBody(clerk.get(`/payroll-disbursements/${disbursement.id}/lines`));
  await getBody(sendPaymentLineChanges(clerk, items[0], { isPaidOtherwise: true }));

  expect((await sendReopening(company.owner, period)).body.code).toBe('PERIOD_HAS_PAYMENT');
});

it('leaves no pending request when Reopen and Request payment are concurrent', async () => {
  const payroll = await createApprovedPayroll();

  await Promise.all([
    sendPaymentRequest(payroll.clerk, payroll.period),
    sendReopening(payroll.company.owner, payroll.period),
  ]);

  expect((await fetchPeriod(payroll.company, payroll.period)).status).toBe('calculated');
  expect((await fetchDisbursements(payroll)).filter(({ status }) => status !== 'rejected')).toEqual(
    [],
  );
});

it("lets only one of Reopen and treasury's concurrent approval succeed", async () => {
  const payroll = await createRequestedPayroll();

  const responses = await Promise.all([
    sendDisbursementAction(payroll.company.owner, payroll.disbursement, 'approve'),
    sendReopening(payroll.company.owner, payroll.period),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('keeps the rejected request of a reopened period that is deleted', async () => {
  const payroll = await createRequestedPayroll();
  await getBody(sendReopening(payroll.company.owner, payroll.period));

  await getBody(payroll.clerk.delete(`/payroll-periods/${payroll.period.id}`));

  expect(await fetchDisbursements(payroll)).toMatchObject([
    { status: 'rejected', payrollPeriodId: null },
  ]);
});

it('can correct a period whose net is too large to request', async () => {
  const { company, clerk, period, employees } = await createApprovedPayroll();
  await getBody(sendReopening(company.owner, period));
  await createEntry(company, employees[0], { concept: 'reimbursement', amount: '999999999999.99' });
  await approvePeriod(company, period);

  expect((await sendPaymentRequest(clerk, period)).body.code).toBe('AMOUNT_OUT_OF_RANGE');
  expect((await sendReopening(company.owner, period)).status).toBe(200);
});
