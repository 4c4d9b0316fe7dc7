import type { LocalDate } from '../../calendar';
import { Decimal, sumValues } from '../../money';
import { minimumWageNames } from '../parameters/schemas';
import { getDailyWage, type LineInput, type PayEntry } from './lineInput';
import type { PeriodDay } from './periodRules';
import {
  calculateFixedWage,
  calculateIntegrationFactor,
  calculateVariableWage,
  limitSbc,
} from './sbc';

type DatedEntry = Pick<PayEntry, 'concept' | 'startDate' | 'endDate' | 'amount'>;

export interface WageSource extends Pick<LineInput, 'wages' | 'wageZone' | 'variableWages'> {
  entries: DatedEntry[];
}

export interface ServiceDay extends PeriodDay {
  /** Starts again at 1 with each employment. */
  serviceYear: number;
}

/** An employee's wage and SBC on one day. */
export interface WageTerms {
  date: LocalDate;
  dailyWage: Decimal;
  minimumWage: Decimal;
  /** Also true below the minimum wage, which blocks Approve. */
  isMinimumWage: boolean;
  factor: Decimal;
  dailyAllowance: Decimal;
  fixedWage: Decimal;
  variableWage: Decimal;
  sbc: Decimal;
}

export function isEntryInForce({ startDate, endDate }: DatedEntry, date: LocalDate): boolean {
  return startDate <= date && (endDate === null || date <= endDate);
}

export function getWageTerms(source: WageSource, day: ServiceDay): WageTerms {
  const { date, serviceYear, bimester, parameters } = day;
  const { values } = parameters;
  const dailyWage = new Decimal(getDailyWage(source, date));
  const minimumWage = values[minimumWageNames[source.wageZone]];
  const factor = calculateIntegrationFactor(serviceYear, values);
  const dailyAllowance = sumValues(
    source.entries
      .filter((entry) => entry.concept === 'dailyAllowance' && isEntryInForce(entry, date))
      .map(({ amount }) => amount ?? 0),
  );
  const fixedWage = calculateFixedWage(dailyWage, factor, dailyAllowance);
  const variableWage = calculateVariableWage(
    source.variableWages.find(({ bimesterStart }) => bimesterStart === bimester.start),
  );
  return {
    date,
    dailyWage,
    minimumWage,
    isMinimumWage: dailyWage.lte(minimumWage),
    factor,
    dailyAllowance,
    fixedWage,
    variableWage,
    sbc: limitSbc(fixedWage.plus(variableWage), { minimumWage, uma: values.uma }),
  };
}

/** True if `getWageTerms` reads the same values on both days. */
export function hasSameWageTerms(
  source: WageSource,
  first: ServiceDay,
  second: ServiceDay,
): boolean {
  return (
    first.parameters === second.parameters &&
    first.bimester === second.bimester &&
    first.serviceYear === second.serviceYear &&
    getDailyWage(source, first.date) === getDailyWage(source, second.date) &&
    source.entries.every(
      (entry) =>
        entry.concept !== 'dailyAllowance' ||
        isEntryInForce(entry, first.date) === isEntryInForce(entry, second.date),
    )
  );
}
