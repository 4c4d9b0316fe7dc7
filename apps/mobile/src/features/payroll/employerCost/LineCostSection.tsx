import type { CostItem } from '@workforce/domain/payroll/employerCost/schemas';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { AmountRow } from '../lines/AmountRow';
import { CostItemSheet } from './CostItemSheet';
import { useLineCost } from './queries';

/** For a calculated line, and never for the employee. */
export function LineCostSection({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  const query = useLineCost(line);
  const [selectedItem, setSelectedItem] = useState<CostItem>();

  return (
    <>
      <QueryView query={query}>
        {(cost) => (
          <Section
            title={t('employerCost.totals.employerCost')}
            footnote={t('employerCost.lineNote')}
          >
            {cost.items.map((item) => (
              <AmountRow
                key={item.name}
                label={t(`employerCost.names.${item.name}`)}
                amount={item.amount}
                onPress={() => setSelectedItem(item)}
              />
            ))}
            <AmountGroup>
              <AmountLine
                variant="strong"
                label={t('employerCost.lineTotal')}
                amount={cost.employerCost}
              />
              <AmountLine
                variant="secondary"
                label={t('employerCost.withGross')}
                amount={cost.totalCost}
              />
            </AmountGroup>
          </Section>
        )}
      </QueryView>
      {selectedItem && (
        <CostItemSheet item={selectedItem} onClose={() => setSelectedItem(undefined)} />
      )}
    </>
  );
}
