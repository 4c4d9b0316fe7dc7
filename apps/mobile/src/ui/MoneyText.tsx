import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../i18n/useFormatter';
import { AppText, type AppTextProps } from './AppText';

interface MoneyTextProps extends Omit<AppTextProps, 'children'> {
  amount: string;
  /** Defaults to MXN. */
  currency?: string;
}

/** An amount shrinks to fit, and is never cut off or wrapped. */
export function MoneyText({ amount, currency, style, ...textProps }: MoneyTextProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <AppText numberOfLines={1} adjustsFontSizeToFit style={[styles.text, style]} {...textProps}>
      {formatMoney(amount, currency)}
    </AppText>
  );
}

// This is the default on phones, but not in react-native-web.
const styles = StyleSheet.create({ text: { flexShrink: 0 } });
