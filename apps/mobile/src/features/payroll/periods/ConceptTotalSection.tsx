import { useNavigation } from '@react-navigation/native';
import type { ConceptTotal } from '@workforce/domain/payroll/periodTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { AmountRow } from '../lines/AmountRow';

interface ConceptTotalSectionProps {
  periodId: string;
  title?: string;
  conceptTotals: ConceptTotal[];
  /** The sum of `conceptTotals`. */
  total?: { label: string; amount: string };
}

export function ConceptTotalSection({
  periodId,
  title,
  conceptTotals,
  total,
}: ConceptTotalSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  if (conceptTotals.length === 0) return null;

  return (
    <Section title={title}>
      {conceptTotals.map(({ concept, amount, exempt, employeeCount }) => (
        <AmountRow
          key={concept}
          label={t(`payroll.concepts.${concept}`)}
          amount={amount}
          onPress={() => navigation.navigate('PayrollConceptLines', { periodId, concept })}
        >
          <AppText variant="secondary">
            {t('employees.count', { count: employeeCount })}
            {Number(exempt) > 0 &&
              ` · ${t('payroll.periods.totals.exempt', { amount: formatMoney(exempt) })}`}
          </AppText>
        </AmountRow>
      ))}
      {total && (
        <AmountGroup>
          <AmountLine variant="strong" {...total} />
        </AmountGroup>
      )}
    </Section>
  );
}
