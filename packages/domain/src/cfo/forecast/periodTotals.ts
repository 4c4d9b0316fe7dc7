import type { PayrollPeriod, PeriodDates } from '../../payroll/periodSchemas';

type PeriodField = 'id' | 'kind' | 'payGroupId' | 'frequency' | 'lineCount';
type TotalName = `${'gross' | 'imss' | 'isr' | 'infonavit' | 'net' | 'employerCost'}Total`;

/** A stored period, as the forecast may see it. A draft has dates, and zero in every figure. */
export interface PeriodTotals extends PeriodDates, Pick<PayrollPeriod, PeriodField | TotalName> {
  payGroupName: string | null;
  /** False if its pay group no longer has an employee. */
  hasMembers: boolean;
  /** Whether it was calculated with a risk premium and a state tax rate. */
  hasRates: boolean;
  /** The part of `employerCostTotal` for old age, retirement and INFONAVIT. */
  bimonthlyCostTotal: string;
  retirementTotal: string;
  stateTaxTotal: string;
  /** The net pay that no approved or paid disbursement covers. */
  payableAmount: string;
  /** The sum of its disbursements that await approval. */
  requestedAmount: string;
}
