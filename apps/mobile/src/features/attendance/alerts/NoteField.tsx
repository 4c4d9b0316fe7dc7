import type { BulkResolution } from '@workforce/domain/attendance/alertSchemas';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import type { AlertCounts } from './countAlerts';

const suggestions = [
  { name: 'noAnswer', appliesTo: ['missing', 'absent'] },
  { name: 'illness', appliesTo: ['missing', 'absent'] },
  { name: 'transport', appliesTo: ['missing', 'late', 'absent'] },
  { name: 'notified', appliesTo: ['missing', 'late', 'absent'] },
  { name: 'forgotCheckOut', appliesTo: ['missingCheckout'] },
] as const;

interface NoteFieldProps {
  form: UseFormReturn<BulkResolution, unknown, BulkResolution>;
  counts: AlertCounts;
}

/** While the note is empty, the usual ones are a tap away, for a supervisor with one free hand. */
export function NoteField({ form, counts }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const [note, isExcused, isMissingExcused] = useWatch({
    control: form.control,
    name: ['note', 'isExcused', 'isMissingExcused'],
  });
  const suggestedNotes = suggestions
    .filter(({ appliesTo }) => appliesTo.some((type) => counts[type] > 0))
    .map(({ name }) => t(`attendanceDay.alerts.notes.${name}`));

  function setNote(text: string): void {
    form.setValue('note', text, { shouldDirty: true });
    form.clearErrors('note');
  }

  return (
    <>
      <Section>
        <TextField
          form={form}
          name="note"
          kind="note"
          label={t('attendance.alerts.note')}
          hint={isExcused || isMissingExcused ? t('attendanceDay.alerts.noteHint') : undefined}
        />
      </Section>
      {/* The View keeps the scroller from growing to fill the form. */}
      {note === '' && (
        <View>
          <FilterChipRow>
            {suggestedNotes.map((text) => (
              <Button key={text} variant="tonal" label={text} onPress={() => setNote(text)} />
            ))}
          </FilterChipRow>
        </View>
      )}
    </>
  );
}
