import { getServiceYear, getVacationDays } from '../attendance/leaves/vacationDays';
import type { LocalDate } from '../calendar';
import { serializeMoney } from '../money';
import type { VariableWageSource } from '../payroll/engine/lineInput';
import { getBimester } from '../payroll/engine/periodRules';
import { FACTOR_DECIMAL_COUNT, SBC_CAP_IN_UMA } from '../payroll/engine/sbc';
import { getWageTerms, type WageSource } from '../payroll/engine/wageTerms';
import type { ResolvedParameters } from '../payroll/parameters/validity';
import type { WageZone } from '../projects/plantSchemas';
import type { SbcDerivation } from './sbcSchemas';

/** The sum of the allowances in force, and what gives the bimester's variable part. */
export interface PayrollSbcSources extends Omit<VariableWageSource, 'bimesterStart'> {
  dailyAllowance: string;
}

interface SbcSources extends PayrollSbcSources {
  dailyWage: string;
  wageZone: WageZone;
}

interface ServiceDate {
  hireDate: LocalDate;
  date: LocalDate;
}

function createWageSource(sources: SbcSources, date: LocalDate): WageSource {
  const { dailyWage, wageZone, dailyAllowance: amount, ...variableWage } = sources;
  return {
    wageZone,
    wages: [{ validFrom: date, dailyWage }],
    entries: [{ concept: 'dailyAllowance', startDate: date, endDate: null, amount }],
    variableWages: [{ ...variableWage, bimesterStart: getBimester(date).start }],
  };
}

/** The SBC on `date`, with each of its steps. */
export function deriveSbcSteps(
  source: WageSource,
  { hireDate, date }: ServiceDate,
  parameters: ResolvedParameters,
): SbcDerivation {
  const { values } = parameters;
  const serviceYear = getServiceYear(hireDate, date);
  const bimester = getBimester(date);
  const day = { date, serviceYear, bimester, parameters };
  const terms = getWageTerms(source, day);
  const {
    enteredAmount = null,
    variablePay = '0',
    wageDays = '0',
  } = source.variableWages.find(({ bimesterStart }) => bimesterStart === bimester.start) ?? {};
  return {
    date,
    dailyWage: serializeMoney(terms.dailyWage),
    serviceYear,
    aguinaldoDays: values.aguinaldoDays.toNumber(),
    vacationDays: getVacationDays(serviceYear),
    vacationPremiumPercent: values.vacationPremiumPercent.toNumber(),
    factor: terms.factor.toFixed(FACTOR_DECIMAL_COUNT),
    dailyAllowance: serializeMoney(terms.dailyAllowance),
    fixedWage: serializeMoney(terms.fixedWage),
    bimesterStart: bimester.start,
    variableWage: serializeMoney(terms.variableWage),
    isVariableWageEntered: enteredAmount !== null,
    variableBase:
      enteredAmount === null
        ? { variablePay: serializeMoney(variablePay), wageDays: Number(wageDays) }
        : null,
    integratedWage: serializeMoney(terms.fixedWage.plus(terms.variableWage)),
    lowerLimit: serializeMoney(terms.minimumWage),
    upperLimit: serializeMoney(values.uma.times(SBC_CAP_IN_UMA)),
    sbc: serializeMoney(terms.sbc),
  };
}

export function deriveSbc(
  sources: SbcSources,
  serviceDate: ServiceDate,
  parameters: ResolvedParameters,
): SbcDerivation {
  return deriveSbcSteps(createWageSource(sources, serviceDate.date), serviceDate, parameters);
}
