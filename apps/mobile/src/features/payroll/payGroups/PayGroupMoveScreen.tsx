import { payGroupMoveSchema } from '@workforce/domain/payroll/payGroups/schemas';
import { idSchema } from '@workforce/domain/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DateField } from '../../../ui/form/DateField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SelectField } from '../../../ui/form/SelectField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useHasAccess } from '../../companies/companyContext';
import { useToday } from '../../companies/useToday';
import { EmployeesField } from '../../employees/EmployeesField';
import { useMoveToPayGroup } from './queries';
import { usePayGroupOptions } from './usePayGroupOptions';

const formSchema = payGroupMoveSchema.extend({
  payGroupId: idSchema,
  usesDefaultDate: z.boolean(),
});

export function PayGroupMoveScreen({ route }: ScreenProps<'PayGroupMove'>): ReactNode {
  const { payGroupId, employee } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ payroll: 'write' });
  const groupOptions = usePayGroupOptions();
  const moveToPayGroup = useMoveToPayGroup();
  const form = useZodForm(formSchema, {
    payGroupId,
    employeeIds: employee ? [employee.id] : [],
    usesDefaultDate: true,
    validFrom: useToday(),
  });
  const hasDateField = !useWatch({ control: form.control, name: 'usesDefaultDate' });

  return (
    <FormScreen
      title={t('payGroups.move')}
      subtitle={employee?.name}
      form={form}
      isReadOnly={!canWrite}
      submitLabel={t('payGroups.submitMove')}
      onSubmit={({ usesDefaultDate, validFrom, ...move }) =>
        moveToPayGroup.mutateAsync({ ...move, validFrom: usesDefaultDate ? undefined : validFrom })
      }
    >
      <Section>
        <SelectField
          form={form}
          name="payGroupId"
          label={t('payGroups.group')}
          options={groupOptions}
        />
        {!employee && (
          <EmployeesField form={form} name="employeeIds" label={t('payGroups.employees')} />
        )}
      </Section>
      <Section footnote={t('payGroups.moveHint')}>
        <SwitchField form={form} name="usesDefaultDate" label={t('payGroups.afterLastPeriod')} />
        {hasDateField && <DateField form={form} name="validFrom" label={t('payGroups.firstDay')} />}
      </Section>
    </FormScreen>
  );
}
