import {
  newTemplateSchema,
  type NewShiftTemplate,
} from '@workforce/domain/attendance/schedules/templateSchemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../../device/hooks';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { DestructiveButton } from '../../../../ui/DestructiveButton';
import { FormScreen } from '../../../../ui/form/FormScreen';
import { getChangedFields } from '../../../../ui/form/getChangedFields';
import { TextField } from '../../../../ui/form/TextField';
import { useZodForm } from '../../../../ui/form/useZodForm';
import { Section } from '../../../../ui/layout/Section';
import { useHasAccess } from '../../../companies/companyContext';
import { BreaksField } from '../../shifts/BreaksField';
import { ShiftTimeFields } from '../../shifts/ShiftTimeFields';
import { useCreateTemplate, useDeleteTemplate, useUpdateTemplate } from './queries';
import { TemplateEditPreview } from './TemplateEditPreview';

export function TemplateFormScreen({
  route,
  navigation,
}: ScreenProps<'ShiftTemplateForm'>): ReactNode {
  const { template } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const newId = useNewRecordId();
  const id = template?.id ?? newId;
  const createTemplate = useCreateTemplate();
  const updateTemplate = useUpdateTemplate(id);
  const deleteTemplate = useDeleteTemplate(id);
  const form = useZodForm(
    newTemplateSchema,
    template ?? { id, name: '', start: '06:00', end: '14:00', breaks: [] },
  );
  const validFields = newTemplateSchema.safeParse(useWatch({ control: form.control })).data;

  function saveTemplate(fields: NewShiftTemplate): Promise<unknown> {
    return template
      ? updateTemplate.mutateAsync(getChangedFields(template, fields))
      : createTemplate.mutateAsync(fields);
  }

  return (
    <FormScreen
      title={t(template ? 'schedules.templates.edit' : 'schedules.templates.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveTemplate}
    >
      <Section footnote={template && t('schedules.futureOnly')}>
        <TextField form={form} name="name" label={t('schedules.name')} />
      </Section>
      <ShiftTimeFields form={form} startName="start" endName="end" />
      {template && validFields && <TemplateEditPreview template={{ ...validFields, id }} />}
      <BreaksField form={form} />
      {template && (
        <DestructiveButton
          label={t('schedules.templates.delete')}
          title={t('schedules.deleteTitle', { name: template.name })}
          message={t('schedules.templates.deleteMessage')}
          isDisabled={!canWrite}
          onConfirm={() => deleteTemplate.mutateAsync().then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
}
