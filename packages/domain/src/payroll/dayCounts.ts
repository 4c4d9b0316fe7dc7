import { Decimal } from '../money';

/** LFT art. 89: a monthly wage is this many daily wages. */
export const WAGE_DAYS_PER_MONTH = 30;

/** RLISR arts. 174 and 175: a month, for ISR, the subsidy and the UMA. */
export const TAX_DAYS_PER_MONTH = new Decimal('30.4');

/** Where the law divides by a fixed year, also in a leap year. */
export const DAYS_PER_YEAR = 365;
