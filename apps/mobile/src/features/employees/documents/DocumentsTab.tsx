import type { DocumentType } from '@workforce/domain/employees/documents/schemas';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { FileSourceSheet } from '../../files/picking/FileSourceSheet';
import { UploadProgress } from '../../files/UploadProgress';
import { DocumentList } from './DocumentList';
import { DocumentTypeSheet } from './DocumentTypeSheet';
import { TabFooter } from './TabFooter';
import { useAddDocument } from './useAddDocument';
import { useDocumentAccess } from './useDocumentAccess';

export function DocumentsTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const { canWrite } = useDocumentAccess();
  const { addDocument, isCreating } = useAddDocument();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [type, setType] = useState<DocumentType>();
  const employeeId = employee.id;

  return (
    <>
      {isCreating && (
        <Toolbar>
          <UploadProgress progress={0} />
        </Toolbar>
      )}
      <DocumentList employeeId={employeeId} emptyMessage={t('documents.emptyMessage')} />
      <TabFooter>
        <Button
          icon="plus"
          label={t('documents.add')}
          isDisabled={!canWrite}
          requiresConnection
          onPress={() => setIsChoosingType(true)}
        />
      </TabFooter>
      {isChoosingType && (
        <DocumentTypeSheet onSelect={setType} onClose={() => setIsChoosingType(false)} />
      )}
      {type && (
        <FileSourceSheet
          title={t(`documents.types.${type}`)}
          purpose={{ kind: 'newDocument', employeeId, type }}
          onPick={(file) => addDocument({ employeeId, type, file })}
          onClose={() => setType(undefined)}
        />
      )}
    </>
  );
}
