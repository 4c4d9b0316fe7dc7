import { FOREIGN_RFC } from '@workforce/domain/compliance/genericRfcs';
import { getMonthEnd, getMonthStart, type Month } from '@workforce/domain/compliance/months';
import type { CashSettlement } from '@workforce/domain/compliance/vat/payments';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { matchCompany } from '../../../database/matchCompany';
import { streamRows } from '../../../database/streamRows';

/** A request's context, or a job's. */
export type LedgerContext = Pick<CompanyContext, 'db' | 'companyId'>;

export type SettlementRow = CashSettlement & { sequenceNumber: number };

interface SettlementFilter {
  month: Month;
  direction?: InvoiceDirection;
  counterpartyKey?: string;
  condition?: Expression<boolean>;
}

/** The `VatAmounts` of the nearest `invoices` row. They are text, because a JSON number is a float. */
const amounts = sql`json_strip_nulls(
  case when direction = 'received' and counterparty_rfc = ${FOREIGN_RFC} then json_build_object(
    'outOfScopeBase', (subtotal - discount)::text,
    'foreignTax', tax::text,
    'withheldVat', withheld_vat::text
  ) else json_build_object(
    'standardVatBase', nullif(standard_vat_base, 0)::text,
    'standardVat', nullif(standard_vat, 0)::text,
    'borderVatBase', nullif(border_vat_base, 0)::text,
    'borderVat', nullif(border_vat, 0)::text,
    'zeroRatedBase', nullif(zero_rated_base, 0)::text,
    'exemptBase', nullif(exempt_base, 0)::text,
    'withheldVat', nullif(withheld_vat, 0)::text,
    'outOfScopeBase', nullif(greatest(
      subtotal - discount - standard_vat_base - border_vat_base - zero_rated_base - exempt_base, 0
    ), 0)::text
  ) end
)`;

const creditNote = sql`(
  select json_build_object('total', total::text, 'amounts', ${amounts}, 'usedAmount', (
    select coalesce(sum(amount), 0)::text from invoice_settlements
    where (company_id, document_id) = (earlier.company_id, earlier.document_id)
      and sequence_number < earlier.sequence_number
  ))
  from invoices
  where (company_id, id, type) = (earlier.company_id, earlier.document_id, 'creditNote')
)`;

/** A refund is always the last part of its credit note. */
const earlierSettlements = sql`case
  when settlement.counted_amount = invoice.total then '[]'::json
  when invoice.type = 'creditNote' then json_build_array(
    json_build_object('amount', (invoice.total - settlement.counted_amount)::text, 'creditNote', null)
  )
  else to_json(array(
    select json_build_object('amount', counted_amount::text, 'creditNote', ${creditNote})
    from invoice_settlements as earlier
    where (company_id, invoice_id) = (invoice.company_id, invoice.id)
      -- With a bare comparison, the planner may scan the company's index on date.
      and ((date, sequence_number) <= (settlement.date, settlement.sequence_number)) is true
      and (id <> settlement.id or kind = 'creditNote')
    order by date, sequence_number
  ))
end`;

/** It counts as a payment of zero, with the VAT that the earlier payments and the note leave over. */
const isClosingCredit = sql`invoice.status = 'paid' and (
  select bool_or(kind <> 'creditNote')
    and every((date, sequence_number) <= (settlement.date, settlement.sequence_number))
  from invoice_settlements
  where (company_id, invoice_id) = (invoice.company_id, invoice.id) and counted_amount > 0
)`;

const expenseFields = sql`json_build_object(
  'total', total::text, 'cfdiUse', cfdi_use,
  'paymentForm', coalesce(settlement.reported_payment_form, payment_form)
)`;

const refundedExpense = sql`(
  select ${expenseFields} from invoices
  where company_id = invoice.company_id and uuid = (
    select invoice_uuid from invoice_relations
    where (company_id, document_id) = (invoice.company_id, invoice.id)
    order by sequence_number
    limit 1
  )
)`;

/** The month's payments and refunds, by date. The VAT return, its lists and the DIOT all read them. */
export function streamCashSettlements(
  context: LedgerContext,
  { month, direction, counterpartyKey, condition = sql`true` }: SettlementFilter,
): AsyncGenerator<SettlementRow> {
  const query = sql<SettlementRow>`
    select
      settlement.id, sequence_number, date, invoice_id, direction, uuid, folio, counterparty_key,
      counterparty_rfc, counterparty_name, currency, total,
      case when kind = 'creditNote' then 0.00 else counted_amount end as amount,
      type = 'creditNote' as is_refund,
      case when currency = 'MXN' then 1 else coalesce(settlement.exchange_rate, invoice.exchange_rate) end
        as exchange_rate,
      case when direction = 'received' then get_listed_status(invoice.company_id, counterparty_rfc) end
        as listed_status,
      ${amounts} as amounts,
      ${earlierSettlements} as earlier_settlements,
      coalesce(case when type = 'creditNote' then ${refundedExpense} end, ${expenseFields}) as expense
    -- The limit forces one index lookup for each settlement, whatever the planner's statistics.
    from invoice_settlements as settlement, lateral (
      select * from invoices where (company_id, id) = (settlement.company_id, invoice_id) limit 1
    ) as invoice
    where ${matchCompany(context, 'settlement.companyId')}
      and date between ${getMonthStart(month)} and ${getMonthEnd(month)}
      and (kind <> 'creditNote' or ${isClosingCredit})
      and counted_amount > 0
      and ${direction ? sql`direction = ${direction}` : sql`true`}
      and ${counterpartyKey ? sql`counterparty_key = ${counterpartyKey}` : sql`true`}
      and ${condition}
    order by date, sequence_number
  `;
  return streamRows(context.db, query);
}
