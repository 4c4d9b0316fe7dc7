// Banorte's `.pag` file: a header and its details, of 165 characters each.
import {
  fitsDigitField,
  formatAmountField,
  formatBlankField,
  formatDigitField,
  formatRecord,
} from '../../../files/fixedWidth';
import { getAccountNumber, getBankCode } from '../../../treasury/banks';
import { formatDateField, type DispersalHeader, type Layout, type Transfer } from './layout';

const BANK_CODE = '072';
const RECORD_WIDTH = 165;
const ISSUER_NUMBER_WIDTH = 5;
const EMPLOYEE_NUMBER_WIDTH = 10;

function formatHeader(header: DispersalHeader, dateField: string, transferCount: number): string {
  return formatRecord(
    [
      'HNE',
      formatDigitField(header.customerNumber, ISSUER_NUMBER_WIDTH),
      dateField,
      formatDigitField(header.sequenceNumber, 2),
      formatDigitField(transferCount, 6),
      formatAmountField(header.total, 15),
      // The totals of account registrations, removals and verifications, the action, and a filler.
      '0'.repeat(49 + 77),
    ],
    RECORD_WIDTH,
  );
}

function formatDetail({ employeeNumber, amount, clabe }: Transfer, dateField: string): string {
  const isOwnBank = getBankCode(clabe) === BANK_CODE;
  return formatRecord(
    [
      'D',
      dateField,
      formatDigitField(employeeNumber, EMPLOYEE_NUMBER_WIDTH),
      // Two references.
      formatBlankField(80),
      formatAmountField(amount, 15),
      getBankCode(clabe),
      isOwnBank ? '01' : '40',
      formatDigitField(isOwnBank ? getAccountNumber(clabe) : clabe, 18),
      // Movement type, action and VAT.
      '0 00000000',
      formatBlankField(18),
    ],
    RECORD_WIDTH,
  );
}

export const banorteLayout: Layout = {
  bankCode: BANK_CODE,
  customerNumberWidth: ISSUER_NUMBER_WIDTH,
  hasPayeeName: false,
  maxSequenceNumber: 99,
  maxTransferCount: 999_999,
  canReach: () => true,
  acceptsEmployeeNumber: (employeeNumber) => fitsDigitField(employeeNumber, EMPLOYEE_NUMBER_WIDTH),
  *formatRecords(header, transfers) {
    const dateField = formatDateField(header.paymentDate, 'yyyyMMdd');
    yield formatHeader(header, dateField, transfers.length);
    for (const transfer of transfers) yield formatDetail(transfer, dateField);
  },
  formatFileName: ({ customerNumber, sequenceNumber }) =>
    `NI${formatDigitField(customerNumber, ISSUER_NUMBER_WIDTH)}${formatDigitField(sequenceNumber, 2)}.pag`,
};
