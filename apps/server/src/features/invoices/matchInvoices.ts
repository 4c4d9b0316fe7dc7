import type { InvoiceFilter } from '@workforce/domain/invoices/schemas';
import { sql, type Expression } from 'kysely';
import { matchSearchWords } from '../../database/search';

/** The condition on `invoices` that the list, bulk actions and exports share. */
export function matchInvoices(filter: InvoiceFilter & { isOpen?: boolean }): Expression<boolean> {
  const conditions = [
    filter.type ? sql`type = ${filter.type}` : sql`type <> 'paymentComplement'`,
    filter.direction && sql`direction = ${filter.direction}`,
    filter.status && sql`status = ${filter.status}`,
    filter.counterpartyKey && sql`counterparty_key = ${filter.counterpartyKey}`,
    filter.currency && sql`currency = ${filter.currency}`,
    filter.paymentMethod && sql`payment_method = ${filter.paymentMethod}`,
    filter.issuedFrom && sql`issue_date >= ${filter.issuedFrom}`,
    filter.issuedThrough && sql`issue_date <= ${filter.issuedThrough}`,
    filter.isOpen === true && sql`open_amount > 0`,
    filter.isOpen === false && sql`open_amount = 0`,
    matchSearchWords('searchText', filter.search),
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
