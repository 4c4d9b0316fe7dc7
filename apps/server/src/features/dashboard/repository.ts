import type { DashboardCard } from '@workforce/domain/dashboard/schemas';
import type { Page, PageQuery } from '@workforce/domain/pagination';
import { sql } from 'kysely';
import type { UserContext } from '../../database/context';
import { fetchPage } from '../../database/pagination';

type Figures = Pick<
  DashboardCard,
  'activeHeadcount' | 'startedShiftCount' | 'checkedInCount' | 'openAlertCount' | 'payrollTotal'
>;

const attendancePercentage = sql<number>`
  coalesce(round(100.0 * checked_in_count / nullif(started_shift_count, 0), 1), 0)::float8
`;

// A company has no bank accounts to add up: the schema has no treasury tables.
const bankBalance = sql<string | null>`
  case when id = any (get_permitted_company_ids('{treasury,cfo}', 'read')) then 0.00 end
`;

/** One card for each company where the user has `dashboard`. */
export function listDashboardCards(
  context: UserContext,
  pageQuery: PageQuery,
): Promise<Page<DashboardCard>> {
  const query = context.db
    .selectFrom(['companies', sql<Figures>`get_dashboard_figures(companies.id)`.as('figures')])
    .selectAll('figures')
    .select([
      'companyId',
      'name as companyName',
      'searchText',
      attendancePercentage.as('attendancePercentage'),
      bankBalance.as('bankBalance'),
    ]);
  return fetchPage(query, pageQuery, ['searchText', 'companyId']);
}
