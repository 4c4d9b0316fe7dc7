import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { negateAmount } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { DueText } from '../DueText';
import { InvoiceAmounts } from '../InvoiceAmounts';
import { InvoiceStatusChip } from '../InvoiceStatusChip';

function getFigureName({
  type,
  direction,
  openAmount,
}: Invoice): 'issued' | 'received' | 'creditNote' | 'paymentComplement' | 'total' {
  if (type === 'paymentComplement') return type;
  if (openAmount === '0.00') return 'total';
  return type === 'invoice' ? direction : type;
}

/** The main figure is what is open or, if nothing is, the total. */
export function InvoiceOverview({ invoice }: { invoice: Invoice }): ReactNode {
  const { direction, counterpartyKey, currency, openAmount, settledAmount, reservedAmount } =
    invoice;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const figureName = getFigureName(invoice);
  const hasAmounts = invoice.type !== 'paymentComplement';

  return (
    <Section>
      <Row
        title={invoice.counterpartyName}
        subtitle={`${t(`invoices.counterparties.${direction}.singular`)} · ${invoice.counterpartyRfc}`}
        onPress={() => navigation.navigate('Counterparty', { direction, counterpartyKey })}
      />
      <AmountGroup>
        <View style={styles.heading}>
          <AppText variant="secondary" style={styles.label}>
            {t(`invoices.detail.figures.${figureName}`)}
          </AppText>
          <InvoiceStatusChip status={invoice.status} />
        </View>
        {hasAmounts && (
          <MoneyText
            variant="figure"
            amount={figureName === 'total' ? invoice.total : openAmount}
            currency={currency}
          />
        )}
        <DueText invoice={invoice} />
        {reservedAmount !== '0.00' && (
          <AppText variant="secondary">
            {t('invoices.detail.reserved', { amount: formatMoney(reservedAmount, currency) })}
          </AppText>
        )}
      </AmountGroup>
      {hasAmounts && (
        <InvoiceAmounts invoice={invoice}>
          {figureName !== 'total' && settledAmount !== '0.00' && (
            <AmountLine
              variant="secondary"
              label={t(`invoices.detail.${invoice.type === 'invoice' ? 'settled' : 'applied'}`)}
              amount={negateAmount(settledAmount)}
              currency={currency}
            />
          )}
        </InvoiceAmounts>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
