import { itemKinds } from '@workforce/domain/payroll/items/concepts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { ItemRow } from './ItemRow';
import { TotalRow } from './TotalRow';
import type { ItemizedLine } from '@workforce/domain/payroll/items/totals';

/** A line's items, its gross and its deductions. Each amount opens its explanation. */
export function ItemSections({ line }: { line: ItemizedLine }): ReactNode {
  const { t } = useTranslation();
  const hasOtherPayments = line.items.some(({ kind }) => kind === 'otherPayment');
  const lastPaymentKind = hasOtherPayments ? 'otherPayment' : 'earning';

  return itemKinds
    .filter((kind) => kind !== 'otherPayment' || hasOtherPayments)
    .map((kind) => (
      <Section key={kind} title={t(`payroll.lines.itemKinds.${kind}`)}>
        {line.items.map((item, index) => item.kind === kind && <ItemRow key={index} item={item} />)}
        {kind === lastPaymentKind && <TotalRow name="gross" line={line} />}
        {kind === 'deduction' && <TotalRow name="deductions" line={line} />}
      </Section>
    ));
}
