import type { ReactNode } from 'react';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { AmountRow } from '../AmountRow';
import { useDisplayCurrency } from '../displayCurrency';

interface TotalRowProps {
  title: string;
  mxnAmount: string;
  isMainFigure?: boolean;
  details?: (string | undefined)[];
}

/** The figure as the dashboard showed it. In USD it adds the MXN amount, which the rows add up to. */
export function TotalRow({ mxnAmount, details = [], ...rowProps }: TotalRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { currency, formatAmount } = useDisplayCurrency();
  const captions = [currency === 'USD' && `${formatMoney(mxnAmount)} MXN`, ...details].filter(
    Boolean,
  );
  return (
    <AmountRow {...rowProps} formattedAmount={formatAmount(mxnAmount)}>
      {captions.length > 0 && <AppText variant="caption">{captions.join(' · ')}</AppText>}
    </AmountRow>
  );
}
