import { formatAccountName } from '@workforce/domain/treasury/accountName';
import { useEffect, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { FieldProps } from '../../../ui/form/field';
import { PickerField } from '../../../ui/form/PickerField';
import { AccountSheet } from './AccountSheet';
import { useBankAccounts } from './queries';

interface AccountFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The source of a transfer, for its target's field. Empty until the source is chosen. */
  sourceAccountId?: string;
}

/** The form value is the account's id. If only one account can be meant, it is preselected. */
export function AccountField<Input extends FieldValues, Output>(
  props: AccountFieldProps<Input, Output>,
): ReactNode {
  const { form, name, label, sourceAccountId } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name });
  const accounts = useBankAccounts().data ?? [];
  const account = accounts.find(({ id }) => id === field.value);
  const eligibleAccounts = accounts.filter(({ id }) => id !== sourceAccountId);
  const defaultId =
    eligibleAccounts.length === 1 && sourceAccountId !== '' && eligibleAccounts[0]?.id;

  useEffect(() => {
    if (defaultId && !form.getValues(name)) {
      form.setValue(name, defaultId as PathValue<Input, FieldPath<Input>>);
      form.clearErrors(name);
    }
  }, [form, name, defaultId]);

  return (
    <PickerField
      label={label}
      error={fieldState.error?.message}
      valueLabel={account && formatAccountName(account)}
      hint={
        account &&
        t('treasury.accounts.availableAmount', {
          amount: formatMoney(account.availableBalance, account.currency),
        })
      }
      renderPicker={(closePicker) => (
        <AccountSheet
          selectedId={field.value}
          onSelect={(option) => field.onChange(option?.id)}
          onClose={closePicker}
        />
      )}
    />
  );
}
