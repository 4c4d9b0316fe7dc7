import { countryNames, OTHER_COUNTRY } from '@workforce/domain/compliance/diot/countries';
import type { DiotSettings } from '@workforce/domain/compliance/diot/schemas';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useFormatter';
import { RecordField } from '../../../ui/form/RecordField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { CountrySheet } from './CountrySheet';

interface ForeignSupplierFieldsProps {
  form: UseFormReturn<DiotSettings, unknown, DiotSettings>;
}

export function ForeignSupplierFields({ form }: ForeignSupplierFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const country = useWatch({ control: form.control, name: 'country' });
  return (
    <Section title={t('compliance.diot.foreignSupplier')}>
      <TextField
        form={form}
        name="foreignTaxId"
        kind="code"
        isNullable
        label={t('compliance.diot.fields.foreignTaxId')}
      />
      <RecordField
        form={form}
        name="country"
        label={t('compliance.diot.fields.country')}
        Sheet={CountrySheet}
        initialName={country && countryNames[country]?.[language]}
      />
      {country === OTHER_COUNTRY && (
        <TextField
          form={form}
          name="jurisdiction"
          kind="name"
          isNullable
          label={t('compliance.diot.fields.jurisdiction')}
        />
      )}
    </Section>
  );
}
