import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../ui/form/field';
import { TextField } from '../../../ui/form/TextField';
import type { CurrencyPair } from '../conversion';

export function ExchangeRateField<Input extends FieldValues, Output>({
  currencies: { from, to },
  ...fieldProps
}: Omit<FieldProps<Input, Output>, 'label'> & { currencies: CurrencyPair }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      kind="decimal"
      label={t('treasury.exchangeRate')}
      unit={`MXN/${from === 'MXN' ? to : from}`}
    />
  );
}
