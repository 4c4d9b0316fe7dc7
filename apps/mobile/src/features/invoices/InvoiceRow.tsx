import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { negateAmount } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { Row, type RowProps } from '../../ui/layout/Row';
import { MoneyText } from '../../ui/MoneyText';
import { spacing } from '../../ui/theme';
import { DueText } from './DueText';
import { formatFolio } from './formatFolio';
import { InvoiceStatusChip } from './InvoiceStatusChip';
import { ReferenceLine } from './ReferenceLine';

interface InvoiceRowProps extends Pick<RowProps, 'selection' | 'onPress' | 'children'> {
  invoice: InvoiceSummary;
}

/** Its amount is what is open of a partly paid invoice, and otherwise the total. */
export function InvoiceRow({ invoice, children, ...rowProps }: InvoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { type, status, total, openAmount, currency } = invoice;
  const isPartlyPaid = type === 'invoice' && openAmount !== '0.00' && openAmount !== total;
  const signedTotal = type === 'creditNote' ? negateAmount(total) : total;

  return (
    <Row {...rowProps} title={invoice.counterpartyName}>
      <ReferenceLine folio={formatFolio(invoice)} date={invoice.issueDate}>
        {type !== 'paymentComplement' && (
          <MoneyText
            variant="strong"
            tone={status === 'cancelled' ? 'neutral' : undefined}
            amount={isPartlyPaid ? openAmount : signedTotal}
            currency={currency}
            style={status === 'cancelled' && styles.cancelled}
          />
        )}
      </ReferenceLine>
      <View style={styles.line}>
        <InvoiceStatusChip status={status} />
        <DueText invoice={invoice} />
        {type !== 'invoice' && <AppText variant="label">{t(`invoices.types.${type}`)}</AppText>}
        {isPartlyPaid && (
          <AppText variant="caption" style={styles.amount}>
            {t('invoices.ofTotal', { total: formatMoney(total, currency) })}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amount: { marginLeft: 'auto' },
  cancelled: { textDecorationLine: 'line-through' },
});
