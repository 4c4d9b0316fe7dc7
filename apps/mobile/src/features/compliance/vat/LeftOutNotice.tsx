import { useNavigation } from '@react-navigation/native';
import type { Month } from '@workforce/domain/compliance/months';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';

/** Renders nothing if every payment has an exchange rate. */
export function LeftOutNotice({ month, count }: { month: Month; count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Notice
      tone="critical"
      message={t('compliance.vat.leftOut', { count })}
      action={{
        label: t('compliance.vat.showPayments'),
        onPress: () => navigation.navigate('VatPayments', { month, figure: 'leftOut' }),
      }}
    />
  );
}
