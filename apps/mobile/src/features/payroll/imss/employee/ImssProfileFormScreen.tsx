import {
  imssProfileSchema,
  imssProfileWriteRule,
  workerTypes,
  workSchedules,
} from '@workforce/domain/payroll/imss/profileSchemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { SelectField } from '../../../../ui/form/SelectField';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useEmployee } from '../../../employees/queries';
import { useSaveImssProfile } from './queries';

export function ImssProfileFormScreen({ route }: ScreenProps<'ImssProfileForm'>): ReactNode {
  const { employeeId, profile } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess(imssProfileWriteRule);
  const employee = useEmployee(employeeId).data;
  const saveProfile = useSaveImssProfile(employeeId);
  const form = useZodForm(imssProfileSchema, profile);
  const { field: workerTypeField } = useController({ control: form.control, name: 'workerType' });

  return (
    <FormScreen
      title={t('imss.profile.title')}
      subtitle={employee?.name}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveProfile.mutateAsync}
    >
      <Section footnote={t('imss.profile.familyClinicHint')}>
        <TextField
          form={form}
          name="familyClinic"
          kind="integer"
          isNullable
          label={t('imss.profile.familyClinic')}
        />
      </Section>
      <Section footnote={t('imss.profile.postalCodeHint')}>
        <TextField
          form={form}
          name="postalCode"
          kind="digits"
          isNullable
          label={t('imss.profile.postalCode')}
        />
      </Section>
      <Section title={t('imss.profile.workerType')}>
        {[null, ...workerTypes].map((type) => (
          <Row
            key={type}
            title={t(type ? `imss.profile.workerTypes.${type}` : 'imss.profile.byContract')}
            subtitle={type ? undefined : t('imss.profile.byContractHint')}
            selection={{ role: 'radio', isSelected: type === workerTypeField.value }}
            onPress={() => workerTypeField.onChange(type)}
          />
        ))}
      </Section>
      <Section footnote={t('imss.profile.workScheduleHint')}>
        <SelectField
          form={form}
          name="workSchedule"
          label={t('imss.profile.workSchedule')}
          options={workSchedules.map((value) => ({
            value,
            label: t(`imss.profile.workSchedules.${value}`),
          }))}
        />
      </Section>
    </FormScreen>
  );
}
