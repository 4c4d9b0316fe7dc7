// Santander's payroll file for its own accounts. Every record is numbered, the header being the first.
import {
  fitsTextField,
  formatAmountField,
  formatDigitField,
  formatNameField,
  formatRecord,
  formatTextField,
} from '../../../files/fixedWidth';
import { getAccountNumber, getBankCode } from '../../../treasury/banks';
import {
  formatDateField,
  formatNameParts,
  type DispersalHeader,
  type Layout,
  type Transfer,
} from './layout';

const BANK_CODE = '014';
const EMPLOYEE_NUMBER_WIDTH = 7;
const PAYROLL_CONCEPT = '01';

function formatHeader({ creationDate, debitClabe, paymentDate }: DispersalHeader): string {
  return formatRecord(
    [
      '100001E',
      formatDateField(creationDate, 'MMddyyyy'),
      formatTextField(getAccountNumber(debitClabe), 16),
      formatDateField(paymentDate, 'MMddyyyy'),
    ],
    39,
  );
}

function formatDetail(transfer: Transfer, recordNumber: number): string {
  const { givenNames, paternalSurname, maternalSurname } = formatNameParts(transfer);
  return formatRecord(
    [
      '2',
      formatDigitField(recordNumber, 5),
      formatTextField(transfer.employeeNumber.toUpperCase(), EMPLOYEE_NUMBER_WIDTH),
      formatNameField(paternalSurname, 30),
      formatNameField(maternalSurname, 20),
      formatNameField(givenNames, 30),
      formatTextField(getAccountNumber(transfer.clabe), 16),
      formatAmountField(transfer.amount, 18),
      PAYROLL_CONCEPT,
    ],
    129,
  );
}

function formatTrailer({ total }: DispersalHeader, transferCount: number): string {
  return formatRecord(
    [
      '3',
      formatDigitField(transferCount + 2, 5),
      formatDigitField(transferCount, 5),
      formatAmountField(total, 18),
    ],
    29,
  );
}

export const santanderLayout: Layout = {
  bankCode: BANK_CODE,
  customerNumberWidth: null,
  hasPayeeName: true,
  maxSequenceNumber: Infinity,
  // The header and the trailer take two of the 99,999 record numbers.
  maxTransferCount: 99_997,
  canReach: (clabe) => getBankCode(clabe) === BANK_CODE,
  acceptsEmployeeNumber: (employeeNumber) => fitsTextField(employeeNumber, EMPLOYEE_NUMBER_WIDTH),
  *formatRecords(header, transfers) {
    yield formatHeader(header);
    for (const [index, transfer] of transfers.entries()) yield formatDetail(transfer, index + 2);
    yield formatTrailer(header, transfers.length);
  },
};
