import {
  CASH_FLOW_DAY_COUNT,
  type CashFlowDay,
  type CfoDashboard,
} from '@workforce/domain/cfo/schemas';
import { serializeMoney, sumValues } from '@workforce/domain/money';
import { sql } from 'kysely';
import { createScopeTable, type ScopeContext } from '../scope';

type CashFigures = Pick<
  CfoDashboard,
  'bankAccountCount' | 'bankBalance' | 'unconvertedUsdBalance' | 'cashFlow'
>;

interface DayRow extends CashFlowDay {
  accountCount: number;
  unconvertedUsdBalance: string | null;
}

/** Counts back from each account's balance, so that older transactions are never read. */
async function listDays(context: ScopeContext): Promise<DayRow[]> {
  const { rows } = await sql<DayRow>`
    with days as (
      select ${context.asOf}::date - day_index as date
      from generate_series(0, ${CASH_FLOW_DAY_COUNT - 1}) as day_index
    ), accounts as materialized (
      select scope.*, id, currency, balance
      from ${createScopeTable(context)}, list_account_balances(company_id, as_of)
    ), account_days as (
      select id, date, rate, inflow, outflow, balance - coalesce(sum(change) over later_days, 0) as balance
      from accounts, days, get_account_rate(company_id, currency, least(date, as_of)) as rate, lateral (
        select
          sum(amount) as change,
          sum(convert_to_mxn(amount, rate)) filter (where get_flow(kind) = 'inflow') as inflow,
          -sum(convert_to_mxn(amount, rate)) filter (where get_flow(kind) = 'outflow') as outflow
        from bank_transactions
        where (company_id, bank_account_id, date) = (accounts.company_id, accounts.id, days.date)
          and days.date <= as_of
      ) as transactions
      window later_days as (
        partition by company_id, id order by date desc rows between unbounded preceding and 1 preceding
      )
    )
    select
      date, coalesce(sum(inflow), 0.00) as inflow, coalesce(sum(outflow), 0.00) as outflow,
      coalesce(sum(convert_to_mxn(balance, rate)), 0.00) as balance,
      sum(balance) filter (where rate is null) as unconverted_usd_balance, count(id) as account_count
    from days left join account_days using (date)
    group by date
    order by date
  `.execute(context.db);
  return rows;
}

export async function getCashFigures(context: ScopeContext): Promise<CashFigures> {
  const days = await listDays(context);
  const { accountCount, balance, unconvertedUsdBalance } = days.at(-1) as DayRow;
  return {
    bankAccountCount: accountCount,
    bankBalance: balance,
    unconvertedUsdBalance,
    cashFlow: {
      inflow: serializeMoney(sumValues(days.map(({ inflow }) => inflow))),
      outflow: serializeMoney(sumValues(days.map(({ outflow }) => outflow))),
      days,
    },
  };
}
