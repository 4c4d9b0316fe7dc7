import type { WithholdingNotice } from '@workforce/domain/employees/infonavitCredit';
import { sql } from 'kysely';

/** Those of the enclosing query's row of `employee_identities`, latest first. */
export const withholdingNotices = sql<WithholdingNotice[] | null>`
  case when infonavit_credit_type is not null then jsonb_build_object(
    'type', infonavit_credit_type,
    'value', infonavit_credit_value::text,
    'startDate', infonavit_start_date,
    'suspensionDate', infonavit_suspension_date
  ) || earlier_infonavit_notices end
`;
