import { addCalendarMonths } from '@workforce/domain/calendar';
import { variableWageSchema } from '@workforce/domain/employees/sbcSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { SelectField } from '../../../../ui/form/SelectField';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { useEmployee } from '../../../employees/queries';
import { useDeleteVariableWage, useSetVariableWage } from './queries';
import { useBimesterFormatter } from './useBimesterFormatter';

export function VariableWageFormScreen({
  route,
  navigation,
}: ScreenProps<'VariableWageForm'>): ReactNode {
  const { employeeId, bimesterStart, dailyAmount } = route.params;
  const { t } = useTranslation();
  const formatBimester = useBimesterFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const employee = useEmployee(employeeId).data;
  const setWage = useSetVariableWage(employeeId);
  const deleteWage = useDeleteVariableWage(employeeId);
  const form = useZodForm(variableWageSchema, { bimesterStart, dailyAmount: dailyAmount ?? '' });
  const bimesterLabel = t('imss.variableWage.bimester');
  const options = [-2, 0, 2]
    .map((monthCount) => addCalendarMonths(bimesterStart, monthCount))
    .map((value) => ({ value, label: formatBimester(value) }));

  return (
    <FormScreen
      title={t('employees.sbc.variableWage')}
      subtitle={employee?.name}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={setWage.mutateAsync}
    >
      <Section footnote={t('imss.variableWage.hint')}>
        {dailyAmount ? (
          <Row title={bimesterLabel} value={formatBimester(bimesterStart)} />
        ) : (
          <SelectField form={form} name="bimesterStart" label={bimesterLabel} options={options} />
        )}
        <TextField
          form={form}
          name="dailyAmount"
          kind="decimal"
          unit="MXN"
          label={t('imss.variableWage.dailyAmount')}
        />
      </Section>
      {dailyAmount && (
        <DestructiveButton
          label={t('employees.history.remove')}
          title={t('imss.variableWage.removeTitle')}
          message={t('imss.variableWage.removeMessage')}
          isDisabled={!canWrite}
          onConfirm={() => deleteWage.mutateAsync(bimesterStart).then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}
