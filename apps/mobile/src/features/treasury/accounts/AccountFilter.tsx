import { formatAccountName } from '@workforce/domain/treasury/accountName';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../ui/FilterChip';
import { AccountSheet } from './AccountSheet';
import { useListedAccount } from './queries';

interface AccountFilterProps {
  accountId: string | undefined;
  onChange: (accountId: string | undefined) => void;
}

export function AccountFilter({ accountId, onChange }: AccountFilterProps): ReactNode {
  const { t } = useTranslation();
  const account = useListedAccount(accountId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('treasury.accounts.account')}
        valueLabel={account && formatAccountName(account)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccountSheet
          selectedId={accountId}
          nullLabel={t('treasury.accounts.all')}
          onSelect={(option) => onChange(option?.id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
