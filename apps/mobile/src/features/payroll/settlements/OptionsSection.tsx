import {
  isServiceIndemnityOptional,
  settlementReasons,
} from '@workforce/domain/payroll/settlements/reasons';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../ui/form/SelectField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import type { SettlementFormReturn } from './useSettlementForm';

interface OptionsSectionProps {
  form: SettlementFormReturn;
  title?: string;
  /** Further fields. */
  children?: ReactNode;
}

export function OptionsSection({ form, title, children }: OptionsSectionProps): ReactNode {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });
  return (
    <Section title={title}>
      <SelectField
        form={form}
        name="reason"
        label={t('payrollSettlements.reason')}
        options={settlementReasons.map((value) => ({
          value,
          label: t(`payrollSettlements.reasons.${value}`),
          description: t(`payrollSettlements.reasonHints.${value}`),
        }))}
      />
      {isServiceIndemnityOptional(reason) && (
        <SwitchField
          form={form}
          name="includesServiceIndemnity"
          label={t('payrollSettlements.includesServiceIndemnity')}
          hint={t('payrollSettlements.serviceIndemnityHint')}
        />
      )}
      <TextField
        form={form}
        name="separationPayment"
        kind="decimal"
        unit="MXN"
        isNullable
        label={t('payrollSettlements.separationPayment')}
      />
      {children}
    </Section>
  );
}
