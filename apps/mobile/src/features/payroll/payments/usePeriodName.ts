import type { PayrollPayable } from '@workforce/domain/treasury/disbursementSchemas';
import { usePeriodTitle } from '../periods/usePeriodTitle';

type NamedPeriod = Pick<PayrollPayable, 'kind' | 'start' | 'end' | 'payGroupName'>;

/** A period's title and pay group, for the screens outside payroll. */
export function usePeriodName(): (period: NamedPeriod) => string {
  const formatTitle = usePeriodTitle();
  return (period) => [formatTitle(period), period.payGroupName].filter(Boolean).join(' · ');
}
