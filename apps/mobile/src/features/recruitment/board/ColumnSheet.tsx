import type { Column } from '@workforce/domain/recruitment/schemas';
import type { Stage } from '@workforce/domain/recruitment/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';

interface ColumnSheetProps {
  columns: Column[];
  onSelect: (stage: Stage) => void;
  onClose: () => void;
}

/** Shows every column's count at once, and scrolls to the chosen column. */
export function ColumnSheet({ columns, onSelect, onClose }: ColumnSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Sheet title={t('recruitment.board.goToStage')} onClose={onClose}>
      <ScrollContent>
        <Section>
          {columns.map(({ stage, candidateCount }) => (
            <Row
              key={stage}
              title={t(`recruitment.stages.${stage}`)}
              value={formatNumber(candidateCount)}
              onPress={() => {
                onSelect(stage);
                onClose();
              }}
            />
          ))}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}
