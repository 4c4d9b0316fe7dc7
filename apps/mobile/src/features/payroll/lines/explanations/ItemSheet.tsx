import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup } from '../../../../ui/AmountLine';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';
import { Arithmetic } from './Arithmetic';
import { ExplanationSheet } from './ExplanationSheet';
import { FactLines, listFactNames } from './FactLines';
import { legalBases } from './legalBases';
import { getExemptionName, listNoteNames } from './notes';
import { PartGroup } from './PartGroup';
import { TaxSection } from './TaxSection';
import { hasRoundedFacts } from './useFactFormatter';

export function ItemSheet({ item, onClose }: { item: PayItem; onClose: () => void }): ReactNode {
  const { concept, parts = [] } = item;
  const { exemptionYears, exemptionLimit, ...facts } = item.facts;
  const { t } = useTranslation();
  const hasFacts = listFactNames(facts).length > 0;

  return (
    <ExplanationSheet
      title={t(`payroll.concepts.${concept}`)}
      amount={item.amount}
      summary={t(`payroll.explanations.concepts.${concept}`)}
      legalBasis={legalBases[concept] ?? undefined}
      onClose={onClose}
    >
      {listNoteNames(item).map((name) => (
        <Notice key={name} tone="info" message={t(`payroll.explanations.notes.${name}`)} />
      ))}
      {(hasFacts || parts.length > 0) && (
        <Section
          title={t('payroll.explanations.calculation')}
          footnote={hasRoundedFacts(facts) ? t('payroll.explanations.rounded') : undefined}
        >
          {hasFacts && (
            <AmountGroup>
              <Arithmetic name={concept} facts={facts} />
              <FactLines facts={facts} />
            </AmountGroup>
          )}
          {parts.map((part, index) => (
            <PartGroup key={index} part={part} itemFacts={facts} />
          ))}
        </Section>
      )}
      {item.kind === 'earning' && (
        <TaxSection
          taxable={item.taxable}
          exempt={item.exempt}
          note={t(`payroll.explanations.exemptions.${getExemptionName(concept)}`)}
        >
          <FactLines facts={{ exemptionYears, exemptionLimit }} />
        </TaxSection>
      )}
    </ExplanationSheet>
  );
}
