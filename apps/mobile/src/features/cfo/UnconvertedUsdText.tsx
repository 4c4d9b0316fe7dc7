import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';

/** The dollars that a bank balance in MXN leaves out for lack of a rate. */
export function UnconvertedUsdText({ amount }: { amount: string | null }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (!amount) return null;

  return (
    <AppText variant="caption" tone="warning">
      {t('cfo.unconvertedUsd', { amount: formatMoney(amount, 'USD') })}
    </AppText>
  );
}
