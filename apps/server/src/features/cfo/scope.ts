import { assertAccessRule } from '@workforce/domain/access';
import type { LocalDate } from '@workforce/domain/calendar';
import type { DashboardScope } from '@workforce/domain/cfo/schemas';
import { ForbiddenError } from '@workforce/domain/errors';
import { sql, type RawBuilder } from 'kysely';
import type { UserContext } from '../../database/context';
import { getCompany } from '../companies/repository';

/** A request with the companies that its figures cover. */
export interface ScopeContext extends UserContext {
  companies: { id: string; rfc: string; asOf: LocalDate }[];
  /** The latest of the companies' dates, which differ around midnight. */
  asOf: LocalDate;
}

export async function resolveScope(
  context: UserContext,
  { companyId, asOf }: DashboardScope,
): Promise<ScopeContext> {
  const companies = await context.db
    .selectFrom('companies')
    .select(['id', 'rfc'])
    .select(sql<LocalDate>`coalesce(${asOf ?? null}::date, get_company_date(id))`.as('asOf'))
    .where(sql<boolean>`id = any ((select get_permitted_company_ids('{cfo}', 'read'))::uuid[])`)
    .where(sql<boolean>`id = coalesce(${companyId ?? null}::uuid, id)`)
    .orderBy('asOf', 'desc')
    .execute();
  if (companies[0]) return { ...context, companies, asOf: companies[0].asOf };

  if (companyId) assertAccessRule(await getCompany(context, companyId), { cfo: 'read' });
  throw new ForbiddenError('access {"cfo":"read"} is required in at least one company');
}

/** For a FROM clause: the table `scope (company_id, as_of)`. */
export function createScopeTable({ companies }: ScopeContext): RawBuilder<unknown> {
  return sql`
    unnest(${companies.map(({ id }) => id)}::uuid[], ${companies.map(({ asOf }) => asOf)}::date[])
      as scope (company_id, as_of)
  `;
}

/** Whether an invoice's counterparty is one of several companies in the scope. */
export function matchIntercompany({ companies }: ScopeContext): RawBuilder<boolean> {
  const rfcs = companies.map(({ rfc }) => rfc);
  return companies.length > 1 ? sql`counterparty_key = any (${rfcs})` : sql`false`;
}
