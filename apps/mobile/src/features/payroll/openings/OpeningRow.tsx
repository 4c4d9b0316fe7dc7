import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { Notice } from '../../../ui/Notice';
import { getVisibleData } from '../../../ui/query/QueryView';
import { FigureSections } from './FigureSections';
import { useOpening } from './queries';

/** Opens an employee's opening figures. It shows nothing for an employee who has none. */
export function OpeningRow({ employeeId }: { employeeId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const opening = getVisibleData(useOpening(employeeId))?.opening;
  if (!opening) return null;

  const date = formatDate(opening.asOf);
  return (
    <>
      <Section>
        <Row title={t('payrollOpenings.title')} value={date} onPress={() => setIsOpen(true)} />
      </Section>
      {isOpen && (
        <Sheet title={t('payrollOpenings.title')} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <Notice tone="neutral" message={t('payrollOpenings.asOfNotice', { date })} />
            <FigureSections figures={opening.figures} />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
