import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/TextField';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { extraTermNames, type FieldGroupProps } from './formSchema';
import { useSuggestedAmounts } from './useSuggestedAmounts';

const mainFieldNames = ['subtotal', 'tax', 'total'] as const;
const allFieldNames = [
  'subtotal',
  'discount',
  'tax',
  'withheldVat',
  'withheldIsr',
  'localTax',
  'localWithheldTax',
  'total',
] as const;

export function AmountFields({ form }: Pick<FieldGroupProps, 'form'>): ReactNode {
  const { t } = useTranslation();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [isExpanded, setIsExpanded] = useState(() => form.getValues(extraTermNames).some(Boolean));
  useSuggestedAmounts(form);

  return (
    <Section>
      {(isExpanded ? allFieldNames : mainFieldNames).map((name) => (
        <TextField
          key={name}
          form={form}
          name={name}
          kind="decimal"
          unit={currency}
          isNullable={extraTermNames.some((extraName) => extraName === name)}
          label={t(`invoices.fields.${name}`)}
        />
      ))}
      {!isExpanded && (
        <Row
          tone="info"
          icon="plus"
          title={t('invoices.form.extraTerms')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
