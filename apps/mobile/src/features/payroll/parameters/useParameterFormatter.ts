import {
  isPercentParameter,
  type ParameterEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

interface ParameterFormatter {
  /** `$117.31`, `17.82%` or `11 brackets` */
  formatValue(entry: Pick<ParameterEntry, 'name' | 'value'>): string;
  formatValidity(entry: ParameterEntry): string;
}

export function useParameterFormatter(): ParameterFormatter {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  return {
    formatValue({ name, value }) {
      if (Array.isArray(value)) return t('payrollParameters.brackets', { count: value.length });
      return isPercentParameter(name) ? `${value}%` : formatMoney(value);
    },
    formatValidity: ({ validFrom, validTo }) =>
      validTo
        ? `${formatDate(validFrom)} – ${formatDate(validTo)}`
        : t('payrollParameters.since', { date: formatDate(validFrom) }),
  };
}
