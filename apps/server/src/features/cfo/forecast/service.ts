import type { CompanyInput } from '@workforce/domain/cfo/forecast/companyItems';
import { createForecast, getForecastRange } from '@workforce/domain/cfo/forecast/createForecast';
import type { Forecast } from '@workforce/domain/cfo/forecast/schemas';
import { serializeMoney, sumValues } from '@workforce/domain/money';
import { getCompany } from '../../companies/repository';
import { readTaxCalendar } from '../../compliance/calendar/service';
import type { ScopeContext } from '../scope';
import {
  listApprovedDisbursements,
  listBalances,
  listInvoiceTotals,
  listPeriodTotals,
  listPostdatedTransactions,
} from './repository';

function isConverted<Row extends { amount: string | null }>(
  row: Row,
): row is Row & { amount: string } {
  return row.amount !== null;
}

function countUnconverted(rows: { amount: string | null; invoiceCount?: number }[]): number {
  return rows
    .filter((row) => !isConverted(row))
    .reduce((count, { invoiceCount = 1 }) => count + invoiceCount, 0);
}

async function readCompanyInput(context: ScopeContext, companyId: string): Promise<CompanyInput> {
  const company = await getCompany(context, companyId);
  const balances = await listBalances(context, companyId);
  const { end } = getForecastRange(context.asOf);
  const invoiceTotals = await listInvoiceTotals(context, companyId, end);
  const disbursements = await listApprovedDisbursements(context, companyId);
  const transactions = await listPostdatedTransactions(context, companyId);
  return {
    companyId,
    companyName: company.name,
    hasBankAccount: balances.length > 0,
    balance: serializeMoney(sumValues(balances.filter(isConverted).map(({ amount }) => amount))),
    invoiceTotals: invoiceTotals.filter(isConverted),
    disbursements: disbursements.filter(isConverted),
    transactions: transactions.filter(isConverted),
    unconvertedCount: countUnconverted([
      ...balances,
      ...invoiceTotals,
      ...disbursements,
      ...transactions,
    ]),
    periods: await listPeriodTotals(context, companyId),
    calendar: await readTaxCalendar(context, company),
  };
}

export async function getForecast(context: ScopeContext): Promise<Forecast> {
  const inputs: CompanyInput[] = [];
  for (const { id } of context.companies) inputs.push(await readCompanyInput(context, id));
  inputs.sort((left, right) => left.companyName.localeCompare(right.companyName));
  return createForecast(inputs, context.asOf);
}
