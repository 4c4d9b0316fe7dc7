import {
  newPatternSchema,
  type NewShiftPattern,
} from '@workforce/domain/attendance/schedules/patternSchemas';
import { DAYS_PER_WEEK } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { getChangedFields } from '../../../../ui/form/getChangedFields';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { QueryView } from '../../../../ui/query/QueryView';
import { useHasAccess } from '../../../companies/companyContext';
import { useTemplates } from '../templates/queries';
import { CycleEditor } from './CycleEditor';
import { useCreatePattern, useDeletePattern, useUpdatePattern } from './queries';

export function PatternFormScreen({
  route,
  navigation,
}: ScreenProps<'ShiftPatternForm'>): ReactNode {
  const { pattern } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const newId = useNewRecordId();
  const id = pattern?.id ?? newId;
  const templatesQuery = useTemplates();
  const createPattern = useCreatePattern();
  const updatePattern = useUpdatePattern(id);
  const deletePattern = useDeletePattern(id);
  const form = useZodForm(newPatternSchema, {
    id,
    name: pattern?.name ?? '',
    templateIds: pattern?.templateIds ?? Array(DAYS_PER_WEEK).fill(null),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'templateIds' });

  function savePattern(fields: NewShiftPattern): Promise<unknown> {
    return pattern
      ? updatePattern.mutateAsync(getChangedFields(pattern, fields))
      : createPattern.mutateAsync(fields);
  }

  return (
    <FormScreen
      title={t(pattern ? 'schedules.patterns.edit' : 'schedules.patterns.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={savePattern}
    >
      <Section footnote={pattern && t('schedules.futureOnly')}>
        <TextField form={form} name="name" label={t('schedules.name')} />
      </Section>
      <QueryView query={templatesQuery}>
        {(templates) => (
          <CycleEditor
            templates={templates}
            templateIds={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      </QueryView>
      {pattern && (
        <DestructiveButton
          label={t('schedules.patterns.delete')}
          title={t('schedules.deleteTitle', { name: pattern.name })}
          message={t('schedules.patterns.deleteMessage')}
          isDisabled={!canWrite}
          onConfirm={() => deletePattern.mutateAsync().then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}
