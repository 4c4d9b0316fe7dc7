import type { LocalDate } from '../../calendar';
import { roundHalfUp, type Decimal } from '../../money';

/** The employer's rates, unchanged since before 2024. The employees' are payroll parameters. */
export const employerPercents = {
  /** LSS art. 106-I, on the UMA. */
  fixedQuota: '20.40',
  /** LSS art. 106-II. */
  excessOver3Uma: '1.10',
  /** LSS art. 107. */
  cashBenefits: '0.70',
  /** LSS art. 25. */
  pensionersMedical: '1.05',
  /** LSS art. 147. */
  disabilityAndLife: '1.75',
  /** LSS art. 211. */
  nursery: '1.00',
  /** LSS art. 168-I. */
  retirement: '2.00',
  /** Ley del INFONAVIT art. 29-II. */
  housing: '5.00',
};

/** The highest SBC of each band, in UMA. The last band has no limit. */
const OLD_AGE_BAND_LIMITS = ['1.50', '2.00', '2.50', '3.00', '3.50', '4.00'];
const LAST_INCREASE_YEAR = 2030;

/** LSS art. 168-II, and the second transitory article of the decree of 2020-12-16. */
const oldAgePercentsByYear: Record<number, string[]> = {
  2024: ['3.413', '4.000', '4.353', '4.588', '4.756', '4.882', '5.331'],
  2025: ['3.544', '4.426', '4.954', '5.307', '5.559', '5.747', '6.422'],
  2026: ['3.676', '4.851', '5.556', '6.026', '6.361', '6.613', '7.513'],
  2027: ['3.807', '5.276', '6.157', '6.745', '7.164', '7.479', '8.603'],
  2028: ['3.939', '5.701', '6.759', '7.464', '7.967', '8.345', '9.694'],
  2029: ['4.070', '6.126', '7.360', '8.183', '8.770', '9.211', '10.784'],
  2030: ['4.202', '6.552', '7.962', '8.902', '9.573', '10.077', '11.875'],
};

export function getEmployerOldAgePercent(sbcInUma: Decimal, date: LocalDate): string {
  const year = Math.min(Number(date.slice(0, 4)), LAST_INCREASE_YEAR);
  const bandIndex = OLD_AGE_BAND_LIMITS.filter((limit) =>
    roundHalfUp(sbcInUma, 2).gt(limit),
  ).length;
  const percent = oldAgePercentsByYear[year]?.[bandIndex];
  if (!percent) throw new RangeError(`the old-age rate has no entry for date ${date}`);
  return percent;
}
