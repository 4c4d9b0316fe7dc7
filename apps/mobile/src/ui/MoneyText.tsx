import type { ReactNode } from 'react';
import { useFormatter } from '../i18n/useFormatter';
import { AppText, type AppTextProps } from './AppText';

interface MoneyTextProps extends Omit<AppTextProps, 'children'> {
  amount: string;
  /** Defaults to MXN. */
  currency?: string;
}

/** An amount shrinks to fit, and is never cut off or wrapped. */
export function MoneyText({ amount, currency, ...textProps }: MoneyTextProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <AppText numberOfLines={1} adjustsFontSizeToFit {...textProps}>
      {formatMoney(amount, currency)}
    </AppText>
  );
}
