import { deductionNames, enteredValuesSchema } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useUpdateLine } from './queries';

export function LineFormScreen({ route }: ScreenProps<'PayrollLineForm'>): ReactNode {
  const { line } = route.params;
  const { calculated } = line;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const updateLine = useUpdateLine(line);
  const form = useZodForm(enteredValuesSchema, line.entered);

  return (
    <FormScreen
      title={t('payroll.lines.enterValues')}
      form={form}
      onSubmit={(values) => updateLine.mutateAsync(getChangedFields(line.entered, values))}
    >
      <Section title={line.employeeName} footnote={t('payroll.lines.daysHint')}>
        <TextField
          form={form}
          name="daysWorked"
          kind="decimal"
          isNullable
          label={t('payroll.lines.daysWorked')}
          hint={t('payroll.lines.calculated', { value: formatNumber(calculated.daysWorked) })}
        />
      </Section>
      <Section
        title={t('payroll.lines.itemKinds.deduction')}
        footnote={t('payroll.lines.emptyFieldHint')}
      >
        {deductionNames.map((name) => (
          <TextField
            key={name}
            form={form}
            name={name}
            kind="decimal"
            unit="MXN"
            isNullable
            label={t(`payroll.lines.amounts.${name}`)}
            hint={t('payroll.lines.calculated', { value: formatMoney(calculated[name]) })}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
