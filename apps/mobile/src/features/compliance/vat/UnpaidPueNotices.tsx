import { useNavigation } from '@react-navigation/native';
import type { VatReturn } from '@workforce/domain/compliance/vat/schemas';
import { directionSchema } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';

export function UnpaidPueNotices({ vatReturn }: { vatReturn: VatReturn }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, unpaidPueCounts } = vatReturn;
  return directionSchema.options
    .filter((direction) => unpaidPueCounts[direction] > 0)
    .map((direction) => (
      <Notice
        key={direction}
        tone="warning"
        message={t(`compliance.vat.unpaidPue.${direction}`, { count: unpaidPueCounts[direction] })}
        action={{
          label: t('compliance.vat.unpaidPue.show'),
          onPress: () => navigation.navigate('UnpaidPueInvoices', { month, direction }),
        }}
      />
    ));
}
