import { useNavigation } from '@react-navigation/native';
import type { ChecklistItem } from '@workforce/domain/employees/onboarding/schemas';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../../device/hooks';
import type { LocalFile } from '../../../device/localFiles';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { Notice } from '../../../ui/Notice';
import { FileSourceSheet } from '../../files/picking/FileSourceSheet';
import type { PickPurpose } from '../../files/picking/useFilePicker';
import { ContractRow } from '../contracts/ContractRow';
import { DocumentRow } from '../documents/DocumentRow';
import { useDocumentAccess } from '../documents/useDocumentAccess';

interface ChecklistSheetProps {
  employee: EmployeeProfile;
  item: ChecklistItem;
  purpose: PickPurpose;
  onPick: (file: LocalFile) => void;
  onClose: () => void;
}

/** The records of one checklist item, over the sources of a new file. */
export function ChecklistSheet({
  employee,
  item,
  purpose,
  onPick,
  onClose,
}: ChecklistSheetProps): ReactNode {
  const { type, documents, contracts } = item;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { canWrite } = useDocumentAccess();
  // A sheet would stay above the screen that one of its rows opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  function openContractForm(): void {
    const terms = { kind: 'indefinite', start: employee.hireDate, end: null } as const;
    navigation.navigate('NewContract', { employeeId: employee.id, terms });
  }

  const title = t(`documents.types.${type}`);
  const records = documents.length + contracts.length > 0 && (
    <Section>
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          onPress={() => navigation.navigate('Document', { document })}
        />
      ))}
      {contracts.map((contract) => (
        <ContractRow
          key={contract.id}
          contract={contract}
          onPress={() => navigation.navigate('Contract', { contract })}
        />
      ))}
    </Section>
  );

  if (!canWrite || !isConnected) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ScrollContent>
          {records}
          <Notice
            tone="neutral"
            message={t(canWrite ? 'common.noConnection' : 'common.readOnly')}
          />
        </ScrollContent>
      </Sheet>
    );
  }
  return (
    <FileSourceSheet
      title={title}
      sourcesTitle={item.isComplete ? t('onboarding.addPage') : undefined}
      purpose={purpose}
      onPick={onPick}
      onClose={onClose}
    >
      {records}
      {type === 'signedContract' && contracts.length === 0 && (
        <Section>
          <Row icon="file-sign" title={t('onboarding.enterContract')} onPress={openContractForm} />
        </Section>
      )}
    </FileSourceSheet>
  );
}
