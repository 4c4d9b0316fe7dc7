import type { Facts } from '@workforce/domain/payroll/items/facts';
import type { ItemPart } from '@workforce/domain/payroll/items/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../../ui/AmountLine';
import { AppText } from '../../../../ui/AppText';
import { Arithmetic } from './Arithmetic';
import { FactLines } from './FactLines';
import { isDescribedPart } from './partTranslations';

export function PartGroup({ part, itemFacts }: { part: ItemPart; itemFacts: Facts }): ReactNode {
  const { name, amount, facts } = part;
  const { t } = useTranslation();
  const label = t(`payroll.lines.parts.${name}`);
  return (
    <AmountGroup>
      {amount === null ? (
        <AppText variant="strong">{label}</AppText>
      ) : (
        <AmountLine variant="strong" label={label} amount={amount} />
      )}
      {isDescribedPart(name) && (
        <AppText variant="secondary">{t(`payroll.explanations.parts.${name}`)}</AppText>
      )}
      <Arithmetic name={name} facts={{ multiplier: itemFacts.multiplier, ...facts }} />
      <FactLines facts={facts} />
    </AmountGroup>
  );
}
