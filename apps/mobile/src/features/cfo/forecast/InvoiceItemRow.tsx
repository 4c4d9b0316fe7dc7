import type { ForecastWeek, InvoiceItem } from '@workforce/domain/cfo/forecast/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { AmountRow } from '../AmountRow';
import { useDisplayCurrency } from '../displayCurrency';
import { useOpenForecastInvoices } from './useOpenForecastInvoices';

interface InvoiceItemRowProps {
  item: InvoiceItem;
  week: ForecastWeek;
  companyId: string | undefined;
}

export function InvoiceItemRow({ item, week, companyId }: InvoiceItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  const openInvoices = useOpenForecastInvoices(companyId);
  const isInflow = item.kind === 'receivables';
  return (
    <AmountRow
      title={t(`forecast.items.${item.kind}`)}
      formattedAmount={`${isInflow ? '+' : ''}${formatAmount(item.amount)}`}
      amountTone={isInflow ? 'success' : undefined}
      onPress={() => openInvoices(item.kind, week)}
    >
      <AppText variant="secondary">
        {t('forecast.items.invoiceCount', { count: item.invoiceCount })}
      </AppText>
    </AmountRow>
  );
}
