import type { ConceptTotal } from '@workforce/domain/payroll/periodTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';

interface ConceptTotalSectionProps {
  title?: string;
  conceptTotals: ConceptTotal[];
  /** The sum of `conceptTotals`. */
  total?: { label: string; amount: string };
}

export function ConceptTotalSection({ title, conceptTotals, total }: ConceptTotalSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (conceptTotals.length === 0) return null;

  return (
    <Section title={title}>
      {conceptTotals.map(({ concept, amount, exempt, employeeCount }) => (
        <AmountGroup key={concept}>
          <AmountLine label={t(`payroll.concepts.${concept}`)} amount={amount} />
          <AppText variant="secondary">
            {t('employees.count', { count: employeeCount })}
            {Number(exempt) > 0 && ` · ${t('payroll.periods.totals.exempt', { amount: formatMoney(exempt) })}`}
          </AppText>
        </AmountGroup>
      ))}
      {total && (
        <AmountGroup>
          <AmountLine variant="strong" {...total} />
        </AmountGroup>
      )}
    </Section>
  );
}
