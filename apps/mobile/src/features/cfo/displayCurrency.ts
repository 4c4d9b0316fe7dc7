import { convertAmount } from '@workforce/domain/currencies';
import { serializeMoney } from '@workforce/domain/money';
import type { AccountCurrency } from '@workforce/domain/treasury/accountSchemas';
import { createContext, use, useMemo } from 'react';
import { useFormatter } from '../../i18n/useFormatter';

/** The rate at which the components below show amounts in USD. Without one they show MXN. */
export const UsdViewRateContext = createContext<number | undefined>(undefined);

interface DisplayCurrency {
  currency: AccountCurrency;
  convertFromMxn(mxnAmount: string): string;
  formatAmount(mxnAmount: string): string;
}

export function useDisplayCurrency(): DisplayCurrency {
  const usdMxn = use(UsdViewRateContext);
  const { formatMoney } = useFormatter();
  return useMemo(() => {
    const currency = usdMxn ? 'USD' : 'MXN';
    const convertFromMxn = (mxnAmount: string): string =>
      usdMxn ? serializeMoney(convertAmount(mxnAmount, 'USD', usdMxn)) : mxnAmount;
    return {
      currency,
      convertFromMxn,
      formatAmount: (mxnAmount) => formatMoney(convertFromMxn(mxnAmount), currency),
    };
  }, [usdMxn, formatMoney]);
}
