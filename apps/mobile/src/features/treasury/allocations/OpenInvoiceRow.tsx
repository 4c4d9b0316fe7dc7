import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { getPayableAmount } from '@workforce/domain/treasury/allocation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { useInvoiceDescriber } from './useInvoiceDescriber';

interface OpenInvoiceRowProps {
  invoice: InvoiceSummary;
  /** That of the invoices selected so far. */
  selectedCurrency: string | undefined;
  isSelected: boolean;
  onToggle: () => void;
}

export function OpenInvoiceRow(props: OpenInvoiceRowProps): ReactNode {
  const { invoice, selectedCurrency = invoice.currency, isSelected, onToggle } = props;
  const { t } = useTranslation();
  const describeInvoice = useInvoiceDescriber();
  const payableAmount = getPayableAmount(invoice);
  const isReserved = payableAmount === '0.00';
  const texts = { title: invoice.counterpartyName, subtitle: describeInvoice(invoice) };

  if (!isSelected && (isReserved || invoice.currency !== selectedCurrency)) {
    return (
      <Row {...texts} tone="neutral">
        <AppText variant="secondary">
          {isReserved
            ? t('treasury.allocations.reserved')
            : t('treasury.allocations.otherCurrency', { currency: invoice.currency })}
        </AppText>
      </Row>
    );
  }
  return (
    <Row {...texts} selection={{ role: 'checkbox', isSelected }} onPress={onToggle}>
      <MoneyText variant="strong" amount={payableAmount} currency={invoice.currency} />
    </Row>
  );
}
