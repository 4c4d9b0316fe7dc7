import { getVacationDays } from '../../attendance/leaves/vacationDays';
import { memoizeByObject } from '../../memoizeByObject';
import { Decimal, roundHalfUp, roundMoney, sumValues, ZERO } from '../../money';
import { DAYS_PER_YEAR } from '../dayCounts';
import type { ParameterValues } from '../parameters/validity';
import { applyPercent, calculateExcess } from './arithmetic';
import type { VariableWageSource } from './lineInput';

export const FACTOR_DECIMAL_COUNT = 4;
/** LSS art. 28. */
export const SBC_CAP_IN_UMA = 25;
/** LSS art. 27-VI. */
const VOUCHER_EXCLUSION_PERCENT = 40;
/** LSS art. 27-VII. */
const PRIZE_EXCLUSION_PERCENT = 10;

export interface SbcLimits {
  minimumWage: Decimal;
  uma: Decimal;
}

type Benefits = Pick<ParameterValues, 'aguinaldoDays' | 'vacationPremiumPercent'>;

/** LSS arts. 27 and 30-I, and LFT art. 84: the daily share of aguinaldo and vacation premium. */
export function calculateExactFactor(serviceYear: number, benefits: Benefits): Decimal {
  const vacationDays = new Decimal(getVacationDays(serviceYear));
  const premiumDays = applyPercent(vacationDays, benefits.vacationPremiumPercent);
  return premiumDays.plus(benefits.aguinaldoDays).plus(DAYS_PER_YEAR).dividedBy(DAYS_PER_YEAR);
}

/** By service year. A period's employees share its benefits. */
const getKnownFactors = memoizeByObject<Benefits, Map<number, Decimal>>(() => new Map());

export function calculateIntegrationFactor(serviceYear: number, benefits: Benefits): Decimal {
  const factors = getKnownFactors(benefits);
  const factor =
    factors.get(serviceYear) ??
    roundHalfUp(calculateExactFactor(serviceYear, benefits), FACTOR_DECIMAL_COUNT);
  factors.set(serviceYear, factor);
  return factor;
}

/** LSS art. 30-I. */
export function calculateFixedWage(
  dailyWage: Decimal,
  factor: Decimal,
  dailyAllowance: Decimal = ZERO,
): Decimal {
  return roundMoney(sumValues([dailyWage.times(factor), dailyAllowance]));
}

/** LSS art. 30-II: the previous bimester's variable pay over its days with earned wage. */
export function calculateVariableWage(source: VariableWageSource | undefined): Decimal {
  if (!source) return ZERO;
  if (source.enteredAmount !== null) return new Decimal(source.enteredAmount);

  const wageDays = new Decimal(source.wageDays);
  if (wageDays.isZero()) return ZERO;
  return roundMoney(Decimal.max(source.variablePay, ZERO).dividedBy(wageDays));
}

/** LSS art. 28: at least the minimum wage, and at most 25 UMA. */
export function limitSbc(sbc: Decimal, { minimumWage, uma }: SbcLimits): Decimal {
  return Decimal.min(Decimal.max(sbc, minimumWage), uma.times(SBC_CAP_IN_UMA));
}

/** LSS art. 27-VI: grocery vouchers count for what exceeds 40% of the UMA a day. */
export function calculateVoucherExcess(amount: Decimal, uma: Decimal, dayCount: number): Decimal {
  const exclusion = applyPercent(uma.times(dayCount), VOUCHER_EXCLUSION_PERCENT);
  return calculateExcess(amount, roundMoney(exclusion));
}

/** LSS art. 27-VII: an attendance or punctuality bonus counts for what exceeds 10% of the SBC. */
export function calculatePrizeExcess(amount: Decimal, sbc: Decimal, dayCount: number): Decimal {
  const exclusion = applyPercent(sbc.times(dayCount), PRIZE_EXCLUSION_PERCENT);
  return calculateExcess(amount, roundMoney(exclusion));
}
