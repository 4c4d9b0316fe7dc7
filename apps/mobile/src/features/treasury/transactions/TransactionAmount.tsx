import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';

interface TransactionAmountProps {
  transaction: { amount: string; currency: string } & Partial<
    Pick<TransactionSummary, 'isReversed' | 'reversedTransactionId'>
  >;
  variant: 'figure' | 'strong';
}

/** A signed amount. A reversed transaction and its reversing entry cancel out, so both are muted. */
export function TransactionAmount({ transaction, variant }: TransactionAmountProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { amount, currency, isReversed, reversedTransactionId } = transaction;
  const isCharge = amount.startsWith('-');
  const activeTone = isCharge ? undefined : 'success';
  return (
    <AppText
      variant={variant}
      tone={isReversed || reversedTransactionId ? 'neutral' : activeTone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, isReversed && styles.reversed]}
    >
      {`${isCharge ? '−' : '+'}${formatMoney(amount.replace('-', ''), currency)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  reversed: { textDecorationLine: 'line-through' },
});
