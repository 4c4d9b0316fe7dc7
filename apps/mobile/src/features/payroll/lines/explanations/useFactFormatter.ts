import { factUnits, type FactName, type FactUnit } from '@workforce/domain/payroll/items/facts';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';

export type FormatFact = (name: FactName, value: string | string[]) => string;

// Rates such as 0.375% and days such as 13.8333 need more than 2 decimals to reproduce an amount.
const figureFormat = new Intl.NumberFormat('es-MX', { maximumFractionDigits: 6 });
const rateFormat = new Intl.NumberFormat('es-MX', {
  style: 'currency',
  currency: 'MXN',
  maximumFractionDigits: 4,
});

export function useFactFormatter(): FormatFact {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormatter();
  const formatters: Record<FactUnit, (value: string) => string> = {
    money: (value) => rateFormat.format(Number(value)),
    days: (value) =>
      t('payroll.explanations.days', {
        count: Number(value),
        days: figureFormat.format(Number(value)),
      }),
    hours: (value) => `${figureFormat.format(Number(value))} h`,
    percent: (value) => `${figureFormat.format(Number(value))}%`,
    number: (value) => figureFormat.format(Number(value)),
    date: formatDate,
    dates: formatWeekdayDate,
  };
  return (name, value) =>
    [value]
      .flat()
      .map((text) => formatters[factUnits[name]](text))
      .join('\n');
}
