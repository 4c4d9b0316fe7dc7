import { Decimal, roundHalfUp } from '../../money';
import { employerOldAgeNames } from '../parameters/schemas';
import type { ParameterValues } from '../parameters/validity';

/** The highest SBC of each band, in UMA. The last band has no limit. */
const OLD_AGE_BAND_LIMITS = ['1.50', '2.00', '2.50', '3.00', '3.50', '4.00'].map(
  (limit) => new Decimal(limit),
);

const [minimumWageName, ...bandNames] = employerOldAgeNames;

/** LSS art. 168-II: the rate follows the band of the SBC. */
export function getEmployerOldAgePercent(
  { sbc, minimumWage }: Record<'sbc' | 'minimumWage', Decimal>,
  values: ParameterValues,
): Decimal {
  if (sbc.lte(minimumWage)) return values[minimumWageName];

  const sbcInUma = roundHalfUp(sbc.dividedBy(values.uma), 2);
  const bandIndex = OLD_AGE_BAND_LIMITS.findIndex((limit) => sbcInUma.lte(limit));
  return values[bandNames[bandIndex] ?? 'employerOldAgeOver4UmaPercent'];
}
