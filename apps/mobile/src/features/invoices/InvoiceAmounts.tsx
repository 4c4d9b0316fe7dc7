import type { InvoiceFields } from '@workforce/domain/invoices/inputSchemas';
import { negateAmount } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../ui/AmountLine';
import { calculateWithheldIsr } from './calculateWithheldIsr';

interface InvoiceAmountsProps {
  invoice: InvoiceFields;
  /** Lines under the total. */
  children?: ReactNode;
}

/** The terms of the total, signed so that they add up. An extra term of zero is left out. */
export function InvoiceAmounts({ invoice, children }: InvoiceAmountsProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = invoice;
  const terms = [
    ['subtotal', invoice.subtotal],
    ['discount', negateAmount(invoice.discount)],
    ['tax', invoice.tax],
    ['withheldVat', negateAmount(invoice.withheldVat)],
    ['withheldIsr', negateAmount(calculateWithheldIsr(invoice))],
    ['localTax', invoice.localTax],
    ['localWithheldTax', negateAmount(invoice.localWithheldTax)],
  ] as const;

  return (
    <AmountGroup>
      {terms
        .filter(([name, amount]) => amount !== '0.00' || name === 'subtotal' || name === 'tax')
        .map(([name, amount]) => (
          <AmountLine
            key={name}
            variant="secondary"
            label={t(`invoices.fields.${name}`)}
            amount={amount}
            currency={currency}
          />
        ))}
      <AmountLine
        variant="strong"
        label={t('invoices.fields.total')}
        amount={invoice.total}
        currency={currency}
      />
      {children}
    </AmountGroup>
  );
}
