import { addDays } from '@workforce/domain/calendar';
import { rehireFormSchema } from '@workforce/domain/employees/employment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useToday } from '../../companies/useToday';
import { ProjectField } from '../../projects/ProjectField';
import { EmployeeRow } from '../EmployeeRow';
import { useRehireEmployee } from './queries';

export function RehireFormScreen({ route }: ScreenProps<'RehireForm'>): ReactNode {
  const { employee } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const rehireEmployee = useRehireEmployee(employee.id);
  const form = useZodForm(rehireFormSchema, {
    hireDate: employee.terminationDate === today ? addDays(today, 1) : today,
    dailyWage: employee.dailyWage ?? '',
    projectId: employee.projectId,
  });

  return (
    <FormScreen
      title={t('employment.rehire.title')}
      submitLabel={t('employment.rehire.action')}
      form={form}
      onSubmit={(rehire) => rehireEmployee.mutateAsync(rehire)}
    >
      <Section>
        <EmployeeRow employee={employee} />
      </Section>
      <Section footnote={t('employment.rehire.hint')}>
        <DateField form={form} name="hireDate" label={t('employment.rehire.date')} />
        <TextField
          form={form}
          name="dailyWage"
          kind="decimal"
          unit="MXN"
          label={t('employees.fields.dailyWage')}
        />
        <ProjectField form={form} name="projectId" initialName={employee.projectName} />
      </Section>
    </FormScreen>
  );
}
