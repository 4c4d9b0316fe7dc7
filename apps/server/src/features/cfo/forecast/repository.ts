import type { LocalDate } from '@workforce/domain/calendar';
import type {
  ApprovedDisbursement,
  DueDateTotal,
  PostdatedTransaction,
} from '@workforce/domain/cfo/forecast/companyItems';
import type { PeriodTotals } from '@workforce/domain/cfo/forecast/periodTotals';
import type { ForecastInvoiceQuery } from '@workforce/domain/cfo/forecast/schemas';
import { figureInvoiceSchema, type FigureInvoice } from '@workforce/domain/cfo/listSchemas';
import type { Page } from '@workforce/domain/pagination';
import { sql, type RawBuilder } from 'kysely';
import { fetchPage } from '../../../database/pagination';
import { matchIntercompany, type ScopeContext } from '../scope';

/** `amount` is in MXN, and null for lack of an exchange rate. */
type Convertible<Row> = Omit<Row, 'amount'> & { amount: string | null };

// An approved disbursement counts in place of the amount that it reserves.
const isUnreserved = sql`type = 'invoice' and open_amount > 0 and open_amount > reserved_amount`;
const unreservedMxn = sql`convert_to_mxn(open_amount - reserved_amount, exchange_rate)`;

async function listRows<Row>({ db }: ScopeContext, query: RawBuilder<Row>): Promise<Row[]> {
  return (await query.execute(db)).rows;
}

export function listBalances(
  context: ScopeContext,
  companyId: string,
): Promise<{ amount: string | null }[]> {
  return listRows(
    context,
    sql`select balance_mxn as amount from list_account_balances(${companyId}, ${context.asOf})`,
  );
}

/** All overdue invoices have yesterday's date. */
export function listInvoiceTotals(
  context: ScopeContext,
  companyId: string,
  endDate: LocalDate,
): Promise<Convertible<DueDateTotal>[]> {
  return listRows(
    context,
    sql`
      select
        direction, greatest(due_date, ${context.asOf}::date - 1) as due_date,
        ${matchIntercompany(context)} as is_intercompany, sum(${unreservedMxn}) as amount,
        count(*) as invoice_count
      from invoices
      where company_id = ${companyId} and ${isUnreserved} and due_date <= ${endDate}
      group by 1, 2, 3, exchange_rate is null
    `,
  );
}

/** A USD account's disbursements convert at the same rate as its balance. */
export function listApprovedDisbursements(
  context: ScopeContext,
  companyId: string,
): Promise<Convertible<ApprovedDisbursement>[]> {
  return listRows(
    context,
    sql`
      select disbursements.id, payee, convert_to_mxn(amount, account.exchange_rate) as amount, (
        select coalesce(bool_and((
          select ${matchIntercompany(context)} from invoices
          where (company_id, id) = (allocation.company_id, invoice_id)
        )), false)
        from disbursement_allocations as allocation
        where (company_id, disbursement_id) = (disbursements.company_id, disbursements.id)
      ) as is_intercompany
      from disbursements
      join list_account_balances(${companyId}, ${context.asOf}) as account on account.id = bank_account_id
      where company_id = ${companyId} and status = 'approved'
      order by sequence_number
    `,
  );
}

/** Today's balance does not have them, though their invoices are settled. Reversed ones are left out. */
export function listPostdatedTransactions(
  context: ScopeContext,
  companyId: string,
): Promise<Convertible<PostdatedTransaction>[]> {
  return listRows(
    context,
    sql`
      select
        coalesce(reversed_transaction_id, entry.id) as id, date,
        min(coalesce(counterparty_name, description)) as name,
        sum(convert_to_mxn(amount, account.exchange_rate)) as amount
      from bank_transactions as entry
      join list_account_balances(${companyId}, ${context.asOf}) as account on account.id = bank_account_id
      where company_id = ${companyId} and date > ${context.asOf}
      group by 1, 2
      having sum(amount) <> 0
    `,
  );
}

export function listPeriodTotals(
  context: ScopeContext,
  companyId: string,
): Promise<PeriodTotals[]> {
  return listRows(context, sql`select * from list_payroll_totals(${companyId}) order by start`);
}

/** The invoices behind a week's item, the earliest due date first. */
export function listForecastInvoices(
  context: ScopeContext,
  { direction, dueFrom = '-infinity', dueThrough, ...pageQuery }: ForecastInvoiceQuery,
): Promise<Page<FigureInvoice>> {
  const invoices = sql<FigureInvoice>`(
    select
      *, open_amount - reserved_amount as amount, ${unreservedMxn} as amount_mxn,
      ${context.asOf}::date - due_date as days_past_due
    from invoices
    where company_id = any (${context.companies.map(({ id }) => id)}) and ${isUnreserved}
      and direction = ${direction} and due_date between ${dueFrom} and ${dueThrough}
      and not ${matchIntercompany(context)}
  )`;
  const query = context.db
    .selectFrom(invoices.as('forecastInvoices'))
    .select(figureInvoiceSchema.keyof().options);
  return fetchPage(query, pageQuery, ['dueDate', 'id', 'companyId']);
}
