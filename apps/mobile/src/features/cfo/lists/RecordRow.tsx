import type { ConvertedRecord } from '@workforce/domain/cfo/listSchemas';
import type { DashboardScope } from '@workforce/domain/cfo/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { AmountRow } from '../AmountRow';
import { formatRate } from '../rates/formatRate';
import { useCfoCompanies } from '../useCfoCompanies';

interface RecordRowProps {
  scope: DashboardScope;
  record: ConvertedRecord;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A record with its MXN amount, how that was converted, and its company in a list of several. */
export function RecordRow({ scope, record, title, subtitle, onPress }: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { companyId, amount, currency, exchangeRate, amountMxn } = record;
  const company = useCfoCompanies('read').find(({ id }) => id === companyId);
  const originalAmount = formatMoney(amount, currency);

  return (
    <AmountRow
      title={title}
      formattedAmount={amountMxn ? formatMoney(amountMxn) : originalAmount}
      onPress={onPress}
    >
      <View>
        {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        {!exchangeRate && (
          <AppText variant="caption" tone="warning">
            {t('cfo.categories.missingRate')}
          </AppText>
        )}
        {exchangeRate && currency !== 'MXN' && (
          <AppText variant="caption">{`${originalAmount} × ${formatRate(exchangeRate)}`}</AppText>
        )}
        {!scope.companyId && <AppText variant="caption">{company?.name}</AppText>}
      </View>
    </AmountRow>
  );
}
