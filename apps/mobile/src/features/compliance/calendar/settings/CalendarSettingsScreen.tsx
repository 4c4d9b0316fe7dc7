import {
  calendarSettingsSchema,
  type CalendarSettings,
} from '@workforce/domain/compliance/calendar/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../../ui/form/DateField';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { getChangedFields } from '../../../../ui/form/getChangedFields';
import { SwitchField } from '../../../../ui/form/SwitchField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Screen } from '../../../../ui/layout/Screen';
import { Section } from '../../../../ui/layout/Section';
import { getVisibleData, QueryView } from '../../../../ui/query/QueryView';
import { useHasAccess } from '../../../companies/companyContext';
import { HolidayFields } from './HolidayFields';
import { ObligationFields } from './ObligationFields';
import { useCalendarSettings, useUpdateCalendarSettings } from './queries';
import { PayrollTaxFields } from './PayrollTaxFields';

function SettingsForm({ settings }: { settings: CalendarSettings }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const updateSettings = useUpdateCalendarSettings();
  const [initialSettings] = useState(settings);
  const form = useZodForm(calendarSettingsSchema, initialSettings);

  return (
    <FormScreen
      title={t('taxCalendar.settings.title')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={(values) => updateSettings.mutateAsync(getChangedFields(initialSettings, values))}
    >
      <PayrollTaxFields form={form} />
      <ObligationFields form={form} />
      <Section title={t('taxCalendar.settings.dates')}>
        <DateField form={form} name="startDate" label={t('taxCalendar.settings.startDate')} />
        <SwitchField
          form={form}
          name="usesSixthDigit"
          label={t('taxCalendar.settings.sixthDigit')}
          hint={t('taxCalendar.settings.sixthDigitHint')}
        />
      </Section>
      <HolidayFields form={form} />
    </FormScreen>
  );
}

export function CalendarSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCalendarSettings();
  const settings = getVisibleData(query);
  if (settings) return <SettingsForm settings={settings} />;
  return (
    <Screen title={t('taxCalendar.settings.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
