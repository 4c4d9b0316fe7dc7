import { expect, it } from 'vitest';
import { company, createVatRow, customer, findMappingError, mapCfdi } from '../../../test/cfdi';

it('maps a stamped invoice that the company issued', () => {
  expect(mapCfdi().fields).toMatchObject({
    type: 'invoice',
    direction: 'issued',
    status: 'stamped',
    isFromStampedXml: true,
    counterpartyRfc: customer.rfc,
    issueDate: '2026-10-21',
    total: '1160.00',
  });
});

it.each([
  ['received', { issuer: customer, receiver: company }, customer],
  ['issued', { issuer: company, receiver: company }, company],
])('has direction %s for %j', (direction, parties, { rfc }) => {
  expect(mapCfdi(parties).fields).toMatchObject({ direction, counterpartyRfc: rfc });
});

it('maps an unstamped file to a draft', () => {
  expect(mapCfdi({ uuid: null }).fields).toMatchObject({
    status: 'draft',
    isFromStampedXml: false,
  });
});

it.each([
  ['A', '101', 'A-101'],
  ['A-', '101', 'A-101'],
  [null, '101', '101'],
  ['A', null, null],
])('joins series %j and folio %j as %j', (series, folio, expectedFolio) => {
  expect(mapCfdi({ series, folio }).fields.folio).toBe(expectedFolio);
});

it.each([
  ['MXN', null, '1'],
  ['MXN', '17.05', '1'],
  ['USD', '17.050000', '17.05'],
  ['EUR', null, null],
])('maps %s with TipoCambio %j to the rate %j', (currency, exchangeRate, expectedRate) => {
  expect(mapCfdi({ currency, exchangeRate }).fields.exchangeRate).toBe(expectedRate);
});

it('separates the VAT rates, and leaves out IEPS', () => {
  const headerTaxes = [
    { taxCode: '003', rate: '0.080000', base: '100', amount: '8' },
    createVatRow('0.160000', '108', '17.28'),
    createVatRow('0.080000', '200', '16'),
    createVatRow('0.000000', '300', '0'),
    createVatRow(null, '400'),
  ];

  expect(mapCfdi({ headerTaxes, tax: '41.28', total: '1041.28' }).fields).toMatchObject({
    standardVatBase: '108.00',
    standardVat: '17.28',
    borderVatBase: '200.00',
    borderVat: '16.00',
    zeroRatedBase: '300.00',
    exemptBase: '400.00',
  });
});

it('rounds the sum of the lines for a base that the header omits', () => {
  const line = createVatRow('0.160000', '250.004', '40.00064');
  const headerTaxes = [createVatRow('0.160000', null, '80.00')];
  const lineTaxes = [line, line, createVatRow(null, '499.992')];

  expect(mapCfdi({ headerTaxes, lineTaxes, tax: '80', total: '1080' }).fields).toMatchObject({
    standardVatBase: '500.01',
    standardVat: '80.00',
    exemptBase: '499.99',
  });
});

it('separates withheld VAT from withheld ISR', () => {
  const withholdings = [
    { taxCode: '001', rate: null, base: null, amount: '100' },
    createVatRow(null, null, '106.67'),
  ];

  expect(mapCfdi({ withholdings, withheldTax: '206.67', total: '953.33' }).fields).toMatchObject({
    withheldTax: '206.67',
    withheldVat: '106.67',
  });
});

it.each([
  [{ type: 'N' }, 'CFDI_IS_PAYROLL'],
  [{ type: 'T' }, 'CFDI_IS_TRANSFER'],
  [{ issuer: customer }, 'CFDI_RFC_MISMATCH'],
  [{ total: '1160.02' }, 'CFDI_TOTAL_MISMATCH'],
])('throws for %j with %s', (values, code) => {
  expect(findMappingError(values)).toMatchObject({ code });
});

it.each([
  [{ uuid: 'ABC' }, 'UUID'],
  [{ dateTime: '2026-02-30T10:00:00' }, 'Fecha'],
  [{ paymentMethod: 'PIP' }, 'MetodoPago'],
  [{ currency: 'PESOS' }, 'Moneda'],
  [{ currency: 'USD', exchangeRate: '0' }, 'TipoCambio'],
  [{ subtotal: '1000000000000' }, 'SubTotal'],
  [{ discount: '1100', total: '60' }, 'Descuento'],
  [{ headerTaxes: [createVatRow('16', '1000', '160')] }, 'TasaOCuota'],
  [{ type: 'P' }, 'Total'],
])('rejects %j by the attribute %s', (values, field) => {
  expect(findMappingError(values)).toMatchObject({
    code: 'INVALID_CFDI_FIELD',
    parameters: { field },
  });
});
