import { useNavigation } from '@react-navigation/native';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { usePendingPress } from '../../../ui/usePendingPress';
import { useHasAccess } from '../../companies/companyContext';
import { useShareExport } from '../../compliance/exports/useShareExport';
import type { InvoiceListFilter } from '../queries';

interface InvoiceMenuSheetProps {
  filter: InvoiceListFilter & { direction: InvoiceDirection };
  onClose: () => void;
}

export function InvoiceMenuSheet({ filter, onClose }: InvoiceMenuSheetProps): ReactNode {
  const { direction, search, issuedFrom, issuedThrough } = filter;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const shareExport = useShareExport();
  const exportPress = usePendingPress(() =>
    shareExport({ report: 'invoices', filter }).then(onClose),
  );

  return (
    <Sheet title={t('invoices.list.menu')} onClose={onClose}>
      <ScrollContent>
        <Section>
          {canWrite && (
            <Row
              icon="checkbox-multiple-marked-outline"
              title={t('invoices.list.markManyPaid')}
              subtitle={t('invoices.list.markManyPaidHint')}
              onPress={() => {
                onClose();
                navigation.navigate('MarkInvoicesPaid', {
                  direction,
                  search,
                  issuedFrom,
                  issuedThrough,
                });
              }}
            />
          )}
          <Row
            icon="domain"
            title={t('invoices.counterparties.title')}
            subtitle={t('invoices.counterparties.terms')}
            onPress={() => {
              onClose();
              navigation.navigate('Counterparties', { direction });
            }}
          />
          <Row
            icon="tray-arrow-down"
            title={t('compliance.exports.action')}
            subtitle={t('invoices.list.exportHint')}
            trailing={exportPress.isPending && <ActivityIndicator />}
            onPress={exportPress.handlePress}
          />
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
