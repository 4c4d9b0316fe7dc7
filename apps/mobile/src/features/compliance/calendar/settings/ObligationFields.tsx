import { addDays } from '@workforce/domain/calendar';
import { obligationRules } from '@workforce/domain/compliance/calendar/obligationRules';
import {
  obligationKinds,
  type ObligationKind,
} from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../../ui/form/DateField';
import { SwitchRow } from '../../../../ui/form/SwitchField';
import { Section } from '../../../../ui/layout/Section';
import { useToday } from '../../../companies/useToday';
import type { SettingsFieldsProps } from './settingsForm';

/** The suggested `repseStartDate` is this far back, so that reports due this month are listed. */
const REPSE_LOOKBACK_DAY_COUNT = 31;

const generalKinds = obligationKinds.filter((kind) => !obligationRules[kind].isForRepseProviders);

export function ObligationFields({ form }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const { field: disabledKinds } = useController({ control, name: 'disabledKinds' });
  const { field: repseStartDate, formState } = useController({ control, name: 'repseStartDate' });
  const suggestedDate =
    formState.defaultValues?.repseStartDate ?? addDays(today, -REPSE_LOOKBACK_DAY_COUNT);

  function setIsEnabled(kind: ObligationKind, isEnabled: boolean): void {
    const otherKinds = disabledKinds.value.filter((disabledKind) => disabledKind !== kind);
    disabledKinds.onChange(isEnabled ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <Section
      title={t('taxCalendar.settings.obligations')}
      footnote={t('taxCalendar.settings.obligationsFootnote')}
    >
      {generalKinds.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`taxCalendar.kinds.${kind}.name`)}
          value={!disabledKinds.value.includes(kind)}
          onChange={(isEnabled) => setIsEnabled(kind, isEnabled)}
        />
      ))}
      <SwitchRow
        label={t('taxCalendar.settings.repse')}
        hint={t('taxCalendar.settings.repseHint')}
        value={repseStartDate.value !== null}
        onChange={(isProvider) => repseStartDate.onChange(isProvider ? suggestedDate : null)}
      />
      {repseStartDate.value !== null && (
        <DateField
          form={form}
          name="repseStartDate"
          label={t('taxCalendar.settings.repseStartDate')}
        />
      )}
    </Section>
  );
}
