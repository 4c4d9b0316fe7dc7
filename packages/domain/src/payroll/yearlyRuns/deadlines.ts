import { addDays, type LocalDate } from '../../calendar';

const PTU_TERM_IN_DAYS = 60;

/** LFT art. 87: the aguinaldo is paid before 20 December. This is the last day. */
export function getAguinaldoDeadline(year: number): LocalDate {
  return `${year}-12-19`;
}

/** LFT art. 122: 60 days after 31 March, when a company's annual tax is due. */
export function getPtuDeadline(fiscalYear: number): LocalDate {
  return addDays(`${fiscalYear + 1}-03-31`, PTU_TERM_IN_DAYS);
}

/** The 15th of the month of `deadline`, unless that day has passed. */
export function suggestPaymentDate(deadline: LocalDate, today: LocalDate): LocalDate {
  const payday = `${deadline.slice(0, 'YYYY-MM'.length)}-15`;
  return payday > today ? payday : today;
}
