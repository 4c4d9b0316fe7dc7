import { mexicanTimeZones } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './field';
import { SelectField } from './SelectField';

export function TimeZoneField<Input extends FieldValues, Output>(
  props: Omit<FieldProps<Input, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  const options = mexicanTimeZones.map((value) => ({
    value,
    label: t(`common.timeZones.${value}`),
  }));
  return <SelectField {...props} label={t('common.timeZone')} options={options} />;
}
