import { payrollSettingsSchema } from '@workforce/domain/payroll/parameters/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SwitchField } from '../../../ui/form/SwitchField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useUpdatePayrollSettings } from './queries';

export function SettingsFormScreen({ route }: ScreenProps<'PayrollSettingsForm'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const updateSettings = useUpdatePayrollSettings();
  const form = useZodForm(payrollSettingsSchema, route.params.settings);

  return (
    <FormScreen
      title={t('payrollParameters.absences')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={updateSettings.mutateAsync}
    >
      <Section footnote={t('payrollParameters.restDayShareHint')}>
        <SwitchField
          form={form}
          name="deductsRestDayShare"
          label={t('payrollParameters.deductsRestDayShare')}
        />
      </Section>
    </FormScreen>
  );
}
