import { sql } from 'kysely';

/** In a correlated subquery, selects the rows of the enclosing query's row of `employees`. */
export const isEmployeeRow = sql`company_id = employees.company_id and employee_id = employees.id`;
