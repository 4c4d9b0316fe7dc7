import { obligationRules } from '@workforce/domain/compliance/calendar/obligationRules';
import type { Obligation } from '@workforce/domain/compliance/calendar/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

type DescribeObligation = (obligation: Pick<Obligation, 'kind' | 'periodStart' | 'periodEnd'>) => {
  name: string;
  period: string;
};

export function useObligationDescriber(): DescribeObligation {
  const { t } = useTranslation();
  const { formatMonth, formatDateRange } = useFormatter();

  return ({ kind, periodStart, periodEnd }) => {
    const name = t(`taxCalendar.kinds.${kind}.name`);
    const { periodMonthCount } = obligationRules[kind];
    if (periodMonthCount === 1) return { name, period: formatMonth(periodStart) };
    if (periodMonthCount < 12) return { name, period: formatDateRange(periodStart, periodEnd) };
    return { name, period: t('taxCalendar.fiscalYear', { year: periodStart.slice(0, 4) }) };
  };
}
