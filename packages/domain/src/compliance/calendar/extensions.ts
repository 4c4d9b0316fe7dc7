import { parseLocalDate, type LocalDate } from '../../calendar';
import { addBusinessDays, FRIDAY, isBusinessDay } from './businessDays';
import type { ExtensionReason } from './schemas';
import type { Taxpayer } from './settings';

interface Extension {
  dueDate: LocalDate;
  reason: ExtensionReason;
}

/** Returns undefined if `nominalDate` stands. */
export type ExtensionRule = (nominalDate: LocalDate, taxpayer: Taxpayer) => Extension | undefined;

/** CFF art. 12: a deadline on a non-business day moves to the next business day. */
export const extendFiling: ExtensionRule = (nominalDate, { addedHolidays }) => {
  if (isBusinessDay(nominalDate, addedHolidays)) return undefined;
  return { dueDate: addBusinessDays(nominalDate, 1, addedHolidays), reason: 'nonBusinessDay' };
};

/** CFF art. 12 for a payment through a bank, and RACERF art. 3 for IMSS: a Friday moves too. */
export const extendPayment: ExtensionRule = (nominalDate, taxpayer) => {
  if (parseLocalDate(nominalDate).weekday !== FRIDAY) return extendFiling(nominalDate, taxpayer);
  return { dueDate: addBusinessDays(nominalDate, 1, taxpayer.addedHolidays), reason: 'friday' };
};

/** Decree of 2013-12-26, art. 5.1. Zero for an RFC with no digit in that position. */
export function countSixthDigitDays(rfc: string): number {
  const sixthDigit = rfc.slice(-4, -3);
  return ['12', '34', '56', '78', '90'].findIndex((digits) => digits.includes(sixthDigit)) + 1;
}

/** The decree counts from the nominal date, so its days are not added to another extension. */
export const extendSatPayment: ExtensionRule = (nominalDate, taxpayer) => {
  const dayCount = taxpayer.usesSixthDigit ? countSixthDigitDays(taxpayer.rfc) : 0;
  if (dayCount === 0) return extendPayment(nominalDate, taxpayer);
  return {
    dueDate: addBusinessDays(nominalDate, dayCount, taxpayer.addedHolidays),
    reason: 'sixthDigit',
  };
};
