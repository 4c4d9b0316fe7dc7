import {
  addDays,
  countDays,
  listDates,
  parseLocalDate,
  serializeLocalDate,
  type LocalDate,
} from '../../calendar';
import { getPeriodLength } from '../frequency';
import type { ParameterEntry, PayrollSettings } from '../parameters/schemas';
import { resolveParameters, type ResolvedParameters } from '../parameters/validity';
import type { PaidPeriod } from '../payCalendar';
import type { PeriodDates } from '../periodSchemas';
import { getMonthlyTaxTable, getTaxTable, type TaxTable } from './isr';
import type { Registration } from './registrations';
import { getSubsidyRule, type SubsidyRule } from './subsidy';

/** January and February, March and April, and so on. */
export interface Bimester {
  start: LocalDate;
  dayCount: number;
}

export interface PeriodDay {
  date: LocalDate;
  bimester: Bimester;
  /** Consecutive days share one object until an entry starts or expires. */
  parameters: ResolvedParameters;
}

/** What a period's rules are derived from. An approved period keeps it. */
export interface RuleSource {
  entries: ParameterEntry[];
  settings: PayrollSettings;
  registrations: Registration[];
}

/** Everything about a period that is the same for all employees, derived once. */
export interface PeriodRules extends PayrollSettings {
  paymentDate: LocalDate;
  baseDays: number;
  days: PeriodDay[];
  paymentParameters: ResolvedParameters;
  taxTable: TaxTable;
  monthlyTaxTable: TaxTable;
  subsidyRule: SubsidyRule;
  registrations: Registration[];
}

export function getBimester(date: LocalDate): Bimester {
  const monthStart = parseLocalDate(date).startOf('month');
  const firstMonthStart = monthStart.minus({ months: (monthStart.month - 1) % 2 });
  const start = serializeLocalDate(firstMonthStart);
  const end = serializeLocalDate(firstMonthStart.plus({ months: 1 }).endOf('month'));
  return { start, dayCount: countDays(start, end) };
}

function listPeriodDays({ start, end }: PeriodDates, entries: ParameterEntry[]): PeriodDay[] {
  const changeDates = new Set(
    entries.flatMap(({ validFrom, validTo }) => [validFrom, validTo && addDays(validTo, 1)]),
  );
  let parameters = resolveParameters(entries, start);
  let bimester = getBimester(start);
  return listDates(start, end).map((date) => {
    if (date.endsWith('-01')) bimester = getBimester(date);
    if (changeDates.has(date)) parameters = resolveParameters(entries, date);
    return { date, bimester, parameters };
  });
}

/** ISR and the subsidy follow the payment date. IMSS and INFONAVIT follow each day covered. */
export function derivePeriodRules(
  period: PaidPeriod,
  { entries, settings, registrations }: RuleSource,
): PeriodRules {
  const periodLength = getPeriodLength(period);
  const paymentParameters = resolveParameters(entries, period.paymentDate);
  return {
    ...settings,
    registrations,
    paymentDate: period.paymentDate,
    baseDays: periodLength.baseDays,
    days: listPeriodDays(period, entries),
    paymentParameters,
    taxTable: getTaxTable(entries, period.paymentDate, periodLength),
    monthlyTaxTable: getMonthlyTaxTable(entries, period.paymentDate),
    subsidyRule: getSubsidyRule(paymentParameters, period),
  };
}
