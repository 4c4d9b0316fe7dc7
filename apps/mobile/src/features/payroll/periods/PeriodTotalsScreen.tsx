import { deductionNames } from '@workforce/domain/payroll/lineSchemas';
import {
  getTotalName,
  type ConceptTotal,
  type ItemTotalName,
} from '@workforce/domain/payroll/periodTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { QueryView } from '../../../ui/query/QueryView';
import { ConceptTotalSection } from './ConceptTotalSection';
import { useConceptTotals, usePeriod } from './queries';
import { usePeriodTitle } from './usePeriodTitle';

export function PeriodTotalsScreen({ route }: ScreenProps<'PayrollPeriodTotals'>): ReactNode {
  const { periodId, totalName } = route.params;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const period = usePeriod(periodId).data;
  const query = useConceptTotals(periodId);

  function selectConcepts(concepts: ConceptTotal[], ...names: ItemTotalName[]): ConceptTotal[] {
    const visibleNames = names.filter((name) => name === (totalName ?? name));
    return concepts.filter(({ concept }) => visibleNames.includes(getTotalName(concept)));
  }

  return (
    <Screen title={t('payroll.periods.totals.title')} subtitle={period && formatTitle(period)}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ concepts }) =>
            period && (
              <>
                <ConceptTotalSection
                  periodId={periodId}
                  title={t('payroll.periods.totals.earnings')}
                  conceptTotals={selectConcepts(concepts, 'gross')}
                  total={{ label: t('payroll.lines.amounts.gross'), amount: period.grossTotal }}
                />
                <ConceptTotalSection
                  periodId={periodId}
                  title={t('payroll.periods.totals.withholdings')}
                  conceptTotals={selectConcepts(concepts, ...deductionNames)}
                />
                <ConceptTotalSection
                  periodId={periodId}
                  title={t('payroll.lines.amounts.otherDeductions')}
                  conceptTotals={selectConcepts(concepts, 'otherDeductions')}
                  total={{
                    label: t('payroll.periods.totals.sum'),
                    amount: period.otherDeductionsTotal,
                  }}
                />
                {!totalName && (
                  <Section footnote={t('payroll.periods.totals.netHint')}>
                    <AmountGroup>
                      <AmountLine
                        variant="strong"
                        label={t('payroll.lines.net')}
                        amount={period.netTotal}
                      />
                    </AmountGroup>
                  </Section>
                )}
              </>
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
