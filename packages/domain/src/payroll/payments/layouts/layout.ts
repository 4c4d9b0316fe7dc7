import { parseLocalDate, type LocalDate } from '../../../calendar';
import type { NameParts } from '../../../employees/names';
import { convertToAscii } from '../../../files/fixedWidth';

/** One payment of a dispersal file. */
export interface Transfer extends NameParts {
  employeeNumber: string;
  clabe: string;
  amount: string;
}

export interface DispersalHeader {
  companyName: string;
  debitClabe: string;
  /** Empty for a layout without one. */
  customerNumber: string;
  creationDate: LocalDate;
  paymentDate: LocalDate;
  /** From 1, among the company's files for one bank and `paymentDate`. */
  sequenceNumber: number;
  total: string;
}

/** One bank's dispersal file. */
export interface Layout {
  bankCode: string;
  /** Null if the file has no customer number. */
  customerNumberWidth: number | null;
  hasPayeeName: boolean;
  maxSequenceNumber: number;
  maxTransferCount: number;
  canReach(clabe: string): boolean;
  acceptsEmployeeNumber(employeeNumber: string): boolean;
  formatRecords(header: DispersalHeader, transfers: Transfer[]): Iterable<string>;
  /** For a bank that prescribes the name. */
  formatFileName?(header: DispersalHeader): string;
}

/** `format` has Luxon's tokens. */
export function formatDateField(date: LocalDate, format: string): string {
  return parseLocalDate(date).toFormat(format);
}

/** In ASCII. A single surname is the paternal one. */
export function formatNameParts(name: NameParts): Record<keyof NameParts, string> {
  const [paternalSurname = '', maternalSurname = ''] = [name.paternalSurname, name.maternalSurname]
    .map((surname) => convertToAscii(surname))
    .filter(Boolean);
  return { givenNames: convertToAscii(name.givenNames), paternalSurname, maternalSurname };
}
