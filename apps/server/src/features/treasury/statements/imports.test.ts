import { beforeEach, describe, expect, it } from 'vitest';
import { generateBbvaStatement } from '../../../../dev/generateStatement';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import {
  createBanamexFile,
  createBanorteFile,
  createBanorteShortFile,
  createLines,
  createSantanderFile,
} from '../../../../test/factories/statementFiles';
import {
  confirmLine,
  fetchLines,
  importStatement,
  sendStatement,
} from '../../../../test/factories/statements';
import { createBankAccount, fetchBankAccount } from '../../../../test/factories/treasury';

const lines = createLines([
  ['2026-11-03', '5000.00'],
  ['2026-11-04', '-100.00'],
  ['2026-11-04', '-100.00'],
  ['2026-11-05', '-250.50'],
]);
const file = generateBbvaStatement(lines);
const expectedLines = lines.map(({ date, amount }) => ({ date, amount }));

let company;
let bankAccount;

beforeEach(async () => {
  company = await createTestCompany();
  bankAccount = await createBankAccount(company, {
    balance: '100000.00',
    openingDate: '2026-10-01',
  });
});

it('saves identical rows as distinct lines, and changes no balance', async () => {
  await importStatement(company, bankAccount, file);

  expect(await fetchLines(company, bankAccount)).toMatchObject(expectedLines);
  expect(await fetchBankAccount(company, bankAccount)).toMatchObject({ balance: '100000.00' });
});

it('previews without saving', async () => {
  const preview = await importStatement(company, bankAccount, file, { dryRun: true });

  expect(preview).toMatchObject({
    startDate: '2026-11-03',
    endDate: '2026-11-05',
    newCount: 4,
    depositTotal: '5000.00',
    chargeTotal: '450.50',
    closingBalance: '104549.50',
  });
  expect(await fetchLines(company, bankAccount)).toEqual([]);
});

it('saves no line of a file that has an error', async () => {
  const response = await sendStatement(
    company.owner,
    bankAccount,
    file.toString('latin1').replace('250.50', 'x'),
  );

  expect(response).toMatchObject({
    status: 422,
    body: { errors: { 'row 2, column cargo': { code: 'INVALID_AMOUNT' } } },
  });
  expect(await fetchLines(company, bankAccount)).toEqual([]);
});

it('counts and leaves out rows of 0.00 and rows before the opening date', async () => {
  const entries = [
    ['2026-09-30', '700.00'],
    ['2026-10-01', '0.00'],
    ['2026-10-01', '40.00'],
  ];

  const result = await importStatement(
    company,
    bankAccount,
    createBanamexFile(createLines(entries)),
  );

  expect(result).toMatchObject({ beforeOpeningCount: 1, zeroAmountCount: 1, newCount: 1 });
  expect(await fetchLines(company, bankAccount)).toMatchObject([{ amount: '40.00' }]);
});

it('saves a description that has control characters', async () => {
  await importStatement(
    company,
    bankAccount,
    createBanorteFile(createLines([['2026-11-03', '1.00', 'PAGO\u0000 \u0007UNO']])),
  );

  expect(await fetchLines(company, bankAccount)).toMatchObject([{ description: 'PAGO UNO' }]);
});

it('does not take a note under the table for an account number', async () => {
  const content = `${createSantanderFile(lines)}\nGenerado el 05/11/2026`;

  expect(await importStatement(company, bankAccount, content)).toMatchObject({ newCount: 4 });
});

describe('a second statement', () => {
  it.each([
    ['is the same file', file, file],
    ['overlaps', generateBbvaStatement(lines.slice(0, 3)), generateBbvaStatement(lines.slice(1))],
    [
      'follows one that ended mid-day',
      createBanamexFile(lines.slice(0, 2)),
      createBanamexFile(lines.slice(1)),
    ],
    [
      "is in the bank's other layout",
      createBanorteFile(lines),
      createBanorteShortFile(lines.map((line) => ({ ...line, description: 'OTRO' }))),
    ],
  ])('adds nothing twice when it %s', async (_, firstFile, secondFile) => {
    await importStatement(company, bankAccount, firstFile);

    await importStatement(company, bankAccount, secondFile);

    expect(await fetchLines(company, bankAccount)).toMatchObject(expectedLines);
  });

  it('adds nothing twice when both are sent at once', async () => {
    await Promise.all([1, 2].map(() => importStatement(company, bankAccount, file)));

    expect(await fetchLines(company, bankAccount)).toMatchObject(expectedLines);
  });
});

describe("another account's statement", () => {
  it.each([createBanorteFile, createSantanderFile, createBanamexFile])(
    'is rejected by its number in %o',
    async (createFile) => {
      const { body } = await sendStatement(
        company.owner,
        bankAccount,
        createFile(lines, { accountNumber: '7654321' }),
      );

      expect(body.errors.file).toMatchObject({
        code: 'STATEMENT_OF_OTHER_ACCOUNT',
        parameters: { fileAccountName: '7654321', accountName: 'BBVA ··6789' },
      });
    },
  );

  it('is rejected with the name of the own account that it belongs to', async () => {
    await createBankAccount(company, {
      bank: 'Banorte',
      name: 'Nómina',
      clabe: '072580009876543212',
    });

    const { body } = await sendStatement(
      company.owner,
      bankAccount,
      createBanorteFile(lines, { accountNumber: '0987654321' }),
    );

    expect(body.errors.file.parameters.fileAccountName).toBe('Banorte Nómina ··4321');
  });

  it.each(
    [
      createBanorteFile(lines, { currency: 'USD' }),
      createBanamexFile(lines, { currency: 'Dólares' }),
    ].map((content) => [content]),
  )('is rejected by its currency (%#)', async (content) => {
    const { body } = await sendStatement(company.owner, bankAccount, content);

    expect(body.errors.file).toMatchObject({
      code: 'STATEMENT_IN_OTHER_CURRENCY',
      parameters: { fileCurrency: 'USD' },
    });
  });
});

describe('undoing an import', () => {
  it('deletes only the lines that it added', async () => {
    await importStatement(company, bankAccount, generateBbvaStatement(lines.slice(0, 1)));
    const { importId } = await importStatement(company, bankAccount, file);

    await getBody(company.owner.delete(`/statement-imports/${importId}`));

    expect(await fetchLines(company, bankAccount)).toMatchObject([{ amount: '5000.00' }]);
  });

  it('returns 409 once one of its lines is confirmed', async () => {
    const { importId } = await importStatement(company, bankAccount, file);
    const [line] = await fetchLines(company, bankAccount);
    await confirmLine(company, line, { kind: 'payment' });

    const response = await company.owner.delete(`/statement-imports/${importId}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'IMPORT_HAS_MATCHES' } });
  });
});
