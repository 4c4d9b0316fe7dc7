// BBVA's payroll file of 108 characters, which has no header or trailer.
import {
  formatAmountField,
  formatBlankField,
  formatDigitField,
  formatNameField,
  formatRecord,
  formatTextField,
} from '../../../files/fixedWidth';
import { getAccountNumber, getBankCode } from '../../../treasury/banks';
import { formatNameParts, type Layout, type Transfer } from './layout';

const BANK_CODE = '012';

/** A BBVA account has 10 digits. One that needs all 11 of its CLABE is paid by that CLABE. */
function getDestination(clabe: string): { type: string; account: string; bankAndPlaza: string } {
  const accountNumber = getAccountNumber(clabe);
  return getBankCode(clabe) === BANK_CODE && accountNumber.startsWith('0')
    ? { type: '99', account: accountNumber.slice(1), bankAndPlaza: '001001' }
    : { type: '40', account: clabe, bankAndPlaza: clabe.slice(0, 6) };
}

function formatDetail(transfer: Transfer, sequenceNumber: number): string {
  const { type, account, bankAndPlaza } = getDestination(transfer.clabe);
  const { givenNames, paternalSurname, maternalSurname } = formatNameParts(transfer);
  return formatRecord(
    [
      formatDigitField(sequenceNumber, 9),
      // RFC.
      formatBlankField(16),
      type,
      formatTextField(account, 20),
      formatAmountField(transfer.amount, 15),
      formatNameField(`${givenNames} ${paternalSurname} ${maternalSurname}`.trim(), 40),
      bankAndPlaza,
    ],
    108,
  );
}

export const bbvaLayout: Layout = {
  bankCode: BANK_CODE,
  customerNumberWidth: null,
  hasPayeeName: true,
  maxSequenceNumber: Infinity,
  maxTransferCount: 999_999_999,
  canReach: () => true,
  acceptsEmployeeNumber: () => true,
  *formatRecords(_header, transfers) {
    for (const [index, transfer] of transfers.entries()) yield formatDetail(transfer, index + 1);
  },
};
