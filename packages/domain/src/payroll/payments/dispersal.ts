import { BusinessRuleError } from '../../errors';
import { isLikelyTypo } from '../../identifiers';
import {
  formatNameParts,
  type DispersalHeader,
  type Layout,
  type Transfer,
} from './layouts/layout';
import { layouts, type LayoutName } from './layouts/layouts';
import type { OmissionReason } from './schemas';
import { sumAmounts } from './sumAmounts';

export interface Payee extends Omit<Transfer, 'clabe'> {
  clabe: string | null;
  isPaidOtherwise: boolean;
}

/** Null if a file of `layoutName` can pay `payee`. */
export function findOmissionReason(
  layoutName: LayoutName | null,
  { amount, isPaidOtherwise, clabe, employeeNumber, ...name }: Payee,
): OmissionReason | null {
  if (amount === '0.00') return 'zeroNet';
  if (isPaidOtherwise) return 'paidOtherwise';
  if (clabe === null) return 'missingClabe';
  if (isLikelyTypo('clabe', clabe)) return 'invalidClabe';

  const layout = layoutName && layouts[layoutName];
  if (!layout?.canReach(clabe)) return 'unreachableBank';
  if (layout.hasPayeeName && !Object.values(formatNameParts(name)).some(Boolean))
    return 'invalidName';
  return layout.acceptsEmployeeNumber(employeeNumber) ? null : 'invalidEmployeeNumber';
}

function assertHeaderIsComplete(layout: Layout, header: Omit<DispersalHeader, 'total'>): void {
  const { customerNumberWidth, maxSequenceNumber } = layout;
  const { customerNumber, sequenceNumber, paymentDate } = header;
  if (isLikelyTypo('clabe', header.debitClabe)) {
    const detail = "the paying account's clabe has a wrong check digit";
    throw new BusinessRuleError('PAYING_CLABE_INVALID', detail);
  }
  if (customerNumberWidth && (!customerNumber || customerNumber.length > customerNumberWidth)) {
    const detail = `the paying account needs a customerNumber of 1 to ${customerNumberWidth} digits`;
    throw new BusinessRuleError('CUSTOMER_NUMBER_MISSING', detail);
  }
  if (sequenceNumber > maxSequenceNumber) {
    const detail = `${paymentDate} already has ${maxSequenceNumber} files`;
    throw new BusinessRuleError('TOO_MANY_BANK_FILES', detail, { maximum: maxSequenceNumber });
  }
}

interface FormattedDispersal extends Pick<DispersalHeader, 'paymentDate' | 'sequenceNumber'> {
  layout: LayoutName;
  name: string;
  paymentCount: number;
  amount: string;
  records: Iterable<string>;
}

/** `transfers` are payees without an omission reason, at most the layout's `maxTransferCount`. */
export function formatDispersal(
  layoutName: LayoutName,
  headerFields: Omit<DispersalHeader, 'total'>,
  transfers: Transfer[],
): FormattedDispersal {
  const layout = layouts[layoutName];
  assertHeaderIsComplete(layout, headerFields);

  const header = { ...headerFields, total: sumAmounts(transfers) };
  const { paymentDate, sequenceNumber } = header;
  return {
    layout: layoutName,
    name: layout.formatFileName?.(header) ?? `${layoutName}-${paymentDate}-${sequenceNumber}.txt`,
    paymentDate,
    sequenceNumber,
    paymentCount: transfers.length,
    amount: header.total,
    records: layout.formatRecords(header, transfers),
  };
}
