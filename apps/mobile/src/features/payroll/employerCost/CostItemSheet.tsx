import type { CostItem, CostPart } from '@workforce/domain/payroll/employerCost/schemas';
import type { Facts } from '@workforce/domain/payroll/items/facts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Section } from '../../../ui/layout/Section';
import { ExplanationSheet } from '../lines/explanations/ExplanationSheet';
import { FactLines } from '../lines/explanations/FactLines';
import { PartGroup } from '../lines/explanations/PartGroup';

const summaryNames: Partial<
  Record<CostItem['name'], 'fixedQuota' | 'excessOver3Uma' | 'employeeShare' | 'stateTax'>
> = {
  fixedQuota: 'fixedQuota',
  excessOver3Uma: 'excessOver3Uma',
  employeeShare: 'employeeShare',
  stateTax: 'stateTax',
};

const legalBases: Record<CostItem['name'], string | undefined> = {
  fixedQuota: 'LSS art. 106-I',
  excessOver3Uma: 'LSS art. 106-II',
  cashBenefits: 'LSS art. 107',
  pensionersMedical: 'LSS art. 25',
  disabilityAndLife: 'LSS art. 147',
  nursery: 'LSS art. 211',
  workRisk: 'LSS art. 71',
  oldAge: 'LSS art. 168-II',
  retirement: 'LSS art. 168-I',
  housing: 'Ley del INFONAVIT art. 29-II',
  employeeShare: 'LSS art. 36',
  stateTax: undefined,
};

function getFacts({ from, base, percent, days }: CostPart): Facts {
  return { from: from ?? undefined, base, percent, days: days?.toString() };
}

export function CostItemSheet({
  item,
  onClose,
}: {
  item: CostItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ExplanationSheet
      title={t(`employerCost.names.${item.name}`)}
      amount={item.amount}
      summary={t(`employerCost.summaries.${summaryNames[item.name] ?? 'sbc'}`)}
      legalBasis={legalBases[item.name]}
      onClose={onClose}
    >
      <Section>
        {item.parts.map((part) => (
          <AmountGroup key={`${part.name}/${part.from}`}>
            {item.parts.length + item.revisedParts.length > 1 && (
              <AmountLine label={t(`employerCost.names.${part.name}`)} amount={part.amount} />
            )}
            <FactLines facts={getFacts(part)} />
          </AmountGroup>
        ))}
        {item.revisedParts.map((part, index) => (
          <PartGroup key={index} part={part} itemFacts={{}} />
        ))}
      </Section>
    </ExplanationSheet>
  );
}
