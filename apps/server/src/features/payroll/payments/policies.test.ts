import { expect, it } from 'vitest';
import { createMember } from '../../../../test/factories/companies';
import {
  createApprovedPayroll,
  createRequestedPayroll,
  sendDispersalFile,
} from '../../../../test/factories/payments';
import { queryAsUser } from '../../../../test/sql';

it.each(['payment_lines', 'dispersal_files'])('hides %s from treasury', async (table) => {
  const { company, clerk, disbursement } = await createRequestedPayroll();
  await sendDispersalFile(clerk, disbursement);
  const treasurer = await createMember(company, { treasury: 'approve', cfo: 'approve' });

  expect(await queryAsUser(clerk, `select id from ${table}`)).toHaveLength(1);
  expect(await queryAsUser(treasurer, `select id from ${table}`)).toEqual([]);
});

it.each(['list_payroll_bank_accounts', 'list_payroll_disbursements'])(
  'returns nothing from %s without a payroll level',
  async (functionName) => {
    const { company, clerk } = await createRequestedPayroll();
    const supervisor = await createMember(company, { attendance: 'approve' });
    const statement = `select id from ${functionName}('${company.id}')`;

    expect(await queryAsUser(clerk, statement)).toHaveLength(1);
    expect(await queryAsUser(supervisor, statement)).toEqual([]);
  },
);

it.each([
  ['read', '1.00', 'payroll level write is required'],
  ['write', '5684.27', 'PAYROLL_OVER_REQUESTED'],
])('lets no member with payroll %s request %s in SQL', async (level, amount, expectedMessage) => {
  const { company, period, accounts } = await createApprovedPayroll();
  const member = await createMember(company, { payroll: level });
  const ids = `'${company.id}', '${period.id}', '${accounts[0].id}'`;

  await expect(
    queryAsUser(member, `select request_payroll_disbursement(${ids}, ${amount}, 'Nómina', null)`),
  ).rejects.toThrow(expectedMessage);
});
