import { imssSettingsSchema } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DateField } from '../../../../ui/form/DateField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { useUpdateImssSettings } from '../queries';

const formSchema = imssSettingsSchema.pick({ startDate: true });

export function StartDateFormScreen({ route }: ScreenProps<'IdseStartDateForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const canWrite = useHasAccess({ payroll: 'write' });
  const updateSettings = useUpdateImssSettings();
  const form = useZodForm(formSchema, route.params);

  return (
    <FormScreen
      title={t('imss.idse.title')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={updateSettings.mutateAsync}
    >
      <Section footnote={t('imss.idse.startDateHint')}>
        <DateField
          form={form}
          name="startDate"
          label={t('imss.idse.startDate')}
          maximumDate={today}
        />
      </Section>
    </FormScreen>
  );
}
