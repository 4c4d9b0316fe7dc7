import { getIsnDueDay } from '@workforce/domain/compliance/calendar/settings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../ui/form/SelectField';
import { TextField } from '../../../../ui/form/TextField';
import { Section } from '../../../../ui/layout/Section';
import { stateOptions } from '../../stateOptions';
import type { SettingsFieldsProps } from './settingsForm';

export function PayrollTaxFields({ form }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const state = useWatch({ control: form.control, name: 'state' });

  return (
    <Section
      title={t('taxCalendar.kinds.isn.name')}
      footnote={t('taxCalendar.settings.ratesFootnote')}
    >
      <SelectField
        form={form}
        name="state"
        label={t('taxCalendar.settings.state')}
        options={stateOptions}
      />
      <TextField
        form={form}
        name="isnDueDay"
        kind="integer"
        isNullable
        label={t('taxCalendar.settings.isnDueDay')}
        hint={t('taxCalendar.settings.defaultHint', {
          value: getIsnDueDay({ state, isnDueDay: null }),
        })}
      />
    </Section>
  );
}
