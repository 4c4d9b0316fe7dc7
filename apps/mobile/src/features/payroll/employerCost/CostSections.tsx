import { serializeMoney, sumValues } from '@workforce/domain/money';
import type { CostTotals } from '@workforce/domain/payroll/employerCost/schemas';
import { employerCostNames } from '@workforce/domain/payroll/engine/employerCostNames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';

const otherNames = ['housing', 'stateTax'] as const;
const imssNames = employerCostNames.filter((name) => !otherNames.some((other) => other === name));

export function TotalCostSection({ totals }: { totals: CostTotals }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section>
      <AmountGroup>
        <AppText variant="secondary">{t('employerCost.totals.totalCost')}</AppText>
        <MoneyText variant="figure" amount={totals.totalCost} />
        {(['gross', 'employerCost'] as const).map((name) => (
          <AmountLine
            key={name}
            variant="secondary"
            label={t(`employerCost.totals.${name}`)}
            amount={totals[name]}
          />
        ))}
      </AmountGroup>
    </Section>
  );
}

export function BranchSection({ totals: { costs } }: { totals: CostTotals }): ReactNode {
  const { t } = useTranslation();
  const imssTotal = serializeMoney(sumValues(imssNames.map((name) => costs[name])));
  return (
    <Section title={t('employerCost.totals.employerCost')}>
      <AmountGroup>
        <AmountLine label="IMSS" amount={imssTotal} />
        {imssNames
          .filter((name) => costs[name] !== '0.00')
          .map((name) => (
            <AmountLine
              key={name}
              variant="secondary"
              label={t(`employerCost.names.${name}`)}
              amount={costs[name]}
            />
          ))}
      </AmountGroup>
      {otherNames.map((name) => (
        <AmountGroup key={name}>
          <AmountLine label={t(`employerCost.names.${name}`)} amount={costs[name]} />
        </AmountGroup>
      ))}
    </Section>
  );
}
