import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { suggestMatches } from './suggestMatches';

const DATE = '2026-11-10';

const accounts = [
  { id: 'main', bank: 'BBVA', name: null, clabe: '012580001234567897', currency: 'MXN' },
  { id: 'payroll', bank: 'Banorte', name: null, clabe: '072580009876543212', currency: 'MXN' },
];
const xenon = {
  counterpartyKey: 'XIA190128J61',
  counterpartyRfc: 'XIA190128J61',
  counterpartyName: 'Xenón Artículos Industriales del Noreste, S.A. de C.V.',
};
const acme = {
  counterpartyKey: 'ACM010101AA1',
  counterpartyRfc: 'ACM010101AA1',
  counterpartyName: 'Acme S. de R.L.',
};

const defaultsByList = {
  lines: {
    bankAccountId: 'main',
    date: DATE,
    amount: '1160.00',
    description: 'SPEI',
    details: null,
  },
  transactions: {
    bankAccountId: 'main',
    kind: 'receipt',
    date: DATE,
    amount: '1160.00',
    counterpartyName: null,
  },
  disbursements: { bankAccountId: 'main', amount: '1160.00', payee: 'Acme', requestDate: DATE },
  invoices: {
    ...xenon,
    direction: 'issued',
    currency: 'MXN',
    folio: null,
    issueDate: '2026-10-01',
    payableAmount: '1160.00',
  },
};

/** The suggestion of each line. A record's id is its list's name and its index, such as `invoices0`. */
async function listSuggestions({ unrecordedAmounts = [], ...fieldsByList }) {
  const entries = Object.entries(defaultsByList).map(([name, defaults]) => [
    name,
    (fieldsByList[name] ?? []).map((fields, index) => ({
      id: name + index,
      ...defaults,
      ...fields,
    })),
  ]);
  const input = { accounts, unrecordedAmounts, ...Object.fromEntries(entries) };
  const suggestions = await suggestMatches(input, async () => undefined);
  return input.lines.map(({ id }) => {
    const { match, ...suggestion } = suggestions.get(id) ?? {};
    const targetIds =
      match?.allocations?.map(({ invoiceId }) => invoiceId) ??
      [match?.transactionId ?? match?.disbursementId].filter(Boolean);
    return match && { ...suggestion, ...match, targetIds };
  });
}

describe('recorded transactions', () => {
  it.each([
    ['2026-11-06', true],
    ['2026-11-25', false],
    ['2026-11-26', undefined],
  ])('gives one dated %s the isSure %s', async (date, isSure) => {
    expect((await listSuggestions({ lines: [{}], transactions: [{ date }] }))[0]?.isSure).toBe(
      isSure,
    );
  });

  it('come before an open invoice of the same amount', async () => {
    const suggestions = await listSuggestions({
      lines: [{ description: 'XIA190128J61' }],
      transactions: [{}],
      invoices: [{}],
    });

    expect(suggestions).toMatchObject([{ targetIds: ['transactions0'] }]);
  });

  it('go to the line that names their counterparty, although another is nearer', async () => {
    const lines = [{}, { date: '2026-11-12', description: 'SPEI ACME' }];

    expect(await listSuggestions({ lines, transactions: [acme] })).toMatchObject([
      undefined,
      { isSure: true },
    ]);
  });

  it('are unsure when two lines fit', async () => {
    expect(await listSuggestions({ lines: [{}, {}], transactions: [{}] })).toMatchObject([
      { isSure: false },
      undefined,
    ]);
  });

  it('are unsure when the line names another counterparty', async () => {
    const suggestions = await listSuggestions({
      lines: [{ description: 'XIA190128J61' }],
      transactions: [acme],
      invoices: [{ payableAmount: '1.00' }],
    });

    expect(suggestions).toMatchObject([{ kind: 'transaction', isSure: false }]);
  });
});

describe('approved disbursements', () => {
  it.each([
    [{ description: 'SPEI ENVIADO ACME' }, true],
    [{ description: 'SPEI ENVIADO' }, false],
    [{ description: 'SPEI ENVIADO ACME', date: '2026-10-10' }, false],
  ])('gives the charge %j the isSure %s', async (line, isSure) => {
    const suggestions = await listSuggestions({
      lines: [{ ...line, amount: '-1160.00' }],
      disbursements: [{}],
    });

    expect(suggestions).toMatchObject([{ targetIds: ['disbursements0'], isSure }]);
  });
});

describe('open invoices', () => {
  it.each([
    'RFC: XIA 190128J61',
    'SPEI XENON ARTICULOS INDUSTRIALES DEL NORESTE SA DE CV',
    'SPEI XENON ARTICULOS INDUSTRIALES DE',
    'PAGO FACT A001042',
  ])('finds the one that %j names among those of its amount', async (details) => {
    const suggestions = await listSuggestions({
      lines: [{ details }],
      invoices: [acme, { folio: 'A-1042' }],
    });

    expect(suggestions).toMatchObject([{ targetIds: ['invoices1'], isSure: true }]);
  });

  it.each([
    ['only its amount fits', {}, [{}]],
    ['the counterparty has two of that amount', { description: 'XIA190128J61' }, [{}, {}]],
    [
      'it was issued after the line',
      { description: 'XIA190128J61' },
      [{ issueDate: '2026-12-01' }],
    ],
  ])('is unsure of the first when %s', async (_, line, invoices) => {
    expect(await listSuggestions({ lines: [line], invoices })).toMatchObject([
      { targetIds: ['invoices0'], isSure: false },
    ]);
  });

  it.each([
    ['two counterparties have the amount', {}, [{}, acme]],
    ['the direction differs', { amount: '-1160.00' }, [{}]],
    ['the currency differs', {}, [{ currency: 'USD' }]],
    [
      'the line names another counterparty',
      { description: 'ACME 1042' },
      [{ folio: '1042' }, { ...acme, payableAmount: '1.00' }],
    ],
  ])('suggests none when %s', async (_, line, invoices) => {
    expect(await listSuggestions({ lines: [line], invoices })).toEqual([undefined]);
  });

  it.each([
    ['350.00', 'ACME', ['invoices0', 'invoices1'], false],
    ['500.00', 'ACME', ['invoices0', 'invoices2'], false],
    ['650.00', 'ACME F-101 Y F-102', ['invoices1', 'invoices2'], true],
  ])(
    'sums invoices of 100, 250 and 400 to %s for %j',
    async (amount, description, targetIds, isSure) => {
      const invoices = ['100.00', '250.00', '400.00'].map((payableAmount, index) => ({
        ...acme,
        payableAmount,
        folio: `F-10${index}`,
      }));

      expect(await listSuggestions({ lines: [{ amount, description }], invoices })).toMatchObject([
        { targetIds, isSure },
      ]);
    },
  );

  it('is unsure when an invoice of that amount was settled without a transaction', async () => {
    const suggestions = await listSuggestions({
      lines: [{ description: 'XIA190128J61' }],
      invoices: [{}],
      unrecordedAmounts: ['1160.00'],
    });

    expect(suggestions).toMatchObject([{ isSure: false }]);
  });

  it('suggests a partial payment of the folio that the line names', async () => {
    const suggestions = await listSuggestions({
      lines: [{ amount: '160.00', description: 'ACME ANTICIPO 1042' }],
      invoices: [{ ...acme, folio: 'A-1042' }],
    });

    expect(suggestions).toMatchObject([
      { allocations: [{ amount: '160.00' }], remainingAmount: '1000.00', isSure: false },
    ]);
  });
});

describe('fees', () => {
  it.each([
    ['COMISION POR TRANSFERENCIA', true],
    ['IVA COM. SERV BCA INTERNET', true],
    ['I.V.A. COMISIÓN', true],
    ['SPEI ENVIADO COMISIONES DE VENTA', false],
    ['COMISION FEDERAL DE ELECTRICIDAD', undefined],
    ['COMPRA AMAZON.COM', undefined],
  ])('gives %j the isSure %s', async (description, isSure) => {
    expect((await listSuggestions({ lines: [{ amount: '-5.00', description }] }))[0]?.isSure).toBe(
      isSure,
    );
  });

  it('is unsure beside a recorded fee of another amount', async () => {
    const suggestions = await listSuggestions({
      lines: [{ amount: '-5.00', description: 'COMISION' }],
      transactions: [{ kind: 'fee', amount: '-5.80' }],
    });

    expect(suggestions).toMatchObject([{ kind: 'fee', isSure: false }]);
  });
});

describe('transfers', () => {
  it("finds the other account by its number, beside the line's own CLABE", async () => {
    const suggestions = await listSuggestions({
      lines: [{ details: '012580001234567897 DE LA CUENTA 0987654321' }],
    });

    expect(suggestions).toMatchObject([
      { otherAccountId: 'payroll', name: 'Banorte ··4321', isSure: true },
    ]);
  });

  it('leaves the fee that names the other account a fee', async () => {
    const line = {
      amount: '-5.00',
      description: 'COMISION SPEI',
      details: 'CTA/CLABE: 072580009876543212',
    };

    expect(await listSuggestions({ lines: [line] })).toMatchObject([{ kind: 'fee' }]);
  });

  it('pairs an opposite line with only one line', async () => {
    const suggestions = await listSuggestions({
      lines: [{}, {}, { bankAccountId: 'payroll', amount: '-1160.00' }],
    });

    expect(suggestions).toMatchObject([
      { otherAccountId: 'payroll', isSure: false },
      undefined,
      { otherAccountId: 'main' },
    ]);
  });
});

it('never suggests one target for two lines', async () => {
  const amount = fc.constantFrom('100.00', '200.00', '300.00');
  const signedAmount = fc.oneof(
    amount,
    amount.map((value) => `-${value}`),
  );
  const bankAccountId = fc.constantFrom('main', 'payroll');
  const input = fc.record({
    lines: fc.array(
      fc.record({
        bankAccountId,
        amount: signedAmount,
        description: fc.constantFrom('SPEI', 'ACME', 'XIA190128J61', 'XIA190128J61 101 102'),
      }),
    ),
    transactions: fc.array(fc.record({ bankAccountId, amount: signedAmount })),
    disbursements: fc.array(fc.record({ amount })),
    invoices: fc.array(fc.record({ payableAmount: amount, folio: fc.constantFrom('101', '102') })),
  });

  await fc.assert(
    fc.asyncProperty(input, async (fieldsByList) => {
      const targetIds = (await listSuggestions(fieldsByList)).flatMap(
        (suggestion) => suggestion?.targetIds ?? [],
      );

      expect(targetIds).toEqual([...new Set(targetIds)]);
    }),
  );
});
