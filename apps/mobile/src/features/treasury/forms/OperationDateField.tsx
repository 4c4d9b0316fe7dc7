import type { LocalDate } from '@workforce/domain/calendar';
import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DateField } from '../../../ui/form/DateField';
import type { FieldProps } from '../../../ui/form/field';
import { useToday } from '../../companies/useToday';

type OperationDateFieldProps<Input extends FieldValues, Output> = Pick<
  FieldProps<Input, Output>,
  'form' | 'name'
> & { accounts: (BankAccount | undefined)[] };

/** The day on which money moved in `accounts`. */
export function OperationDateField<Input extends FieldValues, Output>(
  props: OperationDateFieldProps<Input, Output>,
): ReactNode {
  const { form, name, accounts } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date: LocalDate = useWatch({ control: form.control, name });
  const laterAccount = accounts.find((account) => account && date < account.openingDate);
  return (
    <DateField
      form={form}
      name={name}
      label={t('treasury.date')}
      maximumDate={useToday()}
      warning={
        laterAccount &&
        t('treasury.beforeOpeningDate', {
          accountName: formatAccountName(laterAccount),
          date: formatDate(laterAccount.openingDate),
        })
      }
    />
  );
}
