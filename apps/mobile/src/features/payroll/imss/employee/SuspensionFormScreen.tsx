import { suspensionSchema } from '@workforce/domain/employees/infonavitCredit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { DateField } from '../../../../ui/form/DateField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useToday } from '../../../companies/useToday';
import { useEmployee } from '../../../employees/queries';
import { useSetSuspension } from './queries';

export function SuspensionFormScreen({
  route,
  navigation,
}: ScreenProps<'InfonavitSuspensionForm'>): ReactNode {
  const { employeeId, date } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const canWrite = useHasAccess({ employees: 'write' });
  const employee = useEmployee(employeeId).data;
  const setSuspension = useSetSuspension(employeeId);
  const form = useZodForm(suspensionSchema, { date: date ?? today });

  return (
    <FormScreen
      title={t('imss.suspension.title')}
      subtitle={employee?.name}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={(fields) => setSuspension.mutateAsync(fields.date)}
    >
      <Section footnote={t('imss.suspension.hint')}>
        <DateField form={form} name="date" label={t('imss.suspension.date')} />
      </Section>
      {date && (
        <DestructiveButton
          label={t('employees.history.remove')}
          title={t('imss.suspension.removeTitle')}
          message={t('imss.suspension.removeMessage')}
          isDisabled={!canWrite}
          onConfirm={() => setSuspension.mutateAsync(null).then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}
