import { paysWages } from '@workforce/domain/payroll/items/totals';
import {
  deductionNames,
  enteredValuesSchema,
  type PayrollLine,
} from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { SwitchRow } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useUpdateLine } from './queries';

/** A line whose adjustment was waived has no item for it. */
function hasAdjustment({ items, entered }: PayrollLine): boolean {
  const parts = items.flatMap((item) => item.parts ?? []);
  return entered.waivesAdjustment ?? parts.some(({ name }) => name === 'revisedPeriod');
}

export function LineFormScreen({ route }: ScreenProps<'PayrollLineForm'>): ReactNode {
  const { line } = route.params;
  const { calculated } = line;
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const updateLine = useUpdateLine(line);
  const form = useZodForm(enteredValuesSchema, line.entered);
  const { field: waiverField } = useController({ control: form.control, name: 'waivesAdjustment' });
  const enterableNames = deductionNames.filter(
    (name) => name === 'isr' || paysWages(line) || line.entered[name] !== null,
  );

  return (
    <FormScreen
      title={t('payroll.lines.enterValues')}
      subtitle={line.employeeName}
      form={form}
      onSubmit={(values) => updateLine.mutateAsync(getChangedFields(line.entered, values))}
    >
      {paysWages(line) && (
        <Section footnote={t('payroll.lines.daysHint')}>
          <TextField
            form={form}
            name="daysWorked"
            kind="decimal"
            isNullable
            label={t('payroll.lines.daysWorked')}
            hint={t('payroll.lines.calculated', { value: formatNumber(calculated.daysWorked) })}
          />
        </Section>
      )}
      <Section
        title={t('payroll.lines.itemKinds.deduction')}
        footnote={t('payroll.lines.emptyFieldHint')}
      >
        {enterableNames.map((name) => (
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
      {hasAdjustment(line) && (
        <Section footnote={t('payroll.lines.waivesAdjustmentHint')}>
          <SwitchRow
            label={t('payroll.lines.waivesAdjustment')}
            value={waiverField.value === true}
            onChange={(isWaived) => waiverField.onChange(isWaived || null)}
          />
        </Section>
      )}
    </FormScreen>
  );
}
