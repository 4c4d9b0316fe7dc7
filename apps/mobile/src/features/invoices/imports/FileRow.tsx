import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { categoryTones } from './categoryTones';
import type { ListedFile } from './queries';

export function FileRow({ file }: { file: ListedFile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { translateCode } = useErrorTranslator();
  const { name, status, category, code, parameters, invoice, invoiceId, replacedInvoiceId } = file;

  return (
    <>
      <Row
        title={invoice && status !== 'rejected' ? invoice.counterpartyName : name}
        onPress={invoiceId ? () => navigation.navigate('Invoice', { invoiceId }) : undefined}
      >
        {invoice && (
          <View style={styles.line}>
            <AppText variant="secondary" style={styles.reference}>
              {[invoice.folio, formatDate(invoice.issueDate)].filter(Boolean).join(' · ')}
            </AppText>
            {invoice.type !== 'paymentComplement' && (
              <MoneyText variant="strong" amount={invoice.total} currency={invoice.currency} />
            )}
          </View>
        )}
        {code && (
          <AppText variant="secondary" tone={categoryTones[category]}>
            {translateCode({ code, parameters })}
          </AppText>
        )}
      </Row>
      {replacedInvoiceId && (
        <Row
          tone="info"
          icon="file-replace-outline"
          title={t('invoiceImports.openReplaced')}
          onPress={() => navigation.navigate('Invoice', { invoiceId: replacedInvoiceId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reference: { flex: 1 },
});
