import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { NoResults } from '../../../ui/query/EmptyState';
import { RecordSheet, type RecordChoiceProps } from '../../../ui/query/RecordSheet';
import { NoAccounts } from './NoAccounts';
import { useAccountOptions, type AccountOption } from './queries';

export function AccountSheet(props: RecordChoiceProps<AccountOption>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');

  function openAccountForm(): void {
    props.onClose();
    navigation.navigate('BankAccountForm', {});
  }

  return (
    <RecordSheet
      {...props}
      title={t('treasury.accounts.account')}
      query={useAccountOptions(search)}
      emptyState={search ? <NoResults /> : <NoAccounts onAdd={openAccountForm} />}
      getSubtitle={({ availableBalance, currency }) =>
        t('treasury.accounts.availableAmount', { amount: formatMoney(availableBalance, currency) })
      }
      onSearch={setSearch}
    />
  );
}
