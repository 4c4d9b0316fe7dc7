import { isrMethods } from '@workforce/domain/payroll/yearlyRuns/schemas';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import type { FieldProps } from '../../../ui/form/field';

export function IsrMethodField<Input extends FieldValues, Output>(
  props: Omit<FieldProps<Input, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  const options = isrMethods.map((value) => ({
    value,
    label: t(`yearlyRuns.isrMethods.${value}`),
    description: t(`yearlyRuns.isrMethodHints.${value}`),
  }));
  return <ChoiceField {...props} label={t('yearlyRuns.isrMethod')} options={options} />;
}
