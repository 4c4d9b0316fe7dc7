import { serializeMoney, sumValues } from '@workforce/domain/money';
import type { AccountCurrency, BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { MoneyText } from '../../../ui/MoneyText';

interface BalanceSummaryProps {
  label: string;
  currency: AccountCurrency;
  /** All in `currency`. */
  accounts: BankAccount[];
}

/** A row of a `Section` with the total of `accounts`, and what approvals leave available of it. */
export function BalanceSummary({ label, currency, accounts }: BalanceSummaryProps): ReactNode {
  const { t } = useTranslation();
  const balance = sumValues(accounts.map((account) => account.balance));
  const available = sumValues(accounts.map((account) => account.availableBalance));
  const amounts = { reserved: balance.minus(available), available };
  return (
    <AmountGroup>
      <AppText variant="secondary">{label}</AppText>
      <MoneyText
        variant="figure"
        tone={balance.isNegative() ? 'critical' : undefined}
        amount={serializeMoney(balance)}
        currency={currency}
      />
      {!amounts.reserved.isZero() &&
        (['reserved', 'available'] as const).map((name) => (
          <AmountLine
            key={name}
            variant="secondary"
            label={t(`treasury.accounts.${name}`)}
            amount={serializeMoney(amounts[name])}
            currency={currency}
          />
        ))}
    </AmountGroup>
  );
}
