import type { ItemizedLine } from '@workforce/domain/payroll/items/totals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { AppText } from '../../../ui/AppText';
import { MoneyText } from '../../../ui/MoneyText';
import { NetSheet } from './explanations/TotalSheets';

/** The line's main figure, which opens its explanation. */
export function NetCard({ line, caption }: { line: ItemizedLine; caption?: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Section footnote={t('payroll.lines.tapHint')}>
        <Row title={t('payroll.lines.net')} onPress={() => setIsSheetOpen(true)}>
          <MoneyText variant="figure" amount={line.net} />
          {caption && <AppText variant="secondary">{caption}</AppText>}
        </Row>
      </Section>
      {isSheetOpen && <NetSheet line={line} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
