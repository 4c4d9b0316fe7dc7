import { expect, it } from 'vitest';
import { findMappingError, mapCfdi } from '../../../test/cfdi';

const FIRST_UUID = '11111111-1111-4111-8111-111111111111';
const SECOND_UUID = '22222222-2222-4222-8222-222222222222';

const relations = [
  { relationType: '07', uuid: FIRST_UUID },
  { relationType: '01', uuid: FIRST_UUID },
  { relationType: '04', uuid: SECOND_UUID },
];

function createComplement(paymentValues, ...documentValues) {
  const documents = documentValues.map((values) => ({
    uuid: FIRST_UUID,
    currency: 'MXN',
    equivalence: null,
    installmentNumber: '2',
    paidAmount: '400',
    ...values,
  }));
  const payment = { dateTime: '2026-11-05T12:00:00', currency: 'MXN', exchangeRate: null };
  const payments = [{ ...payment, amount: '900', documents, ...paymentValues }];
  return { type: 'P', subtotal: '0', tax: null, total: '0', headerTaxes: [], payments };
}

it('credits each related invoice once, except a substituted one', () => {
  expect(mapCfdi({ type: 'E', relations })).toMatchObject({
    fields: { type: 'creditNote' },
    relations: [{ invoiceUuid: FIRST_UUID }],
    replacedUuids: [SECOND_UUID],
  });
});

it('credits nothing for the relations of an invoice', () => {
  expect(mapCfdi({ relations }).relations).toEqual([]);
});

it('has a relation for each paid document', () => {
  const complement = createComplement({}, {}, { uuid: SECOND_UUID, paidAmount: '499.995' });

  expect(mapCfdi(complement).relations).toMatchObject([
    { invoiceUuid: FIRST_UUID, date: '2026-11-05', amount: '400.00', installmentNumber: 2 },
    { invoiceUuid: SECOND_UUID, amount: '500.00' },
  ]);
});

it.each([
  ['MXN', 'USD', '18', '18', '1'],
  ['USD', 'USD', '18', null, '18'],
  // 1 / 0.055
  ['USD', 'MXN', null, '0.055', '18.181818'],
  // 18 / 0.9
  ['EUR', 'USD', '18', '0.9', '20'],
  ['USD', 'MXN', '1', null, null],
])(
  'converts %s paid in %s at TipoCambioP %j and EquivalenciaDR %j to the rate %j',
  (currency, paymentCurrency, exchangeRate, equivalence, expectedRate) => {
    const payment = { currency: paymentCurrency, exchangeRate };

    expect(mapCfdi(createComplement(payment, { currency, equivalence })).relations).toMatchObject([
      { currency, amount: '400.00', exchangeRate: expectedRate },
    ]);
  },
);

it.each([
  [{}, '900.00'],
  [{ previousBalance: '1000', remainingBalance: '250' }, '750.00'],
])('derives a missing ImpPagado with %j as %s', (balances, amount) => {
  const complement = createComplement({}, { paidAmount: null, ...balances });

  expect(mapCfdi(complement).relations).toMatchObject([{ amount }]);
});

it.each([
  ['ImpPagado', createComplement({}, { paidAmount: null }, {})],
  ['IdDocumento', createComplement({}, { uuid: 'A-101' })],
  ['IdDocumento', createComplement({}, ...Array(1000).fill({}))],
  ['FechaPago', createComplement({ dateTime: '05/11/2026' }, {})],
  ['TipoCambioP / EquivalenciaDR', createComplement({}, { currency: 'USD', equivalence: '0' })],
  ['Pagos', { ...createComplement({}), payments: [] }],
])('rejects a complement by the attribute %s', (field, complement) => {
  expect(findMappingError(complement)).toMatchObject({ parameters: { field } });
});
