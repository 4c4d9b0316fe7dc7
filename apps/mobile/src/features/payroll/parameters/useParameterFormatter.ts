import {
  getParameterUnit,
  type ParameterEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

interface ParameterFormatter {
  /** `$117.31`, `17.82%`, `15 days` or `11 brackets` */
  formatValue(entry: Pick<ParameterEntry, 'name' | 'value'>): string;
  formatValidity(entry: Pick<ParameterEntry, 'validFrom' | 'validTo'>): string;
}

export function useParameterFormatter(): ParameterFormatter {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  return {
    formatValue({ name, value }) {
      if (Array.isArray(value)) return t('payrollParameters.brackets', { count: value.length });
      const unit = getParameterUnit(name);
      if (unit === 'days') return t('payrollParameters.dayCount', { value });
      return unit === 'percent' ? `${value}%` : formatMoney(value);
    },
    formatValidity: ({ validFrom, validTo }) =>
      validTo
        ? `${formatDate(validFrom)} – ${formatDate(validTo)}`
        : t('payrollParameters.since', { date: formatDate(validFrom) }),
  };
}
