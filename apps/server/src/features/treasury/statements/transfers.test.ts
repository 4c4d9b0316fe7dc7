import { beforeEach, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import {
  confirmLine,
  fetchLines,
  importLines,
  sendConfirmation,
  sendLineAction,
} from '../../../../test/factories/statements';
import { createBankAccount, fetchBankAccount } from '../../../../test/factories/treasury';

const DATE = '2026-11-03';

let company;
let source;
let target;

beforeEach(async () => {
  company = await createTestCompany();
  source = await createBankAccount(company, { balance: '10000.00' });
  target = await createBankAccount(company, { balance: '0.00', clabe: '072580009876543212' });
});

function fetchBalances(accounts = [source, target]) {
  return Promise.all(
    accounts.map(async (account) => (await fetchBankAccount(company, account)).balance),
  );
}

async function importBothSides() {
  await importLines(company, source, [[DATE, '-3000.00', 'TRASPASO']]);
  const [targetLine] = await importLines(company, target, [[DATE, '3000.00', 'SPEI RECIBIDO']]);
  const [sourceLine] = await fetchLines(company, source);
  return [sourceLine, targetLine];
}

it('suggests the recorded side for the other statement', async () => {
  const [, targetLine] = await importBothSides();

  await confirmLine(company, targetLine);

  expect(await fetchLines(company, source)).toMatchObject([
    { suggestion: { match: { kind: 'transaction' }, isSure: true } },
  ]);
});

it('records one transfer when both lines are confirmed as transfers at once', async () => {
  const lines = await importBothSides();

  await Promise.all(lines.map((line) => confirmLine(company, line)));

  expect(await fetchBalances()).toEqual(['7000.00', '3000.00']);
});

it('records one transfer for two lines that are six days apart', async () => {
  const [sourceLine] = await importLines(company, source, [[DATE, '-3000.00', target.clabe]]);
  const [targetLine] = await importLines(company, target, [
    ['2026-11-09', '3000.00', source.clabe],
  ]);

  await confirmLine(company, sourceLine);
  await confirmLine(company, targetLine);

  expect(await fetchBalances()).toEqual(['7000.00', '3000.00']);
});

it.each([
  ['-3000.00', '7000.00'],
  ['3000.00', '13000.00'],
])(
  "changes only this account for %s before the other's opening date",
  async (amount, expectedBalance) => {
    const laterAccount = await createBankAccount(company, {
      balance: '500.00',
      clabe: '014580001111111119',
      openingDate: '2026-12-01',
    });
    const [line] = await importLines(company, source, [[DATE, amount, laterAccount.clabe]]);

    await Promise.all([confirmLine(company, line), confirmLine(company, line)]);
    expect(await fetchBalances([source, laterAccount])).toEqual([expectedBalance, '500.00']);

    await getBody(sendLineAction(company.owner, line, 'undo'));
    expect(await fetchBalances([source, laterAccount])).toEqual(['10000.00', '500.00']);
  },
);

it('records two identical transfers of one day', async () => {
  const entry = [DATE, '-3000.00', `SPEI ENVIADO ${target.clabe}`];

  for (const line of await importLines(company, source, [entry, entry]))
    await confirmLine(company, line);

  expect(await fetchBalances()).toEqual(['4000.00', '6000.00']);
});

it('keeps a transfer that the other statement shows when one match is undone', async () => {
  const lines = await importBothSides();
  for (const line of lines) await confirmLine(company, line);

  await getBody(sendLineAction(company.owner, lines[0], 'undo'));

  expect(await fetchBalances()).toEqual(['7000.00', '3000.00']);
});

it('records exactly the amounts of both sides across currencies', async () => {
  const usdAccount = await createBankAccount(company, {
    balance: '987654.32',
    currency: 'USD',
    clabe: '014580001111111119',
  });
  const [line] = await importLines(company, target, [[DATE, '17000000.01']]);

  await confirmLine(company, line, {
    kind: 'transfer',
    otherAccountId: usdAccount.id,
    otherAmount: '987654.32',
  });

  expect(await fetchBalances([usdAccount, target])).toEqual(['0.00', '17000000.01']);
});

it("returns 422 for the line's own account", async () => {
  const [line] = await importLines(company, source, [[DATE, '-3000.00']]);

  const { body } = await sendConfirmation(company.owner, line, {
    kind: 'transfer',
    otherAccountId: source.id,
  });

  expect(body.errors).toMatchObject({ otherAccountId: { code: 'SAME_ACCOUNT' } });
});
