import type { DatedRates } from '@workforce/domain/payroll/registrations/schemas';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { TextField } from '../../../ui/form/TextField';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

export interface PercentPreset {
  label: string;
  percent: string;
}

interface PercentFieldProps {
  form: UseFormReturn<DatedRates, unknown, DatedRates>;
  name: 'workRiskPercent' | 'stateTaxPercent';
  label: string;
  footnote: string;
  presets: PercentPreset[];
}

/** A percentage that is typed, or filled by one of `presets`. */
export function PercentField({ footnote, presets, ...field }: PercentFieldProps): ReactNode {
  const { form, name } = field;
  const value = useWatch({ control: form.control, name });
  return (
    <Section footnote={footnote}>
      <TextField {...field} kind="decimal" unit="%" />
      {presets.map(({ label, percent }) => (
        <Row
          key={label}
          title={`${label} · ${percent}%`}
          selection={{ role: 'radio', isSelected: Number(value) === Number(percent) }}
          onPress={() => form.setValue(name, percent, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </Section>
  );
}
