import { useNavigation } from '@react-navigation/native';
import {
  accountCurrencySchema,
  type AccountCurrency,
  type BankAccount,
} from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { useHasAccess } from '../../companies/companyContext';
import { AccountRow } from './AccountRow';
import { BalanceSummary } from './BalanceSummary';
import { NoAccounts } from './NoAccounts';
import { useBankAccounts } from './queries';

/** The accounts by currency, each group under its total. */
export function AccountList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const query = useBankAccounts();

  function openAccountForm(): void {
    navigation.navigate('BankAccountForm', {});
  }

  function renderGroup(allAccounts: BankAccount[], currency: AccountCurrency): ReactNode {
    const accounts = allAccounts.filter((account) => account.currency === currency);
    if (accounts.length === 0) return null;
    return (
      <Section key={currency} title={t(`treasury.accounts.currencies.${currency}`)}>
        {accounts.length > 1 && (
          <BalanceSummary
            label={t('treasury.accounts.totalBalance')}
            currency={currency}
            accounts={accounts}
          />
        )}
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
      </Section>
    );
  }

  function renderAccounts(accounts: BankAccount[]): ReactNode {
    if (accounts.length === 0) return <NoAccounts onAdd={openAccountForm} />;
    return (
      <>
        {accountCurrencySchema.options.map((currency) => renderGroup(accounts, currency))}
        {canWrite && (
          <Section>
            <Row
              icon="plus"
              tone="info"
              title={t('treasury.accounts.add')}
              onPress={openAccountForm}
            />
          </Section>
        )}
      </>
    );
  }

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryView query={query}>{renderAccounts}</QueryView>
    </ScrollContent>
  );
}
