import type { CalendarSettings } from '@workforce/domain/compliance/calendar/settings';
import type { UseFormReturn } from 'react-hook-form';

export interface SettingsFieldsProps {
  form: UseFormReturn<CalendarSettings, unknown, CalendarSettings>;
}
