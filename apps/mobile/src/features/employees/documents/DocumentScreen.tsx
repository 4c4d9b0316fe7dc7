import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Screen } from '../../../ui/layout/Screen';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { RecordFileView } from '../../files/viewing/RecordFileView';
import { useEmployee } from '../queries';
import { FileActions } from './FileActions';
import { useDeleteDocument, useDocument } from './queries';
import { useDocumentAccess } from './useDocumentAccess';

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>): ReactNode {
  const { id, type, employeeId } = route.params.document;
  const { t } = useTranslation();
  const { showsWriteButtons, canWrite } = useDocumentAccess();
  const query = useDocument(route.params.document);
  const document = getVisibleData(query);
  const employeeName = useEmployee(employeeId).data?.name;
  const deleteDocument = useDeleteDocument();
  const title = t(`documents.types.${type}`);

  return (
    <Screen
      title={title}
      subtitle={employeeName}
      actions={
        document &&
        showsWriteButtons && (
          <DeleteButton
            label={t('documents.delete')}
            title={t('documents.deleteTitle')}
            message={t('documents.deleteMessage', { type: title })}
            isDisabled={!canWrite}
            onDelete={() =>
              deleteDocument.mutateAsync(id, { onSuccess: () => navigation.goBack() })
            }
          />
        )
      }
      footer={
        document && (
          <FileActions
            record={{ ...document, entity: 'documents' }}
            title={title}
            employeeName={employeeName}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => <RecordFileView record={{ ...data, entity: 'documents' }} />}
      </QueryView>
    </Screen>
  );
}
