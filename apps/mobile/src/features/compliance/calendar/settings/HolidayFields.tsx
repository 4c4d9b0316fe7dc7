import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { DatePicker } from '../../../../ui/form/DatePicker';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import type { SettingsFieldsProps } from './settingsForm';

export function HolidayFields({ form }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'addedHolidays' });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <Section
        title={t('taxCalendar.settings.addedHolidays')}
        footnote={t('taxCalendar.settings.addedHolidaysFootnote')}
      >
        {field.value.map((date) => (
          <Row
            key={date}
            title={formatDate(date)}
            trailing={
              <IconButton
                icon="close"
                label={t('taxCalendar.settings.removeHoliday', { date: formatDate(date) })}
                onPress={() => field.onChange(field.value.filter((other) => other !== date))}
              />
            }
          />
        ))}
        <Row
          tone={fieldState.error ? 'critical' : 'info'}
          icon="plus"
          title={t('taxCalendar.settings.addHoliday')}
          subtitle={fieldState.error?.message}
          onPress={() => setIsPicking(true)}
        />
      </Section>
      {isPicking && (
        <DatePicker
          label={t('taxCalendar.settings.addHoliday')}
          onSelect={(date) => field.onChange([...new Set([...field.value, date])].sort())}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
