// SAT's batch layout of 2025: 54 fields for each supplier and operation type.
import { BORDER_VAT_RATE, STANDARD_VAT_RATE } from '../../invoices/vatBreakdown';
import { Decimal, ZERO } from '../../money';
import { addAmounts, roundToPesos } from '../amounts';
import { FOREIGN_RFC } from '../genericRfcs';
import type { ListedStatus } from '../listedStatus';
import { OTHER_COUNTRY } from './countries';
import type { DiotAmounts, VatRateName } from './diotAmounts';
import type { SupplierProfile } from './schemas';
import { getThirdPartyType } from './suppliers';

const vatRates = { standard: STANDARD_VAT_RATE, border: BORDER_VAT_RATE };

export interface DiotEntry {
  supplier: SupplierProfile & { listedStatus: ListedStatus | null };
  amounts: DiotAmounts;
}

/** The fields of one category, in each of the layout's three groups. */
interface Category {
  values: Decimal[];
  creditable: Decimal[];
  nonCreditable: Decimal[];
}

function buildCategory(amounts: DiotAmounts, rate: VatRateName, ratio: Decimal): Category {
  const paid = amounts[`${rate}Paid`] ?? ZERO;
  const exemptShare = amounts[`${rate}ExemptShare`] ?? ZERO;
  const excluded = amounts[`${rate}Excluded`] ?? ZERO;
  // The layout caps the credit at the VAT of the rounded value.
  const maxCredit = roundToPesos(paid).times(vatRates[rate]);
  const credit = Decimal.min(amounts[`${rate}Creditable`] ?? ZERO, maxCredit);
  return {
    values: [paid, amounts[`${rate}Returned`] ?? ZERO],
    // Taxable activities only; prorated.
    creditable: ratio.equals(1) ? [credit, ZERO] : [ZERO, credit],
    // Prorated; requirements not met; exempt activities; out-of-scope activities.
    nonCreditable: ratio.isZero()
      ? [ZERO, excluded, exemptShare, ZERO]
      : [exemptShare, excluded, ZERO, ZERO],
  };
}

/** Fields 8 to 53. */
function listAmountFields({ supplier, amounts }: DiotEntry, ratio: Decimal): Decimal[] {
  const { withheldVat = ZERO, exemptBase = ZERO, zeroRatedBase = ZERO } = amounts;
  const { outOfScopeBase = ZERO } = amounts;
  const unusedCategory = buildCategory({}, 'standard', ratio);
  const borderCategory = buildCategory(amounts, 'border', ratio);
  const categories = [
    supplier.borderRegion === 'north' ? borderCategory : unusedCategory,
    supplier.borderRegion === 'south' ? borderCategory : unusedCategory,
    buildCategory(amounts, 'standard', ratio),
    // Imports of goods and of services. No invoice states their VAT.
    unusedCategory,
    unusedCategory,
  ];
  return [
    ...categories.flatMap(({ values }) => values),
    ...categories.flatMap(({ creditable }) => creditable),
    ...categories.flatMap(({ nonCreditable }) => nonCreditable),
    withheldVat,
    // Exempt imports.
    ZERO,
    exemptBase,
    zeroRatedBase,
    ...(supplier.rfc === FOREIGN_RFC ? [ZERO, outOfScopeBase] : [outOfScopeBase, ZERO]),
  ];
}

/** Fields 1 to 7. */
function listSupplierFields(supplier: SupplierProfile): (string | null)[] {
  const { rfc, operationType, foreignTaxId, name, country } = supplier;
  const jurisdiction = country === OTHER_COUNTRY ? supplier.jurisdiction : null;
  const identity =
    rfc === FOREIGN_RFC
      ? [null, foreignTaxId, name, country, jurisdiction]
      : [rfc, null, null, null, null];
  return [getThirdPartyType(rfc).code, operationType, ...identity];
}

/** The layout has no escaping, so a separator or line break becomes a space. */
function formatText(text: string | null): string {
  return text?.replace(/[|\s\p{Cc}]+/gu, ' ').trim() ?? '';
}

/** The layout has no negative amounts. */
function formatAmount(amount: Decimal): string {
  const pesos = roundToPesos(amount);
  return pesos.greaterThan(0) ? pesos.toFixed(0) : '';
}

export function formatDiotLine(entry: DiotEntry, creditableRatio: Decimal): string {
  const hasTaxEffect = entry.supplier.listedStatus !== 'definitive';
  const fields = [
    ...listSupplierFields(entry.supplier).map(formatText),
    ...listAmountFields(entry, creditableRatio).map(formatAmount),
    hasTaxEffect ? '01' : '02',
  ];
  return `${fields.join('|')}\r\n`;
}

/** Counterparties that differ only in name are one supplier to SAT, and so share a line. */
export function mergeDiotEntries(entries: DiotEntry[]): DiotEntry[] {
  const entriesByIdentity = new Map<string, DiotEntry>();
  for (const { supplier, amounts } of entries) {
    const { rfc, foreignTaxId, country, operationType, borderRegion } = supplier;
    const identity = JSON.stringify([rfc, foreignTaxId, country, operationType, borderRegion]);
    const first = entriesByIdentity.get(identity) ?? { supplier, amounts: {} };
    entriesByIdentity.set(identity, { ...first, amounts: addAmounts(first.amounts, amounts) });
  }
  return [...entriesByIdentity.values()];
}
