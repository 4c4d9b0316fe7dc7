import { Decimal, serializeMoney, sumValues } from '../../money';
import { BORDER_VAT_RATE, STANDARD_VAT_RATE, type VatBreakdown } from '../vatBreakdown';
import { CfdiFieldError } from './errors';
import type { Cfdi, CfdiTax } from './types';

const VAT_CODE = '002';
const ZERO_RATE = '0';
const EXEMPT_RATE = null;
const VAT_RATES = [STANDARD_VAT_RATE, BORDER_VAT_RATE, ZERO_RATE, EXEMPT_RATE];

/** With rates in their shortest form, such as `0.16`. */
function listVatRows(taxes: CfdiTax[]): CfdiTax[] {
  return taxes
    .filter(({ taxCode }) => taxCode === VAT_CODE)
    .map((tax) => ({ ...tax, rate: tax.rate && new Decimal(tax.rate).toFixed() }));
}

/** Undefined if no row has a value in `column`. */
function sumColumn(taxes: CfdiTax[], column: 'base' | 'amount'): string | undefined {
  const values = taxes.flatMap((tax) => tax[column] ?? []);
  return values.length > 0 ? serializeMoney(sumValues(values)) : undefined;
}

export function sumWithheldVat({ withholdings }: Cfdi): string {
  return sumColumn(listVatRows(withholdings), 'amount') ?? '0.00';
}

export function calculateVatBreakdown(cfdi: Cfdi): VatBreakdown {
  const headerRows = listVatRows(cfdi.headerTaxes);
  const lineRows = listVatRows(cfdi.lineTaxes);
  const invalidRow = [...headerRows, ...lineRows].find(({ rate }) => !VAT_RATES.includes(rate));
  if (invalidRow) throw new CfdiFieldError('TasaOCuota', `${invalidRow.rate} is not a VAT rate`);

  // A CFDI 3.3 header has no `Base`, and either version's header can omit the exempt row.
  function sumAtRate(rate: string | null, column: 'base' | 'amount'): string {
    const hasRate = (row: CfdiTax): boolean => row.rate === rate;
    return (
      sumColumn(headerRows.filter(hasRate), column) ??
      sumColumn(lineRows.filter(hasRate), column) ??
      '0.00'
    );
  }

  return {
    standardVatBase: sumAtRate(STANDARD_VAT_RATE, 'base'),
    standardVat: sumAtRate(STANDARD_VAT_RATE, 'amount'),
    borderVatBase: sumAtRate(BORDER_VAT_RATE, 'base'),
    borderVat: sumAtRate(BORDER_VAT_RATE, 'amount'),
    zeroRatedBase: sumAtRate(ZERO_RATE, 'base'),
    exemptBase: sumAtRate(EXEMPT_RATE, 'base'),
  };
}
