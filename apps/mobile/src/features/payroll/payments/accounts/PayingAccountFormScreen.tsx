import {
  accountRoles,
  payingAccountSettingsSchema,
} from '@workforce/domain/payroll/payments/payingAccounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { ChoiceField } from '../../../../ui/form/ChoiceField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { useHasAccess } from '../../../companies/companyContext';
import { usePayingAccounts, useSetPayingAccount } from './queries';

export function PayingAccountFormScreen({ route }: ScreenProps<'PayingAccountForm'>): ReactNode {
  const { id, name, layout, role, customerNumber } = route.params.account;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const isOnlyAccount = usePayingAccounts().data?.length === 1;
  const setPayingAccount = useSetPayingAccount(id);
  const form = useZodForm(payingAccountSettingsSchema, { role, customerNumber });
  const roleOptions = accountRoles.map((value) => ({
    value,
    label: t(`payrollPayments.accounts.roles.${value}`),
    description: t(`payrollPayments.accounts.roleDescriptions.${value}`),
  }));

  return (
    <FormScreen
      title={name}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={setPayingAccount.mutateAsync}
    >
      {(layout === 'banorte' || layout === 'banamex') && (
        <Section>
          <TextField
            form={form}
            name="customerNumber"
            kind="digits"
            isNullable
            label={t(`payrollPayments.accounts.customerNumbers.${layout}`)}
            hint={t('payrollPayments.accounts.customerNumberHint')}
          />
        </Section>
      )}
      <ChoiceField
        form={form}
        name="role"
        label={t('payrollPayments.accounts.role')}
        options={roleOptions.filter(({ value }) => !isOnlyAccount || value === 'default')}
      />
      {!layout && <Notice tone="neutral" message={t('payrollPayments.accounts.noLayout')} />}
      {layout === 'santander' && (
        <Notice tone="neutral" message={t('payrollPayments.accounts.ownBankOnly')} />
      )}
    </FormScreen>
  );
}
