import type {
  DirectoryEntry,
  EmployeeFilter,
  EmployeeQuery,
} from '@workforce/domain/employees/directorySchemas';
import type { Page } from '@workforce/domain/pagination';
import { sql, type Expression } from 'kysely';
import type { CompanyContext } from '../../database/context';
import { fetchSqlPage } from '../../database/pagination';
import { matchSearchWords } from '../../database/search';

function matchEmployees(
  companyId: string,
  { search, plantId, projectId, status, isLinked }: EmployeeFilter,
): Expression<boolean> {
  const conditions = [
    sql`employees.company_id = ${companyId}`,
    matchSearchWords('employees.searchText', search),
  ];

  if (plantId) {
    conditions.push(sql`project_id in (
      select id from projects where company_id = ${companyId} and plant_id = ${plantId}
    )`);
  }

  if (projectId === 'none') conditions.push(sql`project_id is null`);
  else if (projectId) conditions.push(sql`project_id = ${projectId}`);

  if (status === 'notTerminated') conditions.push(sql`status <> 'terminated'`);
  else if (status) conditions.push(sql`status = ${status}`);

  if (isLinked) conditions.push(sql`(user_id is not null) = ${isLinked}`);

  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

export function listEmployees(
  { db, companyId }: CompanyContext,
  query: EmployeeQuery,
): Promise<Page<DirectoryEntry>> {
  const entries = sql<DirectoryEntry & { searchText: string }>`
    select
      employees.id, employee_number, employees.name, employees.search_text,
      status, project_id, projects.name as project_name
    from employees
    left join projects on (projects.company_id, projects.id) = (employees.company_id, project_id)
    where ${matchEmployees(companyId, query)}
  `;
  return fetchSqlPage(db, entries, query, ['employees.searchText', 'employees.id']);
}

/** Every match and not one page, for "Select all". */
export async function listEmployeeIds(
  { db, companyId }: CompanyContext,
  filter: EmployeeFilter,
): Promise<string[]> {
  const employees = await db
    .selectFrom('employees')
    .select('id')
    .where(matchEmployees(companyId, filter))
    .execute();
  return employees.map((employee) => employee.id);
}
