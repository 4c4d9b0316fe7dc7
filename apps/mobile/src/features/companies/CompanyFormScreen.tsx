import { DEFAULT_TIME_ZONE } from '@workforce/domain/calendar';
import { companyFieldsSchema, type CompanyFields } from '@workforce/domain/companies/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../device/hooks';
import type { ScreenProps } from '../../navigation/screenParams';
import { FormScreen } from '../../ui/form/FormScreen';
import { getChangedFields } from '../../ui/form/getChangedFields';
import { IdentifierField } from '../../ui/form/IdentifierField';
import { TextField } from '../../ui/form/TextField';
import { TimeZoneField } from '../../ui/form/TimeZoneField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Section } from '../../ui/layout/Section';
import { useCreateCompany, useUpdateCompany } from './queries';

const emptyCompany: CompanyFields = {
  name: '',
  rfc: '',
  employerReg: '',
  timeZone: DEFAULT_TIME_ZONE,
};

export function CompanyFormScreen({ route }: ScreenProps<'CompanyForm'>): ReactNode {
  const { company } = route.params;
  const { t } = useTranslation();
  const newCompanyId = useNewRecordId();
  const createCompany = useCreateCompany();
  const updateCompany = useUpdateCompany();
  const form = useZodForm(companyFieldsSchema, company ?? emptyCompany);

  function saveCompany(fields: CompanyFields): Promise<unknown> {
    return company
      ? updateCompany.mutateAsync({ id: company.id, ...getChangedFields(company, fields) })
      : createCompany.mutateAsync({ id: newCompanyId, ...fields });
  }

  return (
    <FormScreen
      title={t(company ? 'companies.details' : 'companies.create')}
      form={form}
      onSubmit={saveCompany}
    >
      <Section>
        <TextField form={form} name="name" kind="name" label={t('companies.name')} />
        <IdentifierField form={form} name="rfc" kind="rfc" label={t('companies.rfc')} />
        <TextField form={form} name="employerReg" kind="code" label={t('companies.employerReg')} />
      </Section>
      <Section footnote={t('companies.timeZoneHint')}>
        <TimeZoneField form={form} name="timeZone" />
      </Section>
    </FormScreen>
  );
}
