import type { AmountBasis } from '@workforce/domain/cfo/listSchemas';
import { sql, type RawBuilder } from 'kysely';
import { createScopeTable, matchIntercompany, type ScopeContext } from '../scope';

const signedTotal = sql`case when type = 'creditNote' then -total else total end`;

const sourcesByBasis = {
  open: sql`
    select
      scope.company_id, *, open_amount as amount, open_amount_mxn as amount_mxn,
      type = 'creditNote' as is_unapplied
    from list_open_documents(scope.company_id, scope.as_of)
  `,
  invoiced: sql`
    select
      *, ${signedTotal} as amount, convert_to_mxn(${signedTotal}, exchange_rate) as amount_mxn,
      as_of - due_date as days_past_due, null::text as aging_bucket, false as is_unapplied
    from invoices
    where company_id = scope.company_id
      and issue_date > (as_of - interval '12 months')::date and issue_date <= as_of
      and type <> 'paymentComplement' and status not in ('draft', 'cancelled')
  `,
};

/** The rows that both the figures and their lists read, each with its MXN amount and its category. */
export function selectDocuments(context: ScopeContext, basis: AmountBasis): RawBuilder<unknown> {
  const isIntercompany = matchIntercompany(context);
  return sql`
    select document.*, case
      when exchange_rate is null then 'missingRate'
      when ${isIntercompany} then 'intercompany'
      when is_unapplied then 'unappliedCredit'
      else 'counted'
    end as category
    from ${createScopeTable(context)}, lateral (${sourcesByBasis[basis]}) as document
    where not (is_unapplied and ${isIntercompany})
  `;
}
