import { documentTypes, type DocumentType } from '@workforce/domain/employees/documents/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { documentIcons } from './DocumentRow';

interface DocumentTypeSheetProps {
  onSelect: (type: DocumentType) => void;
  onClose: () => void;
}

export function DocumentTypeSheet({ onSelect, onClose }: DocumentTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('documents.chooseType')} onClose={onClose}>
      <ScrollContent>
        <Section>
          {documentTypes.map((type) => (
            <Row
              key={type}
              icon={documentIcons[type]}
              title={t(`documents.types.${type}`)}
              subtitle={t(`documents.typeHints.${type}`)}
              onPress={() => {
                onClose();
                onSelect(type);
              }}
            />
          ))}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
