import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import type { LocalFile } from '../../../device/localFiles';
import type { FieldProps } from '../../../ui/form/field';
import { PickerField } from '../../../ui/form/PickerField';
import { FileSourceSheet } from './FileSourceSheet';
import type { PickPurpose } from './useFilePicker';

interface FileFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  purpose: PickPurpose;
}

/** The form value is a `LocalFile` or null. */
export function FileField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  purpose,
}: FileFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useDevice();
  const { field } = useController({ control: form.control, name });
  const file = field.value as LocalFile | null;

  function replaceFile(newFile: LocalFile): void {
    if (file) localFiles.deleteFile(file.uri);
    field.onChange(newFile);
  }

  return (
    <PickerField
      label={label}
      hint={file ? undefined : hint}
      icon="paperclip"
      valueLabel={file ? (file.name ?? t('files.photoAttached')) : undefined}
      renderPicker={(closePicker) => (
        <FileSourceSheet
          title={label}
          purpose={purpose}
          onPick={replaceFile}
          onClose={closePicker}
        />
      )}
    />
  );
}
