import type { LocalDate } from '../../calendar';
import { roundHalfUp, type Decimal } from '../../money';
import type { SbcLimits } from './sbc';

/** The highest SBC of each band, in UMA. The last band has no limit. */
const OLD_AGE_BAND_LIMITS = ['1.50', '2.00', '2.50', '3.00', '3.50', '4.00'];
const LAST_INCREASE_YEAR = 2030;
/** For an SBC of one minimum wage, and for every SBC before the first increase in 2023. */
const BASE_OLD_AGE_PERCENT = '3.150';

/** LSS art. 168-II, and the second transitory article of the decree of 2020-12-16. */
const oldAgePercentsByYear: Record<number, string[]> = {
  2023: ['3.281', '3.575', '3.751', '3.869', '3.953', '4.016', '4.241'],
  2024: ['3.413', '4.000', '4.353', '4.588', '4.756', '4.882', '5.331'],
  2025: ['3.544', '4.426', '4.954', '5.307', '5.559', '5.747', '6.422'],
  2026: ['3.676', '4.851', '5.556', '6.026', '6.361', '6.613', '7.513'],
  2027: ['3.807', '5.276', '6.157', '6.745', '7.164', '7.479', '8.603'],
  2028: ['3.939', '5.701', '6.759', '7.464', '7.967', '8.345', '9.694'],
  2029: ['4.070', '6.126', '7.360', '8.183', '8.770', '9.211', '10.784'],
  2030: ['4.202', '6.552', '7.962', '8.902', '9.573', '10.077', '11.875'],
};

export function getEmployerOldAgePercent(
  { sbc, minimumWage, uma }: SbcLimits & { sbc: Decimal },
  date: LocalDate,
): string {
  if (sbc.lte(minimumWage)) return BASE_OLD_AGE_PERCENT;

  const year = Math.min(Number(date.slice(0, 4)), LAST_INCREASE_YEAR);
  const sbcInUma = roundHalfUp(sbc.dividedBy(uma), 2);
  const bandIndex = OLD_AGE_BAND_LIMITS.filter((limit) => sbcInUma.gt(limit)).length;
  return oldAgePercentsByYear[year]?.[bandIndex] ?? BASE_OLD_AGE_PERCENT;
}
