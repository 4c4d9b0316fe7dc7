import { beforeAll, beforeEach, expect, it } from 'vitest';
import { anonymousClient, createClient, getBody } from '../../test/client';
import { testServer } from '../../test/testServer';
import { DEMO_PASSWORD, demoEmails } from './demoGroup';
import { seedDemoData } from './seedDemoData';

async function listItems(email, path) {
  const account = await getBody(
    anonymousClient.post('/auth/login', { email, password: DEMO_PASSWORD }),
  );
  return (await getBody(createClient(account).get(path))).items;
}

beforeAll(() => seedDemoData(testServer.databaseUrl, testServer.fileStore), 120_000);
beforeEach(() => testServer.clock.setTime(undefined));

it.each(Object.values(demoEmails))('gives %s a company', async (email) => {
  expect(await listItems(email, '/companies')).not.toEqual([]);
});

it('fills the Home card of three companies', async () => {
  const cards = await listItems(demoEmails.owner, '/dashboard');

  expect(
    cards.filter((card) => card.checkedInCount > 0 && Number(card.payrollTotal) > 0),
  ).toHaveLength(3);
});

it('gives the employee two payslips', async () => {
  const [company] = await listItems(demoEmails.employee, '/companies');

  expect(await listItems(demoEmails.employee, `/companies/${company.id}/payslips`)).toHaveLength(2);
});

it('gives the first company a semimonthly and a weekly pay group', async () => {
  const [company] = await listItems(demoEmails.employee, '/companies');

  expect(await listItems(demoEmails.owner, `/companies/${company.id}/pay-groups`)).toMatchObject([
    { frequency: 'semimonthly' },
    { frequency: 'weekly' },
  ]);
});

it("writes the employee's contract to the given file store", async () => {
  const [{ id, employeeId }] = await listItems(demoEmails.employee, '/companies');

  const [contract] = await listItems(
    demoEmails.employee,
    `/companies/${id}/employees/${employeeId}/contracts`,
  );

  expect(testServer.fileStore.contentByKey.has(contract.fileKey)).toBe(true);
});

it('adds nothing when it runs again', async () => {
  await seedDemoData(testServer.databaseUrl, testServer.fileStore);

  expect(await listItems(demoEmails.owner, '/companies')).toHaveLength(3);
});
