import type { PayrollPeriod, PeriodKind } from '@workforce/domain/payroll/periodSchemas';
import { aguinaldoCalculator } from '../aguinaldo/aguinaldoCalculator';
import { ptuCalculator } from '../ptu/ptuCalculator';
import { settlementCalculator } from '../settlements/settlementCalculator';
import { supplementCalculator } from '../settlements/supplements/supplementCalculator';
import type { InputScope } from './inputs/scope';
import type { LineCalculator } from './lineCalculator';
import { ordinaryCalculator } from './ordinaryCalculator';

export const lineCalculators: Record<PeriodKind, LineCalculator> = {
  ordinary: ordinaryCalculator,

  aguinaldo: aguinaldoCalculator,
  ptu: ptuCalculator,

  settlement: settlementCalculator,
  supplement: supplementCalculator,
};

/** Everyone who gets a line in `period`. */
export function getPeriodScope(period: PayrollPeriod): InputScope {
  return { period, condition: lineCalculators[period.kind].matchEmployees(period) };
}
