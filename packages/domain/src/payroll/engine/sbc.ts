import { getServiceYear, getVacationDays } from '../../attendance/leaves/vacationDays';
import type { LocalDate } from '../../calendar';
import type { SbcDerivation } from '../../employees/sbcSchemas';
import { Decimal, roundHalfUp, roundMoney, serializeMoney } from '../../money';

const DAYS_PER_YEAR = 365;
const FACTOR_DECIMAL_COUNT = 4;
/** LFT art. 87. */
export const AGUINALDO_DAYS = 15;
/** LFT art. 80. */
const VACATION_PREMIUM_RATE = new Decimal('0.25');
/** LSS art. 28. */
const SBC_CAP_IN_UMA = 25;

interface SbcLimits {
  minimumWage: Decimal;
  uma: Decimal;
}

/** LSS arts. 27 and 30-I: the wage with the daily share of aguinaldo and vacation premium. */
function calculateIntegrationFactor(serviceYear: number): Decimal {
  const premiumDays = VACATION_PREMIUM_RATE.times(getVacationDays(serviceYear));
  return roundHalfUp(
    premiumDays.plus(DAYS_PER_YEAR + AGUINALDO_DAYS).dividedBy(DAYS_PER_YEAR),
    FACTOR_DECIMAL_COUNT,
  );
}

/** LSS art. 28: at least the minimum wage, and at most 25 UMA. */
export function limitSbc(sbc: Decimal, { minimumWage, uma }: SbcLimits): Decimal {
  return Decimal.min(Decimal.max(sbc, minimumWage), uma.times(SBC_CAP_IN_UMA));
}

function calculateIntegratedWage(dailyWage: Decimal, serviceYear: number): Decimal {
  return roundMoney(dailyWage.times(calculateIntegrationFactor(serviceYear)));
}

export function calculateSbc(dailyWage: Decimal, serviceYear: number, limits: SbcLimits): Decimal {
  return limitSbc(calculateIntegratedWage(dailyWage, serviceYear), limits);
}

/** `calculateSbc`, with each of its steps. */
export function deriveSbc(
  { hireDate, date, dailyWage }: { hireDate: LocalDate; date: LocalDate; dailyWage: string },
  limits: SbcLimits,
): SbcDerivation {
  const serviceYear = getServiceYear(hireDate, date);
  const wage = new Decimal(dailyWage);
  return {
    date,
    dailyWage,
    serviceYear,
    aguinaldoDays: AGUINALDO_DAYS,
    vacationDays: getVacationDays(serviceYear),
    vacationPremiumPercent: VACATION_PREMIUM_RATE.times(100).toNumber(),
    factor: calculateIntegrationFactor(serviceYear).toFixed(FACTOR_DECIMAL_COUNT),
    integratedWage: serializeMoney(calculateIntegratedWage(wage, serviceYear)),
    lowerLimit: serializeMoney(limits.minimumWage),
    upperLimit: serializeMoney(limits.uma.times(SBC_CAP_IN_UMA)),
    sbc: serializeMoney(calculateSbc(wage, serviceYear, limits)),
  };
}
