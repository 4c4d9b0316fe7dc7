import { useNavigation } from '@react-navigation/native';
import { addDays } from '@workforce/domain/calendar';
import type { DateRange } from '@workforce/domain/payroll/frequency';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { UsdViewRateContext } from '../displayCurrency';

const invoiceGroups = {
  receivables: { direction: 'issued', isOverdue: false },
  payables: { direction: 'received', isOverdue: false },
  overdueReceivables: { direction: 'issued', isOverdue: true },
  overduePayables: { direction: 'received', isOverdue: true },
} as const;

/** Opens the invoices that are due in `range` or, for an overdue kind, before it. */
export function useOpenForecastInvoices(
  companyId: string | undefined,
): (kind: keyof typeof invoiceGroups, range: DateRange) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usdViewRate = use(UsdViewRateContext);

  return (kind, { start, end }) => {
    const { direction, isOverdue } = invoiceGroups[kind];
    const dueDates = isOverdue
      ? { dueThrough: addDays(start, -1) }
      : { dueFrom: start, dueThrough: end };
    navigation.navigate('ForecastInvoices', {
      title: t(`forecast.items.${kind}`),
      filter: { companyId, direction, ...dueDates },
      usdViewRate,
    });
  };
}
