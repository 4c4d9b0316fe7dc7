import { addDays, type LocalDate } from '../../calendar';
import { getMonth, getMonthEnd, getMonthStart } from '../months';

/** RMF 2.7.1.32. It does not move to a business day. */
const DEADLINE_DAY = 5;

/** The 5th of the month after the payment. */
export function getComplementDeadline(paymentDate: LocalDate): LocalDate {
  return addDays(getMonthEnd(getMonth(paymentDate)), DEADLINE_DAY);
}

/** The complement of any earlier payment is overdue on `today`. */
export function getFirstTimelyPaymentDate(today: LocalDate): LocalDate {
  return getMonthStart(getMonth(addDays(today, -DEADLINE_DAY)));
}
