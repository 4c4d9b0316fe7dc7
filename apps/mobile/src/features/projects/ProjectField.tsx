import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field';
import { RecordField } from '../../ui/form/RecordField';
import { ActiveProjectSheet } from './ProjectSheet';

/** A choice of an employee's project, or of none. */
export function ProjectField<Input extends FieldValues, Output>(
  props: Omit<FieldProps<Input, Output>, 'label'> & { initialName?: string | null },
): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordField
      {...props}
      label={t('projects.project')}
      Sheet={ActiveProjectSheet}
      nullLabel={t('employees.noProject')}
    />
  );
}
