import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../ui/form/OptionSheet';
import { PickerField } from '../../../ui/form/PickerField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import type { FieldGroupProps } from './formSchema';
import { LockableField } from './LockableField';

/** An XML or the API can have any other. */
const currencies = ['MXN', 'USD', 'EUR', 'CAD', 'GBP', 'CHF', 'JPY', 'CNY', 'KRW'];
const options = currencies.map((value) => ({ value, label: value }));

export function CurrencyFields(props: FieldGroupProps): ReactNode {
  const { form } = props;
  const { t } = useTranslation();
  const currency = useWatch({ control: form.control, name: 'currency' });

  function selectCurrency(newCurrency: string): void {
    if (newCurrency === currency) return;
    form.setValue('currency', newCurrency, { shouldDirty: true });
    form.setValue('exchangeRate', null);
    form.clearErrors('exchangeRate');
  }

  return (
    <Section title={t('invoices.form.amounts')}>
      <LockableField {...props} name="currency">
        {({ label }) => (
          <PickerField
            label={label}
            valueLabel={currency}
            renderPicker={(closePicker) => (
              <OptionSheet
                title={label}
                options={options}
                value={currency}
                onSelect={selectCurrency}
                onClose={closePicker}
              />
            )}
          />
        )}
      </LockableField>
      {currency !== 'MXN' && (
        <LockableField {...props} name="exchangeRate">
          {(fieldProps) => (
            <TextField {...fieldProps} kind="decimal" isNullable unit={`MXN/${currency}`} />
          )}
        </LockableField>
      )}
    </Section>
  );
}
