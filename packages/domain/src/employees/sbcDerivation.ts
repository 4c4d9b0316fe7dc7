import { getServiceYear, getVacationDays } from '../attendance/leaves/vacationDays';
import type { LocalDate } from '../calendar';
import { serializeMoney } from '../money';
import { getBimester } from '../payroll/engine/periodRules';
import { FACTOR_DECIMAL_COUNT, SBC_CAP_IN_UMA } from '../payroll/engine/sbc';
import { getWageTerms, type WageSource } from '../payroll/engine/wageTerms';
import type { ResolvedParameters } from '../payroll/parameters/validity';
import type { SbcDerivation } from './sbcSchemas';

/** The SBC on `date`, with each of its steps. */
export function deriveSbc(
  source: WageSource,
  { hireDate, date }: { hireDate: LocalDate; date: LocalDate },
  parameters: ResolvedParameters,
): SbcDerivation {
  const { values } = parameters;
  const serviceYear = getServiceYear(hireDate, date);
  const terms = getWageTerms(source, {
    date,
    serviceYear,
    bimester: getBimester(date),
    parameters,
  });
  return {
    date,
    dailyWage: serializeMoney(terms.dailyWage),
    serviceYear,
    aguinaldoDays: values.aguinaldoDays.toNumber(),
    vacationDays: getVacationDays(serviceYear),
    vacationPremiumPercent: values.vacationPremiumPercent.toNumber(),
    factor: terms.factor.toFixed(FACTOR_DECIMAL_COUNT),
    integratedWage: serializeMoney(terms.fixedWage),
    lowerLimit: serializeMoney(terms.minimumWage),
    upperLimit: serializeMoney(values.uma.times(SBC_CAP_IN_UMA)),
    sbc: serializeMoney(terms.sbc),
  };
}
