import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { acme, listSuggestions } from '../../../../test/suggestions';

describe('recorded transactions', () => {
  it.each([
    ['2026-11-06', true],
    ['2026-11-25', false],
    ['2027-06-30', false],
  ])('gives one dated %s, for a line of 2026-11-10, the isSure %s', async (date, isSure) => {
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

  it('leave no other line of their amount sure to record one', async () => {
    const suggestions = await listSuggestions({
      lines: [{}, { description: 'XIA190128J61' }],
      transactions: [{ date: '2027-01-08' }],
      invoices: [{}],
    });

    expect(suggestions).toMatchObject([
      { kind: 'transaction', isSure: false },
      { kind: 'payment', isSure: false },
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

describe('fees', () => {
  it.each([
    ['COMISION POR TRANSFERENCIA', true],
    ['IVA COM. SERV BCA INTERNET', true],
    ['I.V.A. COMISIÓN', true],
    ['SPEI ENVIADO COMISIONES DE VENTA', false],
    ['COMISION FEDERAL DE ELECTRICIDAD', undefined],
    ['COM FED ELECTRICIDAD', undefined],
    ['COMISION VENTAS OCT JUAN PEREZ', false],
    ['COM MEXICANA SUC 12', false],
    ['COMISIÓN Referencia Numérica: 0000123 Autorización: 00045', true],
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
