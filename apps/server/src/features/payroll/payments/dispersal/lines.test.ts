import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import {
  clabes,
  createApprovedPayroll,
  createRequestedPayroll,
  sendDispersalFile,
  sendPaymentLineChanges,
  sendPaymentRequest,
} from '../../../../../test/factories/payments';
import {
  fetchLines,
  sendLineChanges,
  sendPeriodAction,
} from '../../../../../test/factories/payroll';
import { sendDisbursementAction } from '../../../../../test/factories/treasury';

const MISTYPED_CLABE = '032180000118359718';
const MIXED_PAYROLL = {
  banks: ['santander'],
  employeeClabes: [clabes.santander, undefined, MISTYPED_CLABE, clabes.bbva],
};

function fetchPage({ clerk, disbursement }, query = {}) {
  const search = new URLSearchParams(query);
  return getBody(clerk.get(`/payroll-disbursements/${disbursement.id}/lines?${search}`));
}

it('lists the employees that are left out, with the reason', async () => {
  const payroll = await createRequestedPayroll(MIXED_PAYROLL);

  expect((await fetchPage(payroll, { status: 'omitted' })).items).toMatchObject([
    { employeeName: 'Beto Muñoz Gil', omissionReason: 'missingClabe', amount: '5684.26' },
    { employeeName: 'Ciro Muñoz Gil', omissionReason: 'invalidClabe' },
    { employeeName: 'Dora Muñoz Gil', omissionReason: 'unreachableBank' },
  ]);
});

it('continues a filtered list from its cursor', async () => {
  const payroll = await createRequestedPayroll(MIXED_PAYROLL);
  const query = { status: 'omitted', limit: 2 };
  const { nextCursor: cursor } = await fetchPage(payroll, query);

  expect(await fetchPage(payroll, { ...query, cursor })).toMatchObject({
    items: [{ employeeName: 'Dora Muñoz Gil' }],
    nextCursor: null,
  });
});

it('sums the file and those left out to the disbursement', async () => {
  const { clerk, disbursement } = await createRequestedPayroll(MIXED_PAYROLL);
  await sendDispersalFile(clerk, disbursement);

  // 5,684.26 + 3 × 5,684.26
  expect(await getBody(clerk.get(`/payroll-disbursements/${disbursement.id}`))).toMatchObject({
    amount: '22737.04',
    totals: {
      filed: { lineCount: 1, amount: '5684.26' },
      ready: { lineCount: 0, amount: '0.00' },
      omitted: { lineCount: 3, amount: '17052.78' },
    },
  });
});

it('lists an employee with no net, whose own account then has no disbursement', async () => {
  const { company, clerk, period } = await createApprovedPayroll({
    status: 'calculated',
    banks: ['bbva', 'banorte'],
    employeeClabes: [clabes.bbva, clabes.banorte],
  });
  await sendLineChanges(clerk, (await fetchLines(company, period))[0], { daysWorked: '0' });
  await getBody(sendPeriodAction(company.owner, period, 'approve'));

  const { disbursements } = await getBody(sendPaymentRequest(clerk, period));

  expect(disbursements).toMatchObject([{ account: { layout: 'banorte' } }]);
  expect((await fetchPage({ clerk, disbursement: disbursements[0] })).items).toMatchObject([
    { amount: '0.00', omissionReason: 'zeroNet' },
    { amount: '5684.26', status: 'ready' },
  ]);
});

it('leaves out an employee who was paid by other means', async () => {
  const payroll = await createRequestedPayroll({ employeeClabes: [clabes.bbva, clabes.hsbc] });
  const [line] = (await fetchPage(payroll)).items;

  await sendPaymentLineChanges(payroll.clerk, line, { isPaidOtherwise: true });

  expect((await sendDispersalFile(payroll.clerk, payroll.disbursement)).body.paymentCount).toBe(1);
});

it('files again only the transfer that the bank returned', async () => {
  const payroll = await createRequestedPayroll({ employeeClabes: [clabes.bbva, clabes.hsbc] });
  await sendDispersalFile(payroll.clerk, payroll.disbursement);
  const [line] = (await fetchPage(payroll, { search: 'beto' })).items;

  await sendPaymentLineChanges(payroll.clerk, line, { isPaidOtherwise: false });

  expect((await fetchPage(payroll)).items.map(({ status }) => status)).toEqual(['filed', 'ready']);
});

it('keeps a line in its second file when the return from the first is repeated', async () => {
  const payroll = await createRequestedPayroll();
  const { clerk, disbursement } = payroll;
  await getBody(sendDispersalFile(clerk, disbursement));
  const [line] = (await fetchPage(payroll)).items;
  await getBody(sendPaymentLineChanges(clerk, line, { isPaidOtherwise: false }));
  await getBody(sendDispersalFile(clerk, disbursement));

  const { body } = await sendPaymentLineChanges(clerk, line, { isPaidOtherwise: false });

  expect(body.code).toBe('CONCURRENT_UPDATE');
  expect((await fetchPage(payroll)).items).toMatchObject([{ status: 'filed' }]);
});

it('still leaves out an employee paid by other means when the payment is requested again', async () => {
  const payroll = await createRequestedPayroll();
  const { company, clerk, period } = payroll;
  const [line] = (await fetchPage(payroll)).items;
  await sendPaymentLineChanges(clerk, line, { isPaidOtherwise: true });
  await sendDisbursementAction(company.owner, payroll.disbursement, 'reject', {});

  const { disbursements } = await getBody(sendPaymentRequest(clerk, period));

  expect((await fetchPage({ clerk, disbursement: disbursements[1] })).items).toMatchObject([
    { omissionReason: 'paidOtherwise' },
  ]);
});

it('does not restore a removed isPaidOtherwise when the payment is requested a third time', async () => {
  const payroll = await createRequestedPayroll();
  const { company, clerk, period } = payroll;
  let { disbursement } = payroll;

  for (const isPaidOtherwise of [true, false]) {
    const [line] = (await fetchPage({ clerk, disbursement })).items;
    await getBody(sendPaymentLineChanges(clerk, line, { isPaidOtherwise }));
    await getBody(sendDisbursementAction(company.owner, disbursement, 'reject', {}));
    disbursement = (await getBody(sendPaymentRequest(clerk, period))).disbursements.at(-1);
  }

  expect((await fetchPage({ clerk, disbursement })).items).toMatchObject([{ status: 'ready' }]);
});
