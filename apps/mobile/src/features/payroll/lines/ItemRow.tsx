import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { StatusChip } from '../../../ui/StatusChip';
import { AmountRow } from './AmountRow';
import { ItemSheet } from './explanations/ItemSheet';
import { ItemQuantity } from './ItemQuantity';
import { LineChip, lineFilterStyles } from './LineChip';

export function ItemRow({ item }: { item: PayItem }): ReactNode {
  const { concept, kind, facts, description } = item;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const taxParts = (['taxable', 'exempt'] as const)
    .filter((part) => kind === 'earning' && Number(item[part]) > 0)
    .map((part) => t(`payroll.lines.${part}`, { amount: formatMoney(item[part]) }));

  return (
    <>
      <AmountRow
        label={t(`payroll.concepts.${concept}`)}
        amount={item.amount}
        onPress={() => setIsSheetOpen(true)}
      >
        {description && <AppText variant="secondary">{description}</AppText>}
        <ItemQuantity item={item} />
        <AppText variant="caption">
          {[t('payroll.lines.satKey', { key: item.satKey }), ...taxParts].join(' · ')}
        </AppText>
        {(facts.calculatedAmount ?? facts.enteredDays) && <LineChip filter="entered" />}
        {facts.requestedAmount && (
          <StatusChip {...lineFilterStyles.shortfall} label={t('payroll.lines.reduced')} />
        )}
      </AmountRow>
      {isSheetOpen && <ItemSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
