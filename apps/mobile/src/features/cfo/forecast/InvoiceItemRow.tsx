import { useNavigation } from '@react-navigation/native';
import { addDays } from '@workforce/domain/calendar';
import type { ForecastWeek, InvoiceItem } from '@workforce/domain/cfo/forecast/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenParams } from '../../../navigation/screenParams';
import { useDisplayCurrency } from '../displayCurrency';
import { AmountRow } from './AmountRow';

interface InvoiceItemRowProps {
  item: InvoiceItem;
  week: ForecastWeek;
  view: ScreenParams['Forecast'];
}

export function InvoiceItemRow({ item, week, view }: InvoiceItemRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { formatAmount } = useDisplayCurrency();
  const { kind, amount, invoiceCount } = item;
  const title = t(`forecast.items.${kind}`);
  const direction = kind === 'receivables' ? 'issued' : 'received';

  function openInvoices(): void {
    const dueDates =
      kind === 'overduePayables' ? { dueThrough: addDays(week.start, -1) } : { dueFrom: week.start, dueThrough: week.end };
    const filter = { companyId: view.companyId, direction, ...dueDates } as const;
    navigation.navigate('ForecastInvoices', { title, filter, usdMxn: view.usdMxn });
  }

  return (
    <AmountRow
      title={title}
      detail={t('forecast.items.invoiceCount', { count: invoiceCount, formattedCount: formatNumber(invoiceCount) })}
      amountText={`${direction === 'issued' ? '+' : ''}${formatAmount(amount)}`}
      onPress={openInvoices}
    />
  );
}
