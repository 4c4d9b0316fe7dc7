import { expect, it } from 'vitest';
import { acme, listSuggestions } from '../../../../test/suggestions';

it.each([
  'RFC: XIA 190128J61',
  'SPEI XENON ARTICULOS INDUSTRIALES DEL NORESTE SA DE CV',
  'SPEI XENON ARTICULOS INDUSTRIALES DE',
  'XIA190128J61 PAGO FACT A001042 REF 0031126',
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
  ['it was issued after the line', { description: 'XIA190128J61' }, [{ issueDate: '2026-12-01' }]],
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

it.each([
  ['ACME FACT 501 502', 'A-503'],
  ['ACME 501', 'A-503'],
  ['ACME FACT 502 503', 'A-503'],
  ['ACME FACTURA A-999', 'A-1000'],
  ['ACME A12', 'A-11'],
  ['ACME FACT 501', null],
])('is unsure that %j pays the folio %s', async (description, folio) => {
  const suggestions = await listSuggestions({
    lines: [{ description }],
    invoices: [{ ...acme, folio }],
  });

  expect(suggestions).toMatchObject([{ isSure: false }]);
});

it('prefers part of the cited invoice to another of the exact amount', async () => {
  const suggestions = await listSuggestions({
    lines: [{ description: 'ACME ABONO FACTURA 501' }],
    invoices: [
      { ...acme, folio: 'A-501', payableAmount: '2320.00' },
      { ...acme, folio: 'A-502' },
    ],
  });

  expect(suggestions).toMatchObject([
    { folios: ['A-501'], remainingAmount: '1160.00', isSure: false },
  ]);
});

it.each([
  ['JUAN LOPEZ RENTA NOV 2026', { folio: 'A-2026' }],
  ['SPEI RECIBIDO BCO:0127 AZTECA MARIA RUIZ', { folio: 'A-127' }],
  ['SPEI BBVA MEXICO BENEF JUAN LOPEZ', { counterpartyName: 'BBVA México, S.A.' }],
])('is unsure of the coincidence of %j with %j', async (description, invoice) => {
  const suggestions = await listSuggestions({ lines: [{ description }], invoices: [invoice] });

  expect(suggestions).toMatchObject([{ isSure: false }]);
});
