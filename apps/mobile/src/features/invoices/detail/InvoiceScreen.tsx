import { lacksExchangeRate } from '@workforce/domain/invoices/editing';
import { isFinalInvoice } from '@workforce/domain/invoices/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/screenParams';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { spacing } from '../../../ui/theme';
import { Timeline } from '../../../ui/Timeline';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { ListedSupplierNotice } from '../../compliance/listedTaxpayers/ListedSupplierNotice';
import { AttachmentsSection } from '../attachments/AttachmentsSection';
import { useExpectedFiles } from '../attachments/queries';
import { invoiceStatusStyles } from '../InvoiceStatusChip';
import { useInvoice } from '../queries';
import { InvoiceActionButton } from './InvoiceActionButton';
import { InvoiceDetails } from './InvoiceDetails';
import { InvoiceOverview } from './InvoiceOverview';
import { listInvoiceActions } from './listInvoiceActions';
import { RemovalButton } from './RemovalButton';
import { SettlementSections } from './SettlementSections';

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>): ReactNode {
  const { invoiceId } = route.params;
  const { t } = useTranslation();
  const company = useCompany();
  // Members with only treasury or cfo also open this screen.
  const hasModule = useHasAccess({ invoices: 'read' });
  const canWrite = useHasAccess({ invoices: 'write' });
  const query = useInvoice(invoiceId);
  const expectedFormats = useExpectedFiles(invoiceId).data?.formats ?? [];
  const invoice = getVisibleData(query);

  if (!invoice) {
    return (
      <Screen title={t('invoices.types.invoice')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const [mainAction, ...otherActions] = listInvoiceActions(invoice, company);
  return (
    <Screen
      title={[t(`invoices.types.${invoice.type}`), invoice.folio].filter(Boolean).join(' ')}
      actions={
        hasModule &&
        (!isFinalInvoice(invoice) || lacksExchangeRate(invoice)) && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            isDisabled={!canWrite}
            onPress={() => navigation.navigate('InvoiceForm', { invoice })}
          />
        )
      }
      footer={
        mainAction && (
          <InvoiceActionButton
            key={mainAction}
            invoice={invoice}
            action={mainAction}
            variant="filled"
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <ListedSupplierNotice
          status={invoice.listedStatus}
          supplierName={invoice.counterpartyName}
        />
        <InvoiceOverview invoice={invoice} />
        {otherActions.length > 0 && (
          <View style={styles.actions}>
            {otherActions.map((action) => (
              <View key={action} style={styles.action}>
                <InvoiceActionButton invoice={invoice} action={action} variant="tonal" />
              </View>
            ))}
          </View>
        )}
        <SettlementSections invoice={invoice} />
        <InvoiceDetails invoice={invoice} />
        <AttachmentsSection invoice={invoice} expectedFormats={expectedFormats} />
        <Timeline
          timeZone={company.timeZone}
          events={invoice.timeline.map((event) => ({
            ...event,
            ...invoiceStatusStyles[event.status],
            label: t(`invoices.statuses.${event.status}`),
          }))}
        />
        {hasModule && !isFinalInvoice(invoice) && <RemovalButton invoice={invoice} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
