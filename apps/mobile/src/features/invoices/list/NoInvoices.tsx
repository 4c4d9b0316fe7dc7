import { useNavigation } from '@react-navigation/native';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useHasAccess } from '../../companies/companyContext';

export function NoInvoices({ direction }: { direction: InvoiceDirection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !useHasAccess({ invoices: 'write' });
  return (
    <EmptyState
      icon="file-document-outline"
      title={t(`invoices.list.emptyTitles.${direction}`)}
      message={t('invoices.list.emptyMessage')}
      action={{
        label: t('invoices.list.import'),
        isDisabled,
        onPress: () => navigation.navigate('InvoiceImport'),
      }}
      secondaryAction={{
        label: t('invoices.list.enter'),
        isDisabled,
        onPress: () => navigation.navigate('InvoiceForm', { direction }),
      }}
    />
  );
}
