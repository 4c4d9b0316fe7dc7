import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { createApprovedPayroll, setPayingAccount } from '../../../../../test/factories/payments';
import { createBankAccount } from '../../../../../test/factories/treasury';

async function fetchAccounts(client) {
  return (await getBody(client.get('/paying-accounts'))).items;
}

it("shows the clerk each MXN account's bank and last digits, and no balance or CLABE", async () => {
  const { company, clerk, accounts } = await createApprovedPayroll();
  await createBankAccount(company, { currency: 'USD' });

  expect(await fetchAccounts(clerk)).toEqual([
    {
      id: accounts[0].id,
      name: 'bbva ··7890',
      role: 'default',
      customerNumber: null,
      layout: 'bbva',
    },
  ]);
});

it('leaves the previous default paying its own bank', async () => {
  const { clerk, accounts } = await createApprovedPayroll({ banks: ['bbva', 'santander'] });

  await setPayingAccount(clerk, accounts[1], { role: 'default' });

  expect((await fetchAccounts(clerk)).map(({ role }) => role)).toEqual(['ownBank', 'default']);
});

it("returns 422 for an issuer number that exceeds Banorte's five digits", async () => {
  const { clerk, accounts } = await createApprovedPayroll({ banks: ['banorte'] });
  const settings = { role: 'default', customerNumber: '123456' };

  expect(await clerk.put(`/paying-accounts/${accounts[0].id}`, settings)).toMatchObject({
    status: 422,
    body: { errors: { customerNumber: { code: 'CUSTOMER_NUMBER_TOO_LONG' } } },
  });
});

it('returns 404 for a USD account', async () => {
  const { company, clerk } = await createApprovedPayroll();
  const { id } = await createBankAccount(company, { currency: 'USD' });

  expect((await clerk.put(`/paying-accounts/${id}`, { role: 'default' })).status).toBe(404);
});
