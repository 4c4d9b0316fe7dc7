import { addDays, type LocalDate } from '../../calendar';
import { serializeMoney, sumValues } from '../../money';
import type { DateRange } from '../../payroll/frequency';
import {
  findFirstNegative,
  findLowest,
  groupIntoWeeks,
  projectBalances,
  WEEK_COUNT,
} from './balances';
import { listCompanyItems, listInvoiceItems, type CompanyInput } from './companyItems';
import { getAssumedRates } from './contributions';
import { listLatestPayrolls, schedulePayrolls } from './payrollSchedule';
import type { Forecast, ForecastItem } from './schemas';

interface CompanyForecast extends Pick<
  Forecast,
  'companyShortfalls' | 'paydays' | 'payrollAssumptions'
> {
  /** Without what stays among the companies of the forecast. */
  externalItems: ForecastItem[];
}

function forecastCompany(input: CompanyInput, range: DateRange): CompanyForecast {
  const { companyId, companyName, invoiceTotals, calendar } = input;
  const payrolls = schedulePayrolls(input.periods, calendar.today, range.end);
  const companyItems = listCompanyItems(input, payrolls, range);

  const ownItems = [...listInvoiceItems(invoiceTotals, range.start), ...companyItems];
  const shortfall = findFirstNegative(projectBalances(input.balance, ownItems, range));

  const intercompanyIds = new Set(
    input.disbursements.filter(({ isIntercompany }) => isIntercompany).map(({ id }) => id),
  );
  return {
    externalItems: [
      ...listInvoiceItems(
        invoiceTotals.filter(({ isIntercompany }) => !isIntercompany),
        range.start,
      ),
      ...companyItems.filter(
        (item) => item.kind !== 'disbursement' || !intercompanyIds.has(item.disbursementId),
      ),
    ],
    companyShortfalls: shortfall ? [{ ...shortfall, companyId, companyName }] : [],
    paydays: payrolls
      .map(({ paymentDate }) => paymentDate)
      .filter((date) => range.start <= date && date <= range.end),
    payrollAssumptions: listLatestPayrolls(payrolls.filter(({ isRepeated }) => !isRepeated)).map(
      ({ id, payGroupName, start, end, hasRates }) => ({
        companyId,
        companyName,
        periodId: id,
        payGroupName,
        start,
        end,
        assumedRates: hasRates ? null : getAssumedRates(calendar.taxpayer.state),
      }),
    ),
  };
}

function sumOverdueReceivables(inputs: CompanyInput[], today: LocalDate): string {
  const overdueTotals = inputs
    .flatMap(({ invoiceTotals }) => invoiceTotals)
    .filter(
      (total) => total.direction === 'issued' && total.dueDate < today && !total.isIntercompany,
    );
  return serializeMoney(sumValues(overdueTotals.map(({ amount }) => amount)));
}

export function getForecastRange(today: LocalDate): DateRange {
  return { start: today, end: addDays(today, WEEK_COUNT * 7 - 1) };
}

/** The combined balance of the companies of `inputs`, for eight weeks that start today. */
export function createForecast(inputs: CompanyInput[], today: LocalDate): Forecast {
  const range = getForecastRange(today);
  const companies = inputs.map((input) => forecastCompany(input, range));
  const items = companies.flatMap(({ externalItems }) => externalItems);
  const openingBalance = serializeMoney(sumValues(inputs.map(({ balance }) => balance)));
  const balances = projectBalances(openingBalance, items, range);
  const payrollAssumptions = companies.flatMap((company) => company.payrollAssumptions);

  const missingInputs: Forecast['missingInputs'] = [];
  if (!inputs.some(({ hasBankAccount }) => hasBankAccount)) missingInputs.push('bankAccount');
  if (payrollAssumptions.length === 0) missingInputs.push('payroll');

  return {
    ...range,
    missingInputs,
    openingBalance,
    balances,
    lowestBalance: findLowest(balances),
    firstNegativeBalance: findFirstNegative(balances) ?? null,
    companyShortfalls:
      inputs.length > 1 ? companies.flatMap((company) => company.companyShortfalls) : [],
    paydays: [...new Set(companies.flatMap(({ paydays }) => paydays))].sort(),
    weeks: groupIntoWeeks(openingBalance, items, range),
    overdueReceivables: sumOverdueReceivables(inputs, today),
    unconvertedCount: inputs.reduce((count, input) => count + input.unconvertedCount, 0),
    payrollAssumptions,
  };
}
