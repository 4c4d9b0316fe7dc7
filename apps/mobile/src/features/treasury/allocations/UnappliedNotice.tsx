import { serializeMoney } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Action } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { calculateUnappliedAmount, type PaymentAmounts } from './paymentAmounts';

interface UnappliedNoticeProps {
  payment: PaymentAmounts;
  shortfallAction?: Action;
}

/** Says by how much a payment's amount exceeds its invoices, or falls short of them. */
export function UnappliedNotice({ payment, shortfallAction }: UnappliedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const unappliedAmount = calculateUnappliedAmount(payment);
  if (unappliedAmount.isZero()) return null;

  const amount = formatMoney(serializeMoney(unappliedAmount.abs()), payment.currency);
  if (unappliedAmount.isPositive()) {
    return <Notice tone="info" message={t('treasury.allocations.unapplied', { amount })} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('treasury.allocations.shortfall', { amount })}
      action={shortfallAction}
    />
  );
}
