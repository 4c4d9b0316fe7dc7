import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Button, type ButtonProps } from '../../ui/Button';
import type { FileRecord } from './fileRecord';
import { FileSourceSheet } from './picking/FileSourceSheet';
import { useStartUpload, useUpload } from './uploadContext';
import { hasSource } from './uploadSource';

interface UploadButtonProps extends Pick<ButtonProps, 'variant' | 'isDisabled'> {
  record: FileRecord;
  /** Names the record in the picker's sheet. */
  title: string;
  /** For a record that may be saved without its file. "Retry" by default. */
  missingFileLabel?: string;
}

/** Sends the file of a failed upload again. Without one, it opens the picker. */
export function UploadButton({
  record,
  title,
  missingFileLabel,
  variant,
  isDisabled,
}: UploadButtonProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const upload = useUpload(record);
  const startUpload = useStartUpload();
  const [isPicking, setIsPicking] = useState(false);

  function getLabel(): string {
    if (upload?.status === 'failed') return t('common.retry');
    if (upload || record.fileKey) return t('files.replace');
    return missingFileLabel ?? t('common.retry');
  }

  function handlePress(): void {
    if (upload && hasSource(device, upload.file)) startUpload(record, upload.file);
    else setIsPicking(true);
  }

  return (
    <>
      <Button
        variant={variant}
        label={getLabel()}
        isDisabled={isDisabled || upload?.status === 'uploading'}
        requiresConnection
        onPress={handlePress}
      />
      {isPicking && (
        <FileSourceSheet
          title={title}
          purpose={{ kind: 'existingRecord', record }}
          onPick={(file) => startUpload(record, file)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
