import { addDays, listDates } from '../../calendar';
import { Decimal, serializeMoney, sumValues, type DecimalValue } from '../../money';
import type { DateRange } from '../../payroll/frequency';
import type { DailyBalance, ForecastItem, ForecastWeek, InvoiceItem } from './schemas';

export const WEEK_COUNT = 8;

function addItems(balance: DecimalValue, items: ForecastItem[]): Decimal {
  return sumValues([balance, ...items.map(({ amount }) => amount)]);
}

export function projectBalances(
  openingBalance: string,
  items: ForecastItem[],
  range: DateRange,
): DailyBalance[] {
  let balance: DecimalValue = openingBalance;
  return listDates(range.start, range.end).map((date) => {
    balance = addItems(
      balance,
      items.filter((item) => item.date === date),
    );
    return { date, amount: serializeMoney(balance) };
  });
}

export function findFirstNegative(balances: DailyBalance[]): DailyBalance | undefined {
  return balances.find(({ amount }) => amount.startsWith('-'));
}

/** The earliest of equal ones. */
export function findLowest(balances: DailyBalance[]): DailyBalance {
  return balances.reduce((lowest, balance) =>
    new Decimal(balance.amount).lt(lowest.amount) ? balance : lowest,
  );
}

/** One item for each kind of invoice, then the others by date. */
function summarizeItems(items: ForecastItem[], weekStart: string): ForecastItem[] {
  const invoiceItems = (['receivables', 'payables', 'overduePayables'] as const).map((kind) => {
    const parts = items.filter((item): item is InvoiceItem => item.kind === kind);
    const invoiceCount = parts.reduce((count, part) => count + part.invoiceCount, 0);
    return {
      id: `${kind}/${weekStart}`,
      kind,
      date: weekStart,
      amount: serializeMoney(addItems(0, parts)),
      invoiceCount,
    };
  });
  return [
    ...invoiceItems.filter(({ invoiceCount }) => invoiceCount > 0),
    ...items
      .filter((item) => 'companyId' in item)
      .sort((left, right) => left.date.localeCompare(right.date)),
  ];
}

/** Weeks of seven days, from the first day of `range`. */
export function groupIntoWeeks(
  openingBalance: string,
  items: ForecastItem[],
  range: DateRange,
): ForecastWeek[] {
  let balance: DecimalValue = openingBalance;
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const start = addDays(range.start, index * 7);
    const end = addDays(start, 6);
    const weekItems = items.filter(({ date }) => start <= date && date <= end);
    balance = addItems(balance, weekItems);
    return {
      start,
      end,
      closingBalance: serializeMoney(balance),
      items: summarizeItems(weekItems, start),
    };
  });
}
