// SUA's records, each without the registration and the NSS with which it starts.
import { countDays, type LocalDate } from '../../../calendar';
import type { InfonavitCreditType, WithholdingNotice } from '../../../employees/infonavitCredit';
import {
  convertToAscii,
  formatAmountField,
  formatBlankField,
  formatDigitField,
  formatNameField,
  formatTextField,
} from '../../../files/fixedWidth';
import { Decimal } from '../../../money';
import type { DateRange } from '../../frequency';
import {
  formatImssDate,
  getScheduleCode,
  getWorkerTypeCode,
  listAsciiNames,
  type InsuredEmployee,
} from '../insuredEmployee';

export const ENYE_REPLACEMENT = '/';
const CREDIT_VALUE_WIDTH = 8;
export const CERTIFICATE_WIDTH = 8;
export const DAY_COUNT_WIDTH = 2;

export const ABSENCE_CODE = '11';
export const SICK_LEAVE_CODE = '12';

const creditFormats: Record<InfonavitCreditType, { code: string; decimalCount: number }> = {
  percentage: { code: '1', decimalCount: 4 },
  fixedFee: { code: '2', decimalCount: 3 },
  umiFactor: { code: '3', decimalCount: 4 },
};

export const creditMovementCodes = {
  start: '15',
  suspension: '16',
  restart: '17',
  typeChange: '18',
  valueChange: '19',
  numberChange: '20',
};

/** Branch, risk type, consequence and control. A leave records no more than its kind. */
const sickLeaveCodes = { workRisk: '1111', illness: '2001', maternity: '3000' };

export interface SickLeave extends DateRange {
  kind: keyof typeof sickLeaveCodes;
  certificateFolio: string;
}

/** A notice of the credit `number`, and the day of what the record says about it. */
export interface DatedCredit {
  number: string;
  notice: WithholdingNotice;
  date: LocalDate;
}

export interface Enrollment {
  hireDate: LocalDate;
  sbc: string;
  credit: DatedCredit | null;
}

export function fitsCreditValue({ type, value }: WithholdingNotice): boolean {
  return new Decimal(value).lt(10 ** (CREDIT_VALUE_WIDTH - creditFormats[type].decimalCount));
}

function formatCreditTerms({ notice, date }: DatedCredit): string {
  const { code, decimalCount } = creditFormats[notice.type];
  const value = formatAmountField(notice.value, CREDIT_VALUE_WIDTH, decimalCount);
  return formatImssDate(date) + code + value;
}

/** Very long surnames are cut first, so that both separators and a given name remain. */
function formatFullName(employee: InsuredEmployee): string {
  const [firstSurname, secondSurname, givenNames] = listAsciiNames(employee, ENYE_REPLACEMENT);
  const surnames = `${firstSurname.slice(0, 27)}$${secondSurname}`.slice(0, 45);
  return formatNameField(`${surnames}$${givenNames}`, 50);
}

/** aseg.txt, positions 23 to 164. */
export function listEmployeeFields(
  employee: InsuredEmployee,
  { hireDate, sbc, credit }: Enrollment,
): string[] {
  return [
    formatTextField((employee.rfc ?? '').replaceAll('Ñ', ENYE_REPLACEMENT), 13),
    formatTextField(employee.curp ?? '', 18),
    formatFullName(employee),
    getWorkerTypeCode(employee, hireDate),
    getScheduleCode(employee),
    formatImssDate(hireDate),
    formatAmountField(sbc, 7),
    formatNameField(convertToAscii(employee.employeeNumber, ENYE_REPLACEMENT), 17),
    credit ? formatDigitField(credit.number, 10) : formatBlankField(10),
    credit ? formatCreditTerms(credit) : formatDigitField(0, 17),
  ];
}

/** movt.txt, positions 23 to 49. */
export function listMovementFields(
  code: string,
  date: LocalDate,
  details: { certificateFolio?: string; dayCount?: number; sbc?: string | null },
): string[] {
  return [
    code,
    formatImssDate(date),
    formatTextField(details.certificateFolio ?? '', CERTIFICATE_WIDTH),
    formatDigitField(details.dayCount ?? 0, DAY_COUNT_WIDTH),
    formatAmountField(details.sbc ?? 0, 7),
  ];
}

/** cred.txt, positions 23 to 52. Payroll applies no percentage reduction table. */
export function listCreditFields(code: string, credit: DatedCredit): string[] {
  return [formatDigitField(credit.number, 10), code, formatCreditTerms(credit), 'N'];
}

/** incap.txt, positions 23 to 57. */
export function listSickLeaveFields({ start, end, kind, certificateFolio }: SickLeave): string[] {
  return [
    '1',
    formatImssDate(start),
    formatTextField(certificateFolio, CERTIFICATE_WIDTH),
    formatDigitField(countDays(start, end), 3),
    formatDigitField(0, 3),
    sickLeaveCodes[kind],
    formatImssDate(end),
  ];
}
