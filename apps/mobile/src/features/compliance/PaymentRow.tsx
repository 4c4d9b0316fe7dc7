import { useNavigation } from '@react-navigation/native';
import type { PaymentSummary } from '@workforce/domain/compliance/vat/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/layout/Row';
import { MoneyText } from '../../ui/MoneyText';
import { spacing } from '../../ui/theme';
import { formatFolio } from '../invoices/formatFolio';

interface PaymentRowProps {
  payment: Omit<PaymentSummary, 'isRefund'>;
  amount: string;
  currency?: string;
  children?: ReactNode;
}

/** Opens the payment's invoice. */
export function PaymentRow({ payment, amount, currency, children }: PaymentRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  return (
    <Row
      title={payment.counterpartyName}
      onPress={() => navigation.navigate('Invoice', { invoiceId: payment.invoiceId })}
    >
      <View style={styles.line}>
        <AppText variant="secondary" style={styles.reference}>
          {`${formatFolio(payment)} · ${formatDay(payment.date)}`}
        </AppText>
        <MoneyText variant="strong" amount={amount} currency={currency} style={styles.amount} />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  reference: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
