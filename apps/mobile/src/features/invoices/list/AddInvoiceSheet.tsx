import { useNavigation } from '@react-navigation/native';
import type { InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';

interface AddInvoiceSheetProps {
  direction: InvoiceDirection;
  onClose: () => void;
}

export function AddInvoiceSheet({ direction, onClose }: AddInvoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={t('invoices.list.add')} onClose={onClose}>
      <ScrollContent>
        <Section>
          <Row
            icon="file-import-outline"
            title={t('invoices.list.import')}
            subtitle={t('invoices.list.importHint')}
            onPress={() => {
              onClose();
              navigation.navigate('InvoiceImport');
            }}
          />
          <Row
            icon="pencil-outline"
            title={t('invoices.list.enter')}
            subtitle={t('invoices.list.enterHint')}
            onPress={() => {
              onClose();
              navigation.navigate('InvoiceForm', { direction });
            }}
          />
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
