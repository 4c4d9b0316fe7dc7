// Banamex's layout D: a header, one debit record, the details and a trailer.
import {
  convertToAscii,
  formatAmountField,
  formatBlankField,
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

const BANK_CODE = '002';
const CUSTOMER_NUMBER_WIDTH = 12;
const NAME_WIDTH = 55;
const MAX_SURNAME_LENGTH = 22;

function formatHeader(header: DispersalHeader): string {
  return formatRecord(
    [
      '1',
      formatDigitField(header.customerNumber, CUSTOMER_NUMBER_WIDTH),
      formatDateField(header.paymentDate, 'yyMMdd'),
      formatDigitField(header.sequenceNumber, 4),
      formatNameField(convertToAscii(header.companyName), 36),
      formatTextField('NOMINA', 20),
      '15D01',
    ],
    84,
  );
}

function formatDebit({ total, debitClabe }: DispersalHeader, transferCount: number): string {
  return formatRecord(
    [
      '21001',
      formatAmountField(total, 18),
      '01',
      formatDigitField(getAccountNumber(debitClabe), 20),
      formatDigitField(transferCount, 6),
    ],
    51,
  );
}

/** `GIVEN NAMES,PATERNAL/MATERNAL`. A long name keeps both separators. */
function formatName(transfer: Transfer): string {
  const { givenNames, paternalSurname, maternalSurname } = formatNameParts(transfer);
  const surnames = [paternalSurname, maternalSurname]
    .map((surname) => surname.slice(0, MAX_SURNAME_LENGTH))
    .join('/');
  return `${givenNames.slice(0, NAME_WIDTH - surnames.length - 1)},${surnames}`;
}

function formatDetail(transfer: Transfer, reference: number): string {
  const { clabe, amount } = transfer;
  const isOwnBank = getBankCode(clabe) === BANK_CODE;
  return formatRecord(
    [
      '30',
      isOwnBank ? '001' : '002',
      '01001',
      formatAmountField(amount, 18),
      isOwnBank ? '01' : '40',
      formatDigitField(isOwnBank ? getAccountNumber(clabe) : clabe, 20),
      formatTextField(String(reference), 16),
      formatTextField(formatName(transfer), NAME_WIDTH),
      formatBlankField(140),
      formatDigitField(isOwnBank ? 0 : getBankCode(clabe), 4),
      '00',
      formatBlankField(14),
      // VAT.
      formatAmountField(0, 8),
      formatBlankField(130),
    ],
    419,
  );
}

function formatTrailer({ total }: DispersalHeader, transferCount: number): string {
  const totalField = formatAmountField(total, 18);
  return formatRecord(
    ['4001', formatDigitField(transferCount, 6), totalField, '000001', totalField],
    52,
  );
}

export const banamexLayout: Layout = {
  bankCode: BANK_CODE,
  customerNumberWidth: CUSTOMER_NUMBER_WIDTH,
  hasPayeeName: true,
  maxSequenceNumber: 9999,
  maxTransferCount: 999_999,
  canReach: () => true,
  acceptsEmployeeNumber: () => true,
  *formatRecords(header, transfers) {
    yield formatHeader(header);
    yield formatDebit(header, transfers.length);
    for (const [index, transfer] of transfers.entries()) yield formatDetail(transfer, index + 1);
    yield formatTrailer(header, transfers.length);
  },
};
