import { getUnsignedAmount, isCharge } from '@workforce/domain/treasury/statements/lineAmounts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';

interface LineAmountProps {
  line: { amount: string };
  currency: string;
  variant?: 'figure' | 'strong';
}

export function LineAmount({ line, currency, variant = 'strong' }: LineAmountProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <AppText
      variant={variant}
      tone={isCharge(line) ? undefined : 'success'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.amount}
    >
      {`${isCharge(line) ? '−' : '+'}${formatMoney(getUnsignedAmount(line), currency)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
