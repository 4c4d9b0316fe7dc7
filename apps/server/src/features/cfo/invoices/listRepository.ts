import {
  figureInvoiceSchema,
  type FigureFilter,
  type FigureInvoice,
  type FigureQuery,
} from '@workforce/domain/cfo/listSchemas';
import type { InvoiceTotal } from '@workforce/domain/cfo/schemas';
import type { Page } from '@workforce/domain/pagination';
import { sql, type AliasedRawBuilder } from 'kysely';
import { fetchPage } from '../../../database/pagination';
import { matchSearchWords } from '../../../database/search';
import type { ScopeContext } from '../scope';
import { selectDocuments } from './selectDocuments';

function selectFigureInvoices(
  context: ScopeContext,
  filter: FigureFilter,
): AliasedRawBuilder<FigureInvoice, 'figureInvoices'> {
  const conditions = [
    sql`direction = ${filter.direction}`,
    sql`category = ${filter.category}`,
    filter.agingBucket && sql`aging_bucket = ${filter.agingBucket}`,
    filter.counterpartyKey && sql`counterparty_key = ${filter.counterpartyKey}`,
    matchSearchWords('searchText', filter.search),
  ];
  return sql<FigureInvoice>`(
    select * from (${selectDocuments(context, filter.basis)}) as documents
    where ${sql.join(conditions.filter(Boolean), sql` and `)}
  )`.as('figureInvoices');
}

/** Open invoices with the earliest due date first, and invoiced ones with the latest first. */
export function listFigureInvoices(
  context: ScopeContext,
  figureQuery: FigureQuery,
): Promise<Page<FigureInvoice>> {
  const query = context.db
    .selectFrom(selectFigureInvoices(context, figureQuery))
    .select(figureInvoiceSchema.keyof().options);
  return figureQuery.basis === 'open'
    ? fetchPage(query, figureQuery, ['dueDate', 'id', 'companyId'])
    : fetchPage(query, figureQuery, ['issueDate', 'id', 'companyId'], 'desc');
}

export function sumFigureInvoices(
  context: ScopeContext,
  filter: FigureFilter,
): Promise<InvoiceTotal> {
  return context.db
    .selectFrom(selectFigureInvoices(context, filter))
    .select([
      sql<string>`coalesce(sum(amount_mxn), 0.00)`.as('total'),
      sql<number>`count(*)`.as('invoiceCount'),
    ])
    .executeTakeFirstOrThrow();
}
