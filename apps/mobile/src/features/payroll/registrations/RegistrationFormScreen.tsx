import { registrationFieldsSchema } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { stateOptions } from '../../compliance/stateOptions';
import { useCreateRegistration, useUpdateRegistration } from './queries';

const formSchema = registrationFieldsSchema.omit({ untaxedConcepts: true });
const mainFormSchema = formSchema.extend({ number: z.string() });
const emptyFields = { number: '', name: null, state: null, guideNumber: null };

export function RegistrationFormScreen({
  route,
  navigation,
}: ScreenProps<'EmployerRegistrationForm'>): ReactNode {
  const { registration } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const newId = useNewRecordId();
  const createRegistration = useCreateRegistration();
  const updateRegistration = useUpdateRegistration(registration?.id ?? newId);
  const form = useZodForm(
    registration?.isMain ? mainFormSchema : formSchema,
    registration ?? emptyFields,
  );

  async function saveRegistration(fields: z.infer<typeof formSchema>): Promise<void> {
    if (registration) {
      await updateRegistration.mutateAsync(getChangedFields(registration, fields));
    } else {
      await createRegistration.mutateAsync({ ...fields, id: newId });
      navigation.replace('EmployerRegistration', { registrationId: newId });
    }
  }

  return (
    <FormScreen
      title={t(registration ? 'registrations.edit' : 'registrations.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveRegistration}
    >
      <Section footnote={registration?.isMain ? t('registrations.mainNumberHint') : undefined}>
        {registration?.isMain ? (
          <Row title={t('companies.employerReg')} value={registration.number} />
        ) : (
          <TextField form={form} name="number" kind="code" label={t('companies.employerReg')} />
        )}
      </Section>
      <Section>
        <TextField form={form} name="name" isNullable label={t('registrations.name')} />
        <SelectField
          form={form}
          name="state"
          label={t('registrations.state')}
          options={stateOptions}
        />
      </Section>
      <Section footnote={t('registrations.guideNumberHint')}>
        <TextField
          form={form}
          name="guideNumber"
          kind="digits"
          isNullable
          label={t('registrations.guideNumber')}
        />
      </Section>
    </FormScreen>
  );
}
