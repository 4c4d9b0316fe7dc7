import { memoizeByObject } from '../../memoizeByObject';
import { Decimal } from '../../money';
import { employerOldAgeNames } from '../parameters/schemas';
import type { ParameterValues } from '../parameters/validity';

/** The highest SBC of each band, in UMA. The last band has no limit. */
const OLD_AGE_BAND_LIMITS = ['1.50', '2.00', '2.50', '3.00', '3.50', '4.00'];

/** In pesos, the lowest SBC that rounds to more UMA than each limit. */
const listNextBandStarts = memoizeByObject((uma: Decimal): Decimal[] =>
  OLD_AGE_BAND_LIMITS.map((limit) => Decimal.add(limit, '0.005').times(uma)),
);

const [minimumWageName, ...bandNames] = employerOldAgeNames;

/** LSS art. 168-II: the rate follows the band of the SBC. */
export function getEmployerOldAgePercent(
  { sbc, minimumWage }: Record<'sbc' | 'minimumWage', Decimal>,
  values: ParameterValues,
): Decimal {
  if (sbc.lte(minimumWage)) return values[minimumWageName];

  const bandIndex = listNextBandStarts(values.uma).findIndex((start) => sbc.lt(start));
  return values[bandNames[bandIndex] ?? 'employerOldAgeOver4UmaPercent'];
}
