import { BusinessRuleError } from '../errors';
import type { PayrollPeriod } from './periodSchemas';

/** Why a calculated period cannot be approved, or undefined if it can. */
export function findApprovalError(period: PayrollPeriod): BusinessRuleError | undefined {
  const { id, lineCount, belowMinimumWageCount, expiredParameters } = period;
  if (lineCount === 0) return new BusinessRuleError('PERIOD_IS_EMPTY', `period ${id} has no lines`);
  if (expiredParameters.length > 0) {
    const names = expiredParameters.map(({ name }) => name).join(', ');
    return new BusinessRuleError(
      'PARAMETER_EXPIRED',
      `no entry of ${names} is in force; enter or confirm the value in payroll-parameters`,
      { names },
    );
  }
  if (belowMinimumWageCount > 0) {
    return new BusinessRuleError(
      'BELOW_MINIMUM_WAGE',
      `dailyWage is below the legal minimum wage on ${belowMinimumWageCount} of ${lineCount} lines`,
      { belowMinimumWageCount },
    );
  }
  return undefined;
}
