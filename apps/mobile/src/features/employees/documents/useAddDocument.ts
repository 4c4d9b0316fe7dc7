import type { DocumentType } from '@workforce/domain/employees/documents/schemas';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import type { LocalFile } from '../../../device/localFiles';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useStartUpload } from '../../files/uploadContext';
import { useCreateDocument } from './queries';

interface PickedDocument {
  employeeId: string;
  type: DocumentType;
  file: LocalFile;
}

interface DocumentCreation {
  /** Creates the record and starts its upload. If the first step fails, a dialog offers Retry. */
  addDocument(document: PickedDocument): Promise<void>;
  isCreating: boolean;
}

export function useAddDocument(): DocumentCreation {
  const { t } = useTranslation();
  const { generateUuid, localFiles } = useDevice();
  const { requestConfirmation } = useFeedback();
  const { translateError } = useErrorTranslator();
  const createDocument = useCreateDocument();
  const startUpload = useStartUpload();

  async function addDocument(
    { file, ...fields }: PickedDocument,
    id = generateUuid(),
  ): Promise<void> {
    try {
      const document = await createDocument.mutateAsync({ ...fields, id });
      startUpload({ ...document, entity: 'documents' }, file);
    } catch (error) {
      const shouldRetry = await requestConfirmation({
        title: t('documents.notSavedTitle'),
        message: translateError(error),
        confirmLabel: t('common.retry'),
      });
      if (shouldRetry) await addDocument({ file, ...fields }, id);
      else localFiles.deleteFile(file.uri);
    }
  }

  return { addDocument, isCreating: createDocument.isPending };
}
