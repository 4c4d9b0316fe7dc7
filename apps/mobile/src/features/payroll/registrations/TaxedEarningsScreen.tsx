import { earningConcepts } from '@workforce/domain/payroll/items/concepts';
import { registrationFieldsSchema } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Notice } from '../../../ui/Notice';
import { useHasAccess } from '../../companies/companyContext';
import { getRegistrationName } from './getRegistrationName';
import { useUpdateRegistration } from './queries';

const formSchema = registrationFieldsSchema.pick({ untaxedConcepts: true });

export function TaxedEarningsScreen({
  route,
}: ScreenProps<'RegistrationTaxedEarnings'>): ReactNode {
  const { registration } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const updateRegistration = useUpdateRegistration(registration.id);
  const form = useZodForm(formSchema, { untaxedConcepts: registration.untaxedConcepts });
  const { field } = useController({ control: form.control, name: 'untaxedConcepts' });

  return (
    <FormScreen
      title={t('registrations.taxedEarnings.title')}
      subtitle={getRegistrationName(registration)}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={updateRegistration.mutateAsync}
    >
      <Notice tone="neutral" message={t('registrations.taxedEarnings.hint')} />
      <Section>
        {earningConcepts.map((concept) => {
          const otherConcepts = field.value.filter((other) => other !== concept);
          const isTaxed = !field.value.includes(concept);
          return (
            <Row
              key={concept}
              title={t(`payroll.concepts.${concept}`)}
              selection={{ role: 'checkbox', isSelected: isTaxed }}
              onPress={() => field.onChange(isTaxed ? [...otherConcepts, concept] : otherConcepts)}
            />
          );
        })}
      </Section>
    </FormScreen>
  );
}
