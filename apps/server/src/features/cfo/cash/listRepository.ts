import { addDays } from '@workforce/domain/calendar';
import {
  flows,
  type FigureAccount,
  type FigureTransaction,
  type FlowQuery,
} from '@workforce/domain/cfo/listSchemas';
import { CASH_FLOW_DAY_COUNT } from '@workforce/domain/cfo/schemas';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import { fetchPage } from '../../../database/pagination';
import { createScopeTable, type ScopeContext } from '../scope';

export function listFigureAccounts(
  context: ScopeContext,
  pageQuery: PageQuery,
): Promise<Page<FigureAccount>> {
  const accounts = sql<FigureAccount & { searchText: string }>`(
    select *, balance as amount, balance_mxn as amount_mxn
    from ${createScopeTable(context)}, list_account_balances(company_id, as_of)
  )`;
  const query = context.db.selectFrom(accounts.as('accounts')).selectAll();
  return fetchPage(query, pageQuery, ['companyId', 'searchText', 'id']);
}

/** The latest first. A transaction and its reversing entry are left out, because they cancel out. */
export function listFigureTransactions(
  context: ScopeContext,
  { date, flow, ...pageQuery }: FlowQuery,
): Promise<Page<FigureTransaction>> {
  const startDate = date ?? addDays(context.asOf, 1 - CASH_FLOW_DAY_COUNT);
  const rate = sql`get_account_rate(company_id, currency, date)`;
  const transactions = sql<FigureTransaction & { sequenceNumber: number }>`(
    select
      company_id, entry.id, sequence_number, kind, date, counterparty_name, description, currency,
      amount, ${rate} as exchange_rate, convert_to_mxn(amount, ${rate}) as amount_mxn
    from ${createScopeTable(context)}
    join bank_accounts as account using (company_id)
    join bank_transactions as entry using (company_id)
    where bank_account_id = account.id
      and date between ${startDate} and least(${date ?? null}::date, as_of)
      and get_flow(kind) = any (${flow ? [flow] : flows})
      and reversed_transaction_id is null
      and (
        select count(*) from bank_transactions
        where (company_id, reversed_transaction_id) = (entry.company_id, entry.id)
      ) = 0
  )`;
  const query = context.db.selectFrom(transactions.as('transactions')).selectAll();
  return fetchPage(query, pageQuery, ['date', 'sequenceNumber'], 'desc');
}
