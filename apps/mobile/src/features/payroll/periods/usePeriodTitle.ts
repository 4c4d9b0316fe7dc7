import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

type TitledPeriod = Pick<PayrollPeriod, 'kind' | 'start' | 'end'>;

/** Formats `Jan 1 – Jan 15, 2027`, `Aguinaldo 2027`, `PTU 2026` or `Settlement · Jan 15, 2027`. */
export function usePeriodTitle(): (period: TitledPeriod) => string {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  return ({ kind, start, end }) =>
    kind === 'ordinary'
      ? formatDateRange(start, end)
      : t(`payroll.periods.titles.${kind}`, { year: start.slice(0, 4), date: formatDate(end) });
}
