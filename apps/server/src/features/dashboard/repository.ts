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

// With every recorded transaction, as the accounts show their balances.
const bankBalances = sql<Pick<DashboardCard, 'bankBalance' | 'unconvertedUsdBalance'>>`lateral (
  select
    case when companies.id = any ((select get_permitted_company_ids('{treasury,cfo}', 'read'))::uuid[])
      then coalesce(sum(balance_mxn), 0.00)
    end as bank_balance,
    sum(balance) filter (where exchange_rate is null) as unconverted_usd_balance
  from list_account_balances(companies.id, 'infinity')
)`;

/** One card for each company where the user has `dashboard`. */
export function listDashboardCards(
  context: UserContext,
  pageQuery: PageQuery,
): Promise<Page<DashboardCard>> {
  const query = context.db
    .selectFrom([
      'companies',
      sql<Figures>`get_dashboard_figures(companies.id)`.as('figures'),
      bankBalances.as('bankBalances'),
    ])
    .selectAll(['figures', 'bankBalances'])
    .select([
      'companyId',
      'name as companyName',
      'searchText',
      attendancePercentage.as('attendancePercentage'),
    ]);
  return fetchPage(query, pageQuery, ['searchText', 'companyId']);
}
