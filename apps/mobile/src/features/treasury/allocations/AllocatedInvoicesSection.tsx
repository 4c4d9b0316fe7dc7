import { useNavigation } from '@react-navigation/native';
import type { AllocatedInvoice } from '@workforce/domain/treasury/allocationSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { InvoiceStatusChip } from '../../invoices/InvoiceStatusChip';
import { RowAmountLine } from '../RowAmountLine';
import type { PaymentAmounts } from './paymentAmounts';
import { UnappliedNotice } from './UnappliedNotice';
import { useInvoiceDescriber } from './useInvoiceDescriber';

function AllocatedInvoiceRow({ invoice }: { invoice: AllocatedInvoice }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const describeInvoice = useInvoiceDescriber();
  const { invoiceId, amount, total, currency } = invoice;
  return (
    <Row
      title={invoice.counterpartyName}
      subtitle={describeInvoice(invoice)}
      onPress={() => navigation.navigate('Invoice', { invoiceId })}
    >
      <RowAmountLine amount={<MoneyText variant="strong" amount={amount} currency={currency} />}>
        <InvoiceStatusChip status={invoice.status} />
      </RowAmountLine>
      {amount !== total && (
        <AppText variant="caption">
          {t('treasury.allocations.partOfTotal', { total: formatMoney(total, currency) })}
        </AppText>
      )}
    </Row>
  );
}

interface AllocatedInvoicesSectionProps {
  payment: Omit<PaymentAmounts, 'allocations'> & { allocations: AllocatedInvoice[] };
}

/** The invoices of a disbursement or a transaction, each with its part of the payment. */
export function AllocatedInvoicesSection({ payment }: AllocatedInvoicesSectionProps): ReactNode {
  const { t } = useTranslation();
  if (payment.allocations.length === 0) return null;

  return (
    <>
      <UnappliedNotice payment={{ ...payment, amount: payment.amount.replace('-', '') }} />
      <Section title={t('treasury.allocations.invoices')}>
        {payment.allocations.map((invoice) => (
          <AllocatedInvoiceRow key={invoice.invoiceId} invoice={invoice} />
        ))}
      </Section>
    </>
  );
}
