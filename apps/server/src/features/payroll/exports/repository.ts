import type { ExportPart } from '@workforce/domain/payroll/exports/parts';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { Payslip } from '@workforce/domain/portal/schemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';
import { streamRows } from '../../../database/streamRows';
import { lineColumns } from '../lines/repository';

export interface ExportedLine extends PayrollLine {
  employerReg: string;
  subsidy: string;
  employerCost: string;
}

export type Employer = Pick<Payslip, 'employerName' | 'employerRfc'>;

/** In the order of the period's list. */
export function streamLines(
  { db, companyId }: CompanyContext,
  periodId: string,
  { offset, lineCount }: ExportPart,
): AsyncGenerator<ExportedLine> {
  const query = db
    .selectFrom('payrollLines')
    .select([...lineColumns, 'employerReg', 'subsidy', 'employerCost'])
    .where('companyId', '=', companyId)
    .where('periodId', '=', periodId)
    .orderBy('searchText')
    .orderBy('employeeId')
    .offset(offset)
    .limit(lineCount);
  return streamRows(db, sql<ExportedLine>`${query}`);
}

/** As it was when the period was approved, or as it is now until then. */
export function getEmployer(
  { db, companyId }: CompanyContext,
  periodId: string,
): Promise<Employer> {
  return db
    .selectFrom('payrollPeriods')
    .innerJoin('companies', 'companies.id', 'payrollPeriods.companyId')
    .select(({ fn }) => [
      fn.coalesce('employerName', 'companies.name').as('employerName'),
      fn.coalesce('employerRfc', 'companies.rfc').as('employerRfc'),
    ])
    .where('payrollPeriods.companyId', '=', companyId)
    .where('payrollPeriods.id', '=', periodId)
    .executeTakeFirstOrThrow();
}
