import type { EmployeeDocument } from '@workforce/domain/employees/documents/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { StatusChip } from '../../../ui/StatusChip';
import type { IconName } from '../../../ui/theme';
import { useFileDescriber } from '../../files/useFileDescriber';
import { RecordStatusLine } from './RecordStatusLine';

export const documentIcons: Record<EmployeeDocument['type'], IconName> = {
  officialId: 'card-account-details-outline',
  taxIdProof: 'bank-outline',
  socialSecurityNumber: 'hospital-box-outline',
  proofOfAddress: 'home-outline',
  signedContract: 'file-sign',
  other: 'file-outline',
};

interface DocumentRowProps {
  document: EmployeeDocument;
  onPress: () => void;
}

export function DocumentRow({ document, onPress }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const describeFile = useFileDescriber();
  const title = t(`documents.types.${document.type}`);
  return (
    <>
      <Row
        icon={documentIcons[document.type]}
        title={title}
        subtitle={describeFile(document)}
        onPress={onPress}
      >
        {document.isFromPastEmployment && (
          <StatusChip tone="neutral" icon="history" label={t('documents.pastEmployment')} />
        )}
      </Row>
      <RecordStatusLine record={{ ...document, entity: 'documents' }} title={title} />
    </>
  );
}
