import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { useBankAccounts } from './queries';

/** Offers to add an account, at the top of a form that needs more than the company has. */
export function MissingAccountNotice({ requiredCount = 1 }: { requiredCount?: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useBankAccounts().data;
  if (!accounts || accounts.length >= requiredCount) return null;

  return (
    <Notice
      tone="info"
      message={t('treasury.accounts.missing', { count: requiredCount })}
      action={{
        label: t('treasury.accounts.add'),
        onPress: () => navigation.navigate('BankAccountForm', {}),
      }}
    />
  );
}
