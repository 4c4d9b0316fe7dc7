import { expect, it } from 'vitest';
import { emptyVatBreakdown, inferVatBreakdown } from './vatBreakdown';

it.each([
  ['16%', '160.00', { standardVatBase: '1000.00', standardVat: '160.00' }],
  ['16% with rounded lines', '160.03', { standardVatBase: '1000.00', standardVat: '160.03' }],
  ['8%', '80.00', { borderVatBase: '1000.00', borderVat: '80.00' }],
  ['0%', '0.00', { zeroRatedBase: '1000.00' }],
  [
    '16% of a part',
    '40.00',
    { standardVatBase: '250.00', standardVat: '40.00', zeroRatedBase: '750.00' },
  ],
  // IEPS of 80.00, and 16% of 1080.00.
  ['16% with IEPS', '252.80', { standardVatBase: '1080.00', standardVat: '172.80' }],
])('infers %s from a tax of %s on 1000.00', (_, tax, expectedParts) => {
  expect(inferVatBreakdown({ subtotal: '1100.00', discount: '100.00', tax })).toEqual({
    ...emptyVatBreakdown,
    ...expectedParts,
  });
});
