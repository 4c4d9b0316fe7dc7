import {
  isMissingCustomerNumber,
  type PayingAccount,
} from '@workforce/domain/payroll/payments/payingAccounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { Notice } from '../../../../ui/Notice';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { getVisibleData } from '../../../../ui/query/QueryView';
import { useHasAccess } from '../../../companies/companyContext';
import { usePayingAccounts } from './queries';

export function PayingAccountsScreen({ navigation }: ScreenProps<'PayingAccounts'>): ReactNode {
  const { t } = useTranslation();
  const canAddAccount = useHasAccess({ treasury: 'write' });
  const query = usePayingAccounts();
  const accounts = getVisibleData(query) ?? [];
  const lacksDefault = accounts.length > 0 && accounts.every(({ role }) => role !== 'default');

  function renderRow(account: PayingAccount): ReactNode {
    return (
      <Row
        title={account.name}
        subtitle={t(`payrollPayments.accounts.roles.${account.role}`)}
        onPress={() => navigation.navigate('PayingAccountForm', { account })}
      >
        {account.role !== 'none' && isMissingCustomerNumber(account) && (
          <AppText variant="secondary" tone="warning">
            {t('payrollPayments.accounts.numberMissing')}
          </AppText>
        )}
      </Row>
    );
  }

  return (
    <Screen title={t('payrollPayments.accounts.title')}>
      <PagedList
        query={query}
        renderRow={renderRow}
        header={
          lacksDefault && (
            <Notice tone="warning" message={t('payrollPayments.errors.PAYING_ACCOUNT_MISSING')} />
          )
        }
        emptyState={
          <EmptyState
            icon="bank-outline"
            title={t('payrollPayments.accounts.emptyTitle')}
            message={t('payrollPayments.accounts.emptyMessage')}
            action={{
              label: t('payrollPayments.accounts.add'),
              isDisabled: !canAddAccount,
              onPress: () => navigation.navigate('BankAccountForm', {}),
            }}
          />
        }
      />
    </Screen>
  );
}
