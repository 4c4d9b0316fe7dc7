import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../ui/Button';
import type { FileRecord } from '../../files/fileRecord';
import { UploadButton } from '../../files/UploadButton';
import { useDocumentAccess } from './useDocumentAccess';

interface RecordUploadButtonProps extends Pick<ButtonProps, 'variant'> {
  record: FileRecord;
  title: string;
}

/** The `UploadButton` of a document or a contract, by the user's level. */
export function RecordUploadButton({
  record,
  title,
  variant = 'text',
}: RecordUploadButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showsWriteButtons, canWrite } = useDocumentAccess();
  return (
    showsWriteButtons && (
      <UploadButton
        // A list recycles its rows, and the button has state.
        key={record.id}
        record={record}
        title={title}
        variant={variant}
        missingFileLabel={record.entity === 'contracts' ? t('contracts.attach') : undefined}
        isDisabled={!canWrite}
      />
    )
  );
}
