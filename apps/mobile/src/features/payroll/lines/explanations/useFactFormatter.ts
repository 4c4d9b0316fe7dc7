import {
  factUnits,
  type FactName,
  type Facts,
  type FactUnit,
} from '@workforce/domain/payroll/items/facts';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';

type FormatFact = (name: FactName, value: string | string[]) => string;

/** For rates such as 0.375%, and days such as 13.8333. */
const DECIMAL_COUNT = 4;

const figureFormat = new Intl.NumberFormat('es-MX', { maximumFractionDigits: DECIMAL_COUNT });
const rateFormat = new Intl.NumberFormat('es-MX', {
  style: 'currency',
  currency: 'MXN',
  maximumFractionDigits: DECIMAL_COUNT,
});

export function hasRoundedFacts(facts: Facts): boolean {
  return Object.values(facts).some(
    (value) => typeof value === 'string' && (value.split('.')[1]?.length ?? 0) > DECIMAL_COUNT,
  );
}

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
